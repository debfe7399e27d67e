import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useColors } from "@/src/lib/contexts/colors-context";
import { REVIEW_BOXES, type ReviewCard } from "@/src/lib/schemas/records";
import { RADII } from "@/src/lib/theme";

export default function BoxIndicator({ box }: Pick<ReviewCard, "box">): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t("review.boxLabel", { box, boxCount: REVIEW_BOXES.length })}
      style={styles.row}
    >
      <AppText variant="label" color="textTertiary" isBold style={styles.title}>
        {t("review.box", { box })}
      </AppText>
      {REVIEW_BOXES.map((step) => (
        <View
          key={step}
          style={[styles.step, { backgroundColor: step <= box ? colors.primary : colors.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 3 },
  title: { marginRight: 3 },
  step: { width: 12, height: 6, borderRadius: RADII.full },
});
