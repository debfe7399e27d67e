import type { WatchedSegment } from "@/src/lib/schemas/records";
import type { Cue, EpisodeTimeline } from "@/src/lib/schemas/timeline";
import { crossesPosition } from "./position-samples";

/** A seek to a line lands this long before its first word, so that the word is not clipped. */
const SPEECH_LEAD_SEC = 0.1;
const REPEAT_PAUSE_SEC = 0.7;
/** A repeat restarts at least this long before the next line, because time updates are periodic. */
const REPEAT_MARGIN_SEC = 0.2;

export function getSpeechStart(cue: Cue): number {
  return Math.max(cue.startSec - SPEECH_LEAD_SEC, 0);
}

/** Returns the target of a seek to `cue`. A line with a gap starts with that gap. */
export function getLineStart(cue: Cue): number {
  return cue.gap?.startSec ?? getSpeechStart(cue);
}

/** Returns the exact length of the video file. */
export function getTimelineEnd({ steps }: EpisodeTimeline): number {
  return steps[steps.length - 1].endSec;
}

/** Returns the time from which a cue is displayed. The first cue of a step appears with the step. */
function getDisplayStart({ cues, steps }: EpisodeTimeline, cueIndex: number): number {
  const cue = cues[cueIndex];
  const isFirstInStep = cueIndex === 0 || cues[cueIndex - 1].stepIndex !== cue.stepIndex;
  return isFirstInStep ? steps[cue.stepIndex].startSec : getLineStart(cue);
}

/** Returns the index of the cue displayed at `positionSec`. A cue stays until the next replaces it. */
export function getCueIndex(timeline: EpisodeTimeline, positionSec: number): number {
  return timeline.cues.findLastIndex((_, index) => getDisplayStart(timeline, index) <= positionSec);
}

/** Returns the start of the previous or next line, or else the start or end of the episode. */
export function getAdjacentLineStart(
  timeline: EpisodeTimeline,
  positionSec: number,
  offset: -1 | 1,
): number {
  const cueIndex = getCueIndex(timeline, positionSec) + offset;
  if (cueIndex < 0) return 0;
  return cueIndex < timeline.cues.length
    ? getLineStart(timeline.cues[cueIndex])
    : getTimelineEnd(timeline);
}

/** Returns the index of the chapter at `positionSec`, or -1 if the episode has no chapters. */
export function getChapterIndex({ chapters }: EpisodeTimeline, positionSec: number): number {
  return chapters.findLastIndex(({ startSec }) => startSec <= positionSec);
}

/** Returns the latest expression up to `cueIndex` within its step, or else the step's next one. */
export function findStepExpressionId({ cues }: EpisodeTimeline, cueIndex: number): string | null {
  const { stepIndex, startSec } = cues[cueIndex];
  const candidates = cues.filter((cue) => cue.stepIndex === stepIndex && cue.expressionId !== null);
  const nearestCue = candidates.findLast((cue) => cue.startSec <= startSec) ?? candidates.at(0);
  return nearestCue?.expressionId ?? null;
}

/** Returns the cue whose recall gap `segment` played into, unless its answer has already begun. */
export function findRecallCue({ cues }: EpisodeTimeline, segment: WatchedSegment): Cue | undefined {
  return cues.find(
    (cue) =>
      cue.gap?.task === "recall" &&
      crossesPosition(segment, cue.gap.startSec) &&
      segment[1] < getSpeechStart(cue),
  );
}

/** Returns the cue whose speech, with a short pause after it, `segment` played to the end. */
export function findFinishedCue(
  timeline: EpisodeTimeline,
  segment: WatchedSegment,
): Cue | undefined {
  const cueIndex = getCueIndex(timeline, segment[0]);
  const cue = timeline.cues[cueIndex];
  const isLastCue = cueIndex === timeline.cues.length - 1;
  const displayEndSec = isLastCue
    ? getTimelineEnd(timeline)
    : getDisplayStart(timeline, cueIndex + 1);
  const pauseEndSec = Math.min(cue.endSec + REPEAT_PAUSE_SEC, displayEndSec - REPEAT_MARGIN_SEC);
  const speechEndSec = Math.min(cue.endSec, displayEndSec);
  return segment[1] >= Math.max(speechEndSec, pauseEndSec) ? cue : undefined;
}
