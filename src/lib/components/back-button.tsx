import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "@/src/lib/navigation";
import IconButton from "./icon-button";

export default function BackButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton icon="arrow-left" color="text" label={t("common.back")} onPress={navigateBack} />
  );
}
