import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card, { useCardStyle } from "@/src/lib/components/card";
import { getStepText } from "@/src/lib/components/catalog/step-text";
import StepThumbnail from "@/src/lib/components/catalog/step-thumbnail";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import type { PathStep } from "@/src/lib/rules/course-outline";

type Props = {
  /** `undefined` after the last episode of the course. */
  step: PathStep | undefined;
  onPress: () => void;
};

export default function NextStepCard({ step, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();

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

  const { headline, caption, label } = getStepText(step);
  return (
    <Touchable
      label={t("player.end.nextCaption", { caption: label })}
      onPress={onPress}
      style={[cardStyle, styles.card]}
    >
      <StepThumbnail step={step} />
      <View style={styles.text}>
        <AppText variant="caption" color="textTertiary">
          {t("player.end.nextCaption", { caption })}
        </AppText>
        <AppText isBold>{headline}</AppText>
      </View>
      <Icon name="chevron-right" size={22} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 12,
    paddingRight: 10,
  },
  text: { flex: 1 },
});
