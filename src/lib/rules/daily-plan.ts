import type { EpisodeProgress, Records } from "@/src/lib/schemas/records";
import { isTopicLocked } from "./access";
import { isStepLocked, type PathStep } from "./course-outline";
import { getResumePosition } from "./episode-progress";
import { getStudySeconds, isGoalMet } from "./study-time";
import { COMPLETION_PERCENT } from "./watched-segments";

/** The plan has at least this many items, even after the goal is met. */
const MIN_ITEM_COUNT = 3;
/** Low estimates, so that finishing the plan meets the goal. */
const ESTIMATED_SECONDS = { card: 5, quiz: 45, mission: 60 };

export type PlanItem = {
  /** A `replay` is completed already. An `unlock` is the first locked step. */
  kind: "next" | "replay" | "unlock";
  step: PathStep;
  /** Where playback resumes; 0 if there is nothing to resume. */
  positionSec: number;
};

type PlanInput = {
  records: Records;
  isUnlocked: boolean;
  pathSteps: PathStep[];
  completedStepIds: Set<string>;
};

type ProgressById = Map<string, EpisodeProgress>;

/** Returns the position at which the Player opens `step`. */
function getStepPosition(step: PathStep, progressById: ProgressById): number {
  if (step.kind !== "episode") return 0;
  return getResumePosition(progressById.get(step.id), step.episode.durationSec);
}

/** A completed episode that was left near its end does not count as interrupted. */
function isInterrupted(step: PathStep, progressById: ProgressById): boolean {
  const progress = progressById.get(step.id);
  if (step.kind !== "episode" || progress === undefined) return false;
  const positionSec = getStepPosition(step, progressById);
  const isNearEnd = (positionSec / step.episode.durationSec) * 100 >= COMPLETION_PERCENT;
  return positionSec > 0 && !(progress.completed && isNearEnd);
}

/** Returns the episodes among `steps`, least recently played first. */
function sortForReplay(steps: PathStep[], progressById: ProgressById): PathStep[] {
  return steps
    .flatMap((step) => {
      const progress = progressById.get(step.id);
      return progress === undefined ? [] : { step, timeMs: Date.parse(progress.updatedAt) };
    })
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({ step }) => step);
}

/** Yields the steps in the order to suggest them. A step may be yielded twice. */
function* suggestSteps(input: PlanInput, progressById: ProgressById): Generator<PathStep> {
  const { records, isUnlocked, pathSteps, completedStepIds } = input;
  const availableSteps = pathSteps.filter((step) => !isTopicLocked(step.topicId, isUnlocked));
  const upcomingSteps = [
    ...availableSteps.filter((step) => !completedStepIds.has(step.id)),
    ...pathSteps.filter((step) => isStepLocked(step, isUnlocked)).slice(0, 1),
  ];
  const lastStep = availableSteps.find((step) => step.id === records.settings.lastEpisodeId);
  if (lastStep !== undefined && isInterrupted(lastStep, progressById)) {
    // An interrupted replay does not displace the next step of the path.
    if (completedStepIds.has(lastStep.id)) yield* upcomingSteps.slice(0, 1);
    yield lastStep;
  }
  yield* upcomingSteps;
  yield* sortForReplay(availableSteps, progressById);
}

function getItemKind(
  step: PathStep,
  { isUnlocked, completedStepIds }: PlanInput,
): PlanItem["kind"] {
  if (isStepLocked(step, isUnlocked)) return "unlock";
  return completedStepIds.has(step.id) ? "replay" : "next";
}

function estimateItemSeconds({ kind, step, positionSec }: PlanItem, playbackRate: number): number {
  if (kind === "unlock") return 0;
  if (step.kind !== "episode") return ESTIMATED_SECONDS[step.kind];
  return (step.episode.durationSec - positionSec) / playbackRate;
}

/** Returns the steps to take after the `dueCardCount` cards, enough to meet the goal of `today`. */
export function buildDailyPlan(input: PlanInput, dueCardCount: number, today: string): PlanItem[] {
  const { episodeProgress, dayLogs, settings } = input.records;
  const progressById = new Map(episodeProgress.map((progress) => [progress.episodeId, progress]));
  const items: PlanItem[] = [];
  let plannedSeconds = getStudySeconds(dayLogs, today) + dueCardCount * ESTIMATED_SECONDS.card;
  for (const step of suggestSteps(input, progressById)) {
    if (items.some((item) => item.step === step)) continue;
    const item = {
      kind: getItemKind(step, input),
      step,
      positionSec: getStepPosition(step, progressById),
    };
    items.push(item);
    plannedSeconds += estimateItemSeconds(item, settings.playbackRate);
    if (items.length >= MIN_ITEM_COUNT && isGoalMet(plannedSeconds, settings.goalMinutes)) break;
  }
  return items;
}
