import { useMemo } from "react";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { getPathSteps } from "@/src/lib/data/course-path";
import type { PathStep } from "@/src/lib/rules/course-outline";
import { getCompletedStepIds } from "@/src/lib/rules/course-progress";
import type { Records } from "@/src/lib/schemas/records";
import { useFocusedRecords } from "./use-focused-records";

export type CourseProgress = {
  records: Records;
  isUnlocked: boolean;
  pathSteps: PathStep[];
  completedStepIds: Set<string>;
  /** The first step that is not completed; `undefined` once the course is finished. */
  nextStep: PathStep | undefined;
};

/** Returns the learner's position on the path, updated only while the route is focused. */
export function useCourseProgress(): CourseProgress {
  const records = useFocusedRecords();
  const isUnlocked = useIsUnlocked();
  return useMemo(() => {
    const pathSteps = getPathSteps(isUnlocked);
    const completedStepIds = getCompletedStepIds(pathSteps, records);
    const nextStep = pathSteps.find((step) => !completedStepIds.has(step.id));
    return { records, isUnlocked, pathSteps, completedStepIds, nextStep };
  }, [records, isUnlocked]);
}
