import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/src/lib/components/button";
import EmptyState from "@/src/lib/components/empty-state";
import ScreenFooter from "@/src/lib/components/screen-footer";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";

type Props = { onRetry: () => void };

export default function PlaybackError({ onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          pose="puzzled"
          title={t("player.error.title")}
          message={t("player.error.message")}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button title={t("common.retry")} onPress={onRetry} />
        <Button
          title={t("player.error.openLibrary")}
          variant="outlined"
          onPress={() => router.dismissTo("/episodes")}
        />
      </ScreenFooter>
    </>
  );
}
