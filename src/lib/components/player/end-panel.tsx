import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import BottomPanel from "@/src/lib/components/bottom-panel";
import Button from "@/src/lib/components/button";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import { usePlayback, usePlaybackController } from "@/src/lib/contexts/playback-context";
import { useRecords } from "@/src/lib/contexts/records-context";
import { findNextEpisode, findStepAfter, getStepRoute } from "@/src/lib/data/course-path";
import { findEpisodeProgress } from "@/src/lib/data/selectors";
import { useCourseProgress } from "@/src/lib/hooks/use-course-progress";
import { useTapGuard } from "@/src/lib/hooks/use-tap-guard";
import { isStepLocked } from "@/src/lib/rules/course-outline";
import { getFirstUnwatchedPosition } from "@/src/lib/rules/episode-progress";
import DailyGoalRow from "./daily-goal-row";
import EpisodeExpressionsCard from "./episode-expressions-card";
import NextStepCard from "./next-step-card";
import SeekBar from "./seek-bar";
import UnlockLink from "./unlock-link";

/** Replays a completed episode, or else plays what the learner skipped. */
function ReplayButton({ episodeId }: { episodeId: string }): ReactNode {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const progress = useRecords((records) => findEpisodeProgress(records, episodeId));
  const isIncomplete = progress?.completed === false;
  const startSec = isIncomplete ? getFirstUnwatchedPosition(progress.watchedSegments) : 0;
  return (
    <Button
      title={t(isIncomplete ? "player.end.playUnwatched" : "player.end.replay")}
      icon={isIncomplete ? undefined : "replay"}
      variant="neutral"
      onPress={() => controller.seek(startSec)}
      style={styles.button}
    />
  );
}

export default function EndPanel(): ReactNode {
  const { t } = useTranslation();
  const runGuarded = useTapGuard();
  const episode = usePlayback((state) => state.episode);
  const { isUnlocked, completedStepIds } = useCourseProgress();
  const nextStep = findStepAfter(episode.id, isUnlocked, completedStepIds);
  const isLastFreeEpisode = !isUnlocked && findNextEpisode(episode.id, isUnlocked) === undefined;

  function getNextStepTitle(): string {
    if (nextStep === undefined) return t("player.end.openHome");
    if (isStepLocked(nextStep, isUnlocked)) return t("player.end.unlock");
    return t(`player.end.next.${nextStep.kind}`);
  }

  function openNextStep(): void {
    if (nextStep === undefined) router.dismissTo("/");
    else runGuarded(() => router.replace(getStepRoute(nextStep, isUnlocked)));
  }

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <DailyGoalRow />
        <NextStepCard step={nextStep} onPress={openNextStep} />
        {isLastFreeEpisode && <UnlockLink />}
        <EpisodeExpressionsCard expressionIds={episode.expressionIds} />
      </ScreenScrollView>
      <BottomPanel style={styles.panel}>
        <SeekBar />
        <View style={styles.buttons}>
          <ReplayButton episodeId={episode.id} />
          <Button title={getNextStepTitle()} onPress={openNextStep} style={styles.button} />
        </View>
      </BottomPanel>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 10 },
  panel: { gap: 0, paddingTop: 0 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1 },
});
