import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useColors } from "@/src/lib/contexts/colors-context";
import { RADII } from "@/src/lib/theme";

type Props = { pattern: string; style?: StyleProp<ViewStyle> };

export default function PatternLabel({ pattern, style }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.label, { backgroundColor: colors.surfaceVariant }, style]}>
      <AppText variant="label" color="textTertiary" isBold>
        {t("common.pattern")}
      </AppText>
      <AppText variant="caption" isBold style={styles.pattern}>
        {pattern}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: "100%",
    minHeight: 28,
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.badge,
  },
  pattern: { flexShrink: 1 },
});
