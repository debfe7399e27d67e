import { EPISODE_DIRECTORY } from "@/scripts/media/directories";
import { getThumbnailPath } from "@/scripts/media/pictures/picture-paths";
import { convertFramesToSec, convertSecToFrames } from "@/scripts/media/video/format";
import type { SegmentsById } from "@/scripts/media/video/media-segment";
import type { Episode, EpisodeType } from "@/src/lib/schemas/content";
import { chooseNote } from "./answers";
import { type DurationTarget, fitSteps } from "./fit-steps";
import type { NumberedPlan } from "./plan-course";
import { adjustPauses, countFrames, type TimedStep } from "./time-steps";

/** Fitting stops within `toleranceSec`. A result further off than `MAX_ERROR_SEC` is an error. */
const TARGETS_BY_TYPE: Record<EpisodeType, DurationTarget> = {
  short: { durationSec: 60, toleranceSec: 15 },
  speed: { durationSec: 60, toleranceSec: 15 },
  nine: { durationSec: 540, toleranceSec: 10 },
};
const MAX_ERROR_SEC = 15;

/** `chapterKo` is the title of the chapter that the step starts, if it starts one. */
export type ComposedStep = TimedStep & { chapterKo: string | null; noteKo: string | null };

export type ComposedEpisode = { episode: Episode; steps: ComposedStep[] };

function fitDuration(
  plan: NumberedPlan,
  segments: SegmentsById,
  exactDurationSec?: number,
): TimedStep[] {
  const target = TARGETS_BY_TYPE[plan.type];
  const fittedSteps = fitSteps(
    plan.chapters.flatMap((chapter) => chapter.steps),
    segments,
    target,
  );
  const isExact = exactDurationSec !== undefined;
  const steps = isExact
    ? adjustPauses(fittedSteps, convertSecToFrames(exactDurationSec))
    : fittedSteps;
  const expectedSec = exactDurationSec ?? target.durationSec;
  const maxErrorSec = isExact ? convertFramesToSec(1) : MAX_ERROR_SEC;
  const actualSec = convertFramesToSec(countFrames(steps));
  if (Math.abs(actualSec - expectedSec) > maxErrorSec) {
    throw new Error(
      `${plan.id} (${plan.titleKo}) lasts ${actualSec} s, expected ${expectedSec} ± ${maxErrorSec} s. Change the length of its dialogue lines.`,
    );
  }
  return steps;
}

function listHeardExpressionIds(plan: NumberedPlan, steps: TimedStep[]): string[] {
  const heardIds = steps
    .flatMap((step) => step.segment.cues)
    .flatMap((cue) => cue.expressionId ?? []);
  const featuredIds = plan.featuredExpressionIds.filter((id) => heardIds.includes(id));
  return [...new Set([...featuredIds, ...heardIds])];
}

function getChapterTitle(plan: NumberedPlan, steps: TimedStep[], step: TimedStep): string | null {
  const chapter = plan.chapters.find(
    (candidate) => steps.find((other) => candidate.steps.includes(other.plan)) === step,
  );
  return chapter?.titleKo ?? null;
}

/** Fits `plan` to the length of its episode type, or to `exactDurationSec` within one frame. */
export function composeEpisode(
  plan: NumberedPlan,
  segments: SegmentsById,
  exactDurationSec?: number,
): ComposedEpisode {
  const steps = fitDuration(plan, segments, exactDurationSec);
  return {
    episode: {
      id: plan.id,
      type: plan.type,
      topicId: plan.topicId,
      expressionIds: listHeardExpressionIds(plan, steps),
      titleKo: plan.titleKo,
      durationSec: Math.round(convertFramesToSec(countFrames(steps))),
      video: `${EPISODE_DIRECTORY}/${plan.id}.mp4`,
      thumbnail: getThumbnailPath(plan.id),
      blueprint: plan.blueprint,
    },
    steps: steps.map((step) => ({
      ...step,
      chapterKo: getChapterTitle(plan, steps, step),
      noteKo: chooseNote(step.plan, step.segment),
    })),
  };
}
