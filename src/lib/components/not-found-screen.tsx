import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "./button";
import CloseButton from "./close-button";
import EmptyState from "./empty-state";
import HeaderRow from "./header-row";
import Screen from "./screen";
import ScreenFooter from "./screen-footer";
import ScreenScrollView from "./screen-scroll-view";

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
