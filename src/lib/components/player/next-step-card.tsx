import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import { formatStepCaption } from "@/src/lib/components/course/format-step-caption";
import StepThumbnail from "@/src/lib/components/course/step-thumbnail";
import Icon from "@/src/lib/components/icon";
import { getStepTitle } from "@/src/lib/data/course-path";
import type { PathStep } from "@/src/lib/rules/course-outline";

type Props = {
  /** `undefined` after the last episode of the course. */
  step: PathStep | undefined;
};

export default function NextStepCard({ step }: Props): ReactNode {
  const { t } = useTranslation();

  if (step === undefined) {
    return (
      <Card style={styles.card}>
        <Icon name="flag-checkered" size={40} color="accent" />
        <View style={styles.text}>
          <AppText variant="caption" color="textTertiary">
            {t("player.end.lastCaption")}
          </AppText>
          <AppText isBold>{t("player.end.lastTitle")}</AppText>
        </View>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <StepThumbnail step={step} />
      <View style={styles.text}>
        <AppText variant="caption" color="textTertiary">
          {t("player.end.nextCaption", { caption: formatStepCaption(step) })}
        </AppText>
        <AppText isBold>{getStepTitle(step)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
  text: { flex: 1 },
});
