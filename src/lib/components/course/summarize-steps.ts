import type { CourseProgress } from "@/src/lib/hooks/use-course-progress";
import { i18n } from "@/src/lib/i18n";
import { isTopicLocked } from "@/src/lib/rules/access";
import type { PathStep } from "@/src/lib/rules/course-outline";
import { countCompletedSteps } from "@/src/lib/rules/course-progress";

export type StepsSummary = {
  state: "locked" | "notStarted" | "inProgress" | "completed";
  completedCount: number;
  total: number;
  /** The state as interface text. */
  label: string;
};

/** Summarizes the `steps` of a topic or a unit, which is locked if none of them is free. */
export function summarizeSteps(steps: PathStep[], progress: CourseProgress): StepsSummary {
  const counts = {
    completedCount: countCompletedSteps(steps, progress.completedStepIds),
    total: steps.length,
  };
  if (steps.every((step) => isTopicLocked(step.topicId, progress.isUnlocked))) {
    return { ...counts, state: "locked", label: i18n.t("common.locked") };
  }
  if (counts.completedCount === counts.total) {
    return { ...counts, state: "completed", label: i18n.t("common.completed") };
  }
  const state = counts.completedCount === 0 ? "notStarted" : "inProgress";
  return { ...counts, state, label: i18n.t("course.stepProgress", counts) };
}
