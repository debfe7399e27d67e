import type { Records } from "@/src/lib/schemas/records";
import type { PathStep, TopicOutline } from "./course-outline";

/**
 * Returns the ids of the completed `steps`. A mission is completed by any attempt. Quiz attempts
 * do not record a unit, so the quiz of unit n is completed by the nth attempt.
 */
export function getCompletedStepIds(steps: PathStep[], records: Records): Set<string> {
  const { episodeProgress, quizAttempts, labStats } = records;
  const completedContentIds = new Set([
    ...episodeProgress.filter((progress) => progress.completed).map(({ episodeId }) => episodeId),
    ...quizAttempts.filter((attempt) => attempt.kind === "mission").map(({ refId }) => refId),
  ]);
  const attemptCounts = {
    lab: labStats.practiceCount,
    verb: quizAttempts.filter((attempt) => attempt.kind === "verb").length,
  };
  const completedSteps = steps.filter((step) =>
    step.kind === "quiz"
      ? attemptCounts[step.quizKind] >= step.unitId
      : completedContentIds.has(step.id),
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
