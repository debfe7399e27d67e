import { useEffect, useState } from "react";
import { useRecordsStore } from "@/src/lib/contexts/records-context";
import { getCourseOutline } from "@/src/lib/data/course-path";
import { formatDateKey } from "@/src/lib/rules/dates";
import {
  getCourseMilestones,
  getGoalMilestones,
  type Milestone,
  type RecordsChange,
} from "@/src/lib/rules/milestones";
import { COLLECTION_NAMES } from "@/src/lib/schemas/records";
import { useToday } from "./use-today";

export type PendingMilestone = { milestone: Milestone; dismissMilestone: () => void };

/** Only a restore or a reset replaces every collection at once. */
function isReplacement({ previous, current }: RecordsChange): boolean {
  return COLLECTION_NAMES.every((name) => current[name] !== previous[name]);
}

/** Returns the oldest milestone that was reached by studying since launch and is not dismissed. */
export function usePendingMilestone(): PendingMilestone | null {
  const store = useRecordsStore();
  const today = useToday();
  const [milestones, setMilestones] = useState<Milestone[]>([]);
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);

  useEffect(
    () =>
      store.subscribe((current, previous) => {
        const change = { previous, current };
        if (isReplacement(change)) {
          setMilestones([]);
          setDismissedIds([]);
          return;
        }
        const newMilestones = [
          ...getCourseMilestones(change, getCourseOutline()),
          ...getGoalMilestones(change, formatDateKey(new Date())),
        ];
        if (newMilestones.length > 0) setMilestones((reached) => [...reached, ...newMilestones]);
      }),
    [store],
  );

  const milestone = milestones
    .filter((reached) => reached.kind !== "goal" || reached.date === today)
    .find(({ id }) => !dismissedIds.includes(id));
  if (milestone === undefined) return null;
  return { milestone, dismissMilestone: () => setDismissedIds([...dismissedIds, milestone.id]) };
}
