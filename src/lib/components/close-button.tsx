import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "@/src/lib/navigation";
import IconButton from "./icon-button";

type Props = { onPress?: () => void };

export default function CloseButton({ onPress = navigateBack }: Props): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="close" color="text" label={t("common.close")} onPress={onPress} />;
}
