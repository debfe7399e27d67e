import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Screen from "@/src/lib/components/screen";
import TabHeader from "@/src/lib/components/tab-header";

export default function HomeRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasBottomInset={false}>
      <TabHeader title={t("common.appName")} hasLogo />
    </Screen>
  );
}
