import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useColors } from "@/src/lib/contexts/colors-context";

export default function LoadingPanel(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-busy style={styles.panel}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText color="textSecondary">{t("player.loading")}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: "center", justifyContent: "center", gap: 12 },
});
