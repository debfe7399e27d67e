import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { getStepText } from "@/src/lib/components/catalog/step-text";
import StepThumbnail from "@/src/lib/components/catalog/step-thumbnail";
import Icon, { type IconName } from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import { getStepRoute } from "@/src/lib/data/course-path";
import { findEpisodeProgress } from "@/src/lib/data/selectors";
import type { CourseProgress } from "@/src/lib/hooks/use-course-progress";
import { i18n } from "@/src/lib/i18n";
import { isStepLocked, type PathStep } from "@/src/lib/rules/course-outline";
import { getProgressPercent } from "@/src/lib/rules/watched-segments";
import { RADII, type ColorName } from "@/src/lib/theme";

/** `text` is read by a screen reader, and displayed if there is no `icon`. */
type StepStatus = { text: string; color: ColorName; icon?: IconName };

function getStepStatus(step: PathStep, progress: CourseProgress): StepStatus | null {
  if (isStepLocked(step, progress.isUnlocked)) {
    return { text: i18n.t("common.locked"), color: "outline", icon: "lock" };
  }
  if (progress.completedStepIds.has(step.id)) {
    return { text: i18n.t("common.completed"), color: "success", icon: "check-circle" };
  }
  const episodeProgress = findEpisodeProgress(progress.records, step.id);
  const percent =
    step.kind === "episode" ? getProgressPercent(episodeProgress, step.episode.durationSec) : 0;
  if (percent > 0) {
    return { text: i18n.t("course.step.percent", { percent }), color: "primaryText" };
  }
  if (step === progress.nextStep) return { text: i18n.t("course.step.next"), color: "primaryText" };
  return null;
}

type Props = { step: PathStep; progress: CourseProgress };

export default function StepRow({ step, progress }: Props): ReactNode {
  const colors = useColors();
  const { headline, caption, label } = getStepText(step);
  const status = getStepStatus(step, progress);
  return (
    <Touchable
      label={status === null ? label : `${label}, ${status.text}`}
      onPress={() => router.navigate(getStepRoute(step, progress.isUnlocked))}
      style={[
        styles.row,
        step === progress.nextStep && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <StepThumbnail step={step} />
      <View style={styles.text}>
        <AppText isBold>{headline}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      {status === null || status.icon !== undefined ? (
        <Icon name={status?.icon ?? "chevron-right"} size={22} color={status?.color ?? "outline"} />
      ) : (
        <AppText variant="caption" color={status.color} isBold>
          {status.text}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 8,
    borderRadius: RADII.button,
  },
  text: { flex: 1 },
});
