import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/src/lib/components/button";
import CloseButton from "@/src/lib/components/close-button";
import EmptyState from "@/src/lib/components/empty-state";
import HeaderRow from "@/src/lib/components/header-row";
import Screen from "@/src/lib/components/screen";
import ScreenFooter from "@/src/lib/components/screen-footer";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";

/** Shown for an unknown route, and by a route whose id is not in the catalog. */
export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <HeaderRow>
        <CloseButton />
      </HeaderRow>
      <ScreenScrollView>
        <EmptyState
          pose="puzzled"
          title={t("errors.notFound.title")}
          message={t("errors.notFound.message")}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button title={t("errors.notFound.goHome")} onPress={() => router.dismissTo("/")} />
      </ScreenFooter>
    </Screen>
  );
}
