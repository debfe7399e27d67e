import { usePlayback, useTimeline } from "@/src/lib/contexts/playback-context";
import { useRecords } from "@/src/lib/contexts/records-context";
import { isBeforeGapEnd, isGapAnswer, type SubtitleState } from "@/src/lib/rules/subtitles";
import { getCueIndex } from "@/src/lib/rules/timeline-position";
import type { Cue, TimelineStep } from "@/src/lib/schemas/timeline";

type CurrentSubtitle = SubtitleState & { cue: Cue; step: TimelineStep; isAnswerHidden: boolean };

export function useTimelineStep(): TimelineStep {
  const timeline = useTimeline();
  return usePlayback(({ positionSec }) => {
    const { stepIndex } = timeline.cues[getCueIndex(timeline, positionSec)];
    return timeline.steps[stepIndex];
  });
}

export function useSubtitleMode(): Pick<SubtitleState, "mode" | "isModeAutomatic"> {
  const { subtitleMode } = useTimelineStep();
  const isAutoSubtitlesOn = useRecords(({ settings }) => settings.autoSubtitlesOn);
  const selectedMode = usePlayback((state) => state.selectedSubtitleMode);
  const isModeAutomatic = isAutoSubtitlesOn && selectedMode === null;
  return { mode: isModeAutomatic ? subtitleMode : (selectedMode ?? "full"), isModeAutomatic };
}

/** Returns the displayed cue and how to show it. The caller renders once per line and per gap. */
export function useSubtitleState(): CurrentSubtitle {
  const timeline = useTimeline();
  const cueIndex = usePlayback(({ positionSec }) => getCueIndex(timeline, positionSec));
  const cue = timeline.cues[cueIndex];
  const isInGap = usePlayback(({ positionSec }) => isBeforeGapEnd(cue, positionSec));
  return {
    ...useSubtitleMode(),
    cueIndex,
    cue,
    step: timeline.steps[cue.stepIndex],
    isInGap,
    isAnswerHidden: isInGap && isGapAnswer(cue),
  };
}
