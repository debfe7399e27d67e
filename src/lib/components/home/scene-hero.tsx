import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useCardStyle } from "@/src/lib/components/card";
import CoverBanner from "@/src/lib/components/catalog/cover-banner";
import Icon from "@/src/lib/components/icon";
import ProgressBar from "@/src/lib/components/progress-bar";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import type { PlanItem } from "@/src/lib/rules/daily-plan";
import { RADII, SPACING } from "@/src/lib/theme";
import PlanItemCaption from "./plan-item-caption";
import { getPlanItemText } from "./plan-item-text";

type Props = { item: PlanItem; onPress: () => void };

/** The next episode or mission under its topic's scene. With a position, it is the resume card. */
export default function SceneHero({ item, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const cardStyle = useCardStyle();
  const { step, positionSec } = item;
  const { action, caption, headline, label } = getPlanItemText(item);
  return (
    <Touchable
      label={t("home.nextStepLabel", { description: label })}
      onPress={onPress}
      style={[cardStyle, styles.card]}
    >
      <CoverBanner topicId={step.topicId} aspectRatio={2.5} />
      {step.kind === "episode" && positionSec > 0 && (
        <ProgressBar ratio={positionSec / step.episode.durationSec} isRounded={false} />
      )}
      <View style={styles.footer}>
        <View style={styles.text}>
          <PlanItemCaption
            action={action ?? t("home.hero.current")}
            caption={caption}
            lineCount={2}
          />
          <AppText variant="title">{headline}</AppText>
        </View>
        <View style={[styles.play, { backgroundColor: colors.primary }]}>
          <Icon
            name={step.kind === "episode" ? "play" : "arrow-right"}
            size={30}
            color="onPrimary"
          />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 2 },
  play: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
  },
});
