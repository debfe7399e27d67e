import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import EmptyState from "@/src/lib/components/empty-state";
import SafeAreaFrame from "@/src/lib/components/safe-area-frame";
import ScreenFooter from "@/src/lib/components/screen-footer";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import { useAppFonts } from "@/src/lib/hooks/use-app-fonts";
import { useShareLog } from "@/src/lib/hooks/use-share-log";
import { useTapGuard } from "@/src/lib/hooks/use-tap-guard";
import { appendErrorLog } from "@/src/lib/logger";

/** Replaces the whole app after an error, so it uses no route, records or toast. */
export default function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const areFontsReady = useAppFonts();
  const shareLog = useShareLog();
  const runGuarded = useTapGuard();
  const [hasShareFailed, setHasShareFailed] = useState(false);

  useEffect(() => {
    appendErrorLog(error);
    hideSplashScreen();
  }, [error]);

  function handleShare(): void {
    setHasShareFailed(false);
    shareLog().catch((shareError: unknown) => {
      appendErrorLog(shareError);
      setHasShareFailed(true);
    });
  }

  if (!areFontsReady) return <SafeAreaFrame />;
  return (
    <SafeAreaFrame>
      <StatusBar style="auto" />
      <ScreenScrollView>
        <EmptyState
          pose="puzzled"
          title={t("errors.unexpected.title")}
          message={t("errors.unexpected.message")}
        />
      </ScreenScrollView>
      <ScreenFooter>
        {hasShareFailed && (
          <AppText role="alert" variant="caption" color="error" isCentered>
            {t("errors.unexpected.shareFailed")}
          </AppText>
        )}
        <Button title={t("common.retry")} onPress={() => void retry()} />
        <Button
          variant="outlined"
          title={t("errors.unexpected.shareLog")}
          onPress={() => runGuarded(handleShare)}
        />
      </ScreenFooter>
    </SafeAreaFrame>
  );
}
