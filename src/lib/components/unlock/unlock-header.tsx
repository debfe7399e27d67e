import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import AppText from "@/src/lib/components/app-text";
import CloseButton from "@/src/lib/components/close-button";
import HeaderRow from "@/src/lib/components/header-row";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import type { StoreRequest } from "@/src/lib/hooks/use-store-request";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme";

type Props = { activeRequest: StoreRequest | null; onRestore: () => void };

export default function UnlockHeader({ activeRequest, onRestore }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isRestoring = activeRequest === "restore";
  return (
    <HeaderRow>
      <CloseButton />
      <Touchable
        label={t("unlock.restore")}
        onPress={onRestore}
        disabled={activeRequest !== null}
        aria-busy={isRestoring}
        style={styles.restoreButton}
      >
        {isRestoring && <ActivityIndicator color={colors.textSecondary} />}
        <AppText color="textSecondary" isBold>
          {t("unlock.restore")}
        </AppText>
      </Touchable>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  restoreButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginLeft: "auto",
    paddingHorizontal: 12,
  },
});
