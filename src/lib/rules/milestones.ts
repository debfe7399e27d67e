import type { Records } from "@/src/lib/schemas/records";
import type { CourseOutline } from "./course-outline";
import { areStepsCompleted, getCompletedStepIds, getCompletedTopicIds } from "./course-progress";
import { getStudySeconds, isGoalMet } from "./study-time";

export type Milestone = { id: string } & (
  { kind: "goal"; date: string } | { kind: "topic"; topicId: number } | { kind: "course" }
);

type RecordsChange = { previous: Records; current: Records };

/** Both study times are compared with the current goal, so that lowering it reaches nothing. */
export function getGoalMilestones(
  { previous, current }: RecordsChange,
  today: string,
): Milestone[] {
  const { goalMinutes } = current.settings;
  const wasMet = isGoalMet(getStudySeconds(previous.dayLogs, today), goalMinutes);
  const isMet = isGoalMet(getStudySeconds(current.dayLogs, today), goalMinutes);
  return isMet && !wasMet ? [{ id: `goal_${today}`, kind: "goal", date: today }] : [];
}

/** Returns the topics that the change completes, followed by the course if it completes that. */
export function getCourseMilestones(
  { previous, current }: RecordsChange,
  { topics, steps }: CourseOutline,
): Milestone[] {
  const hasProgressChanged =
    current.episodeProgress !== previous.episodeProgress ||
    current.quizAttempts !== previous.quizAttempts;
  if (!hasProgressChanged) return [];
  const previousStepIds = getCompletedStepIds(steps, previous);
  const currentStepIds = getCompletedStepIds(steps, current);
  const previousTopicIds = getCompletedTopicIds(topics, previousStepIds);
  const milestones = getCompletedTopicIds(topics, currentStepIds)
    .filter((topicId) => !previousTopicIds.includes(topicId))
    .map((topicId): Milestone => ({ id: `topic_${topicId}`, kind: "topic", topicId }));
  if (areStepsCompleted(steps, currentStepIds) && !areStepsCompleted(steps, previousStepIds)) {
    milestones.push({ id: "course", kind: "course" });
  }
  return milestones;
}
