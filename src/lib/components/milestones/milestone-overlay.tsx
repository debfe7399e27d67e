import { usePathname } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { DialogOverlay } from "@/src/lib/components/dialog-frame";
import { usePendingMilestone, type PendingMilestone } from "@/src/lib/hooks/use-pending-milestone";
import { useTapGuard } from "@/src/lib/hooks/use-tap-guard";
import CourseMilestone from "./course-milestone";
import GoalMilestone from "./goal-milestone";
import TopicMilestone from "./topic-milestone";

/**
 * Routes with no activity in progress and no modal of their own. On iOS, a second modal is never
 * presented and blocks every touch.
 */
const IDLE_ROUTE_PATTERN = /^\/(|stats|missions|course|course\/\d+)$/;
/** Lets the previous screen and any dialog of its own close: iOS presents one modal at a time. */
const TRANSITION_DELAY_MS = 500;

function DelayedMilestone({ milestone, dismissMilestone }: PendingMilestone): ReactNode {
  const runGuarded = useTapGuard();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), TRANSITION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleDismiss(): void {
    runGuarded(dismissMilestone);
  }

  if (!hasDelayElapsed) return null;
  return (
    <DialogOverlay onDismiss={handleDismiss}>
      {milestone.kind === "goal" && (
        <GoalMilestone today={milestone.date} onDismiss={handleDismiss} />
      )}
      {milestone.kind === "topic" && (
        <TopicMilestone key={milestone.id} topicId={milestone.topicId} onDismiss={handleDismiss} />
      )}
      {milestone.kind === "course" && <CourseMilestone onDismiss={handleDismiss} />}
    </DialogOverlay>
  );
}

/** Celebrates each milestone in turn, once the learner has left the activity that reached it. */
export default function MilestoneOverlay(): ReactNode {
  const pendingMilestone = usePendingMilestone();
  const pathname = usePathname();
  if (pendingMilestone === null || !IDLE_ROUTE_PATTERN.test(pathname)) return null;
  return <DelayedMilestone {...pendingMilestone} />;
}
