import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/src/lib/components/button";
import Card from "@/src/lib/components/card";
import EmptyState from "@/src/lib/components/empty-state";
import ScreenFooter from "@/src/lib/components/screen-footer";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import { navigateBack } from "@/src/lib/navigation";
import PaidContentList from "./paid-content-list";

export default function UnlockSuccess(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          pose="celebrating"
          title={t("unlock.success.title")}
          message={t("unlock.success.message")}
        />
        <Card>
          <PaidContentList />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button title={t("unlock.success.continue")} onPress={navigateBack} />
      </ScreenFooter>
    </>
  );
}
