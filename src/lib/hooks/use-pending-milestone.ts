import { useEffect, useState } from "react";
import { usePersistence, useRecordsStore } from "@/src/lib/contexts/records-context";
import { getCourseOutline } from "@/src/lib/data/course-path";
import { formatDateKey } from "@/src/lib/rules/dates";
import { getCourseMilestones, getGoalMilestones, type Milestone } from "@/src/lib/rules/milestones";
import { useToday } from "./use-today";

export type PendingMilestone = { milestone: Milestone; dismissMilestone: () => void };

/** Returns the oldest milestone that was reached by studying since launch and is not dismissed. */
export function usePendingMilestone(): PendingMilestone | null {
  const store = useRecordsStore();
  const { statusStore } = usePersistence();
  const today = useToday();
  const [milestones, setMilestones] = useState<Milestone[]>([]);
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);

  useEffect(
    () =>
      store.subscribe((current, previous) => {
        const change = { previous, current };
        const newMilestones = [
          ...getCourseMilestones(change, getCourseOutline()),
          ...getGoalMilestones(change, formatDateKey(new Date())),
        ];
        if (newMilestones.length > 0) setMilestones((reached) => [...reached, ...newMilestones]);
      }),
    [store],
  );

  // A restore or a reset discards all milestones, including those that its own change has added.
  useEffect(
    () =>
      statusStore.subscribe((current, previous) => {
        if (current.replacementCount === previous.replacementCount) return;
        setMilestones([]);
        setDismissedIds([]);
      }),
    [statusStore],
  );

  const milestone = milestones
    .filter((reached) => reached.kind !== "goal" || reached.date === today)
    .find(({ id }) => !dismissedIds.includes(id));
  if (milestone === undefined) return null;
  return { milestone, dismissMilestone: () => setDismissedIds([...dismissedIds, milestone.id]) };
}
