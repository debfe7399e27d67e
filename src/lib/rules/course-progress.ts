import type { QuizAttempt, Records } from "@/src/lib/schemas/records";
import type { PathStep, TopicOutline } from "./course-outline";

type QuizPathStep = Extract<PathStep, { kind: "quiz" }>;

/**
 * Quiz attempts do not record a unit, so an attempt counts for the units reached before it: the
 * first unit, and each unit with an earlier mission attempt. `attempts` is ordered oldest first.
 */
function isQuizCompleted(
  { quizKind, unitId, missionIds }: QuizPathStep,
  attempts: QuizAttempt[],
): boolean {
  const startIndex =
    unitId === 1
      ? 0
      : attempts.findIndex(({ refId }) => refId !== null && missionIds.includes(refId));
  return (
    startIndex !== -1 &&
    attempts.some(({ kind }, index) => index >= startIndex && kind === quizKind)
  );
}

/** Returns the ids of the completed `steps`. A mission is completed by any attempt. */
export function getCompletedStepIds(steps: PathStep[], records: Records): Set<string> {
  const { episodeProgress, quizAttempts } = records;
  const completedContentIds = new Set([
    ...episodeProgress.filter((progress) => progress.completed).map(({ episodeId }) => episodeId),
    ...quizAttempts.filter((attempt) => attempt.kind === "mission").map(({ refId }) => refId),
  ]);
  const completedSteps = steps.filter((step) =>
    step.kind === "quiz" ? isQuizCompleted(step, quizAttempts) : completedContentIds.has(step.id),
  );
  return new Set(completedSteps.map((step) => step.id));
}

export function countCompletedSteps(steps: PathStep[], completedStepIds: Set<string>): number {
  return steps.filter((step) => completedStepIds.has(step.id)).length;
}

export function areStepsCompleted(steps: PathStep[], completedStepIds: Set<string>): boolean {
  return steps.every((step) => completedStepIds.has(step.id));
}

export function getCompletedTopicIds(
  topics: TopicOutline[],
  completedStepIds: Set<string>,
): number[] {
  return topics
    .filter(({ steps }) => areStepsCompleted(steps, completedStepIds))
    .map(({ topic }) => topic.id);
}
