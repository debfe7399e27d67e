import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import SectionHeader from "@/src/lib/components/section-header";
import { catalog } from "@/src/lib/data/catalog";
import type { CourseProgress } from "@/src/lib/hooks/use-course-progress";
import { countCompletedSteps } from "@/src/lib/rules/course-progress";
import { SPACING } from "@/src/lib/theme";
import PracticeTile from "./practice-tile";

type Props = { progress: CourseProgress; dueCardCount: number };

/** Each caption describes the content until the learner has progress to show. */
export default function PracticeTiles({ progress, dueCardCount }: Props): ReactNode {
  const { t } = useTranslation();
  const { labStats, verbResults, reviewCards } = progress.records;

  function formatLabCaption(): string {
    if (labStats.practiceCount === 0) return t("home.tiles.lab.content");
    return t("home.tiles.lab.progress", { score: labStats.bestScore });
  }

  function formatVerbCaption(): string {
    const completedCount = verbResults.filter(
      ({ sentenceId, last }) =>
        last === "recalled" && catalog.verbSentences.findById(sentenceId) !== undefined,
    ).length;
    if (completedCount === 0) return t("home.tiles.verb.content");
    return t("home.tiles.verb.progress", { completedCount });
  }

  function formatStepsCaption(kind: "episode" | "mission"): string {
    const steps = progress.pathSteps.filter((step) => step.kind === kind);
    const completedCount = countCompletedSteps(steps, progress.completedStepIds);
    if (completedCount === 0) return t(`home.tiles.${kind}.content`, { total: steps.length });
    return t(`home.tiles.${kind}.progress`, { completedCount, total: steps.length });
  }

  function formatReviewCaption(): string {
    if (dueCardCount > 0) return t("home.tiles.review.due", { cardCount: dueCardCount });
    return t(reviewCards.length > 0 ? "home.tiles.review.finished" : "home.tiles.review.content");
  }

  return (
    <>
      <SectionHeader title={t("home.tiles.title")} />
      <View style={styles.row}>
        <PracticeTile kind="lab" caption={formatLabCaption()} />
        <PracticeTile kind="verb" caption={formatVerbCaption()} />
      </View>
      <View style={styles.row}>
        <PracticeTile kind="episode" caption={formatStepsCaption("episode")} />
        <PracticeTile kind="mission" caption={formatStepsCaption("mission")} />
      </View>
      <PracticeTile kind="review" caption={formatReviewCaption()} isWide />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.cardGap },
});
