import { useRef, useState } from "react";
import { appendErrorLog } from "@/src/lib/logger";

type ExclusiveTask = { isPending: boolean; runTask: () => void };

/** Runs `task` unless it is already running. A rejection is logged and calls `onFailure`. */
export function useExclusiveTask(task: () => Promise<void>, onFailure?: () => void): ExclusiveTask {
  // State alone would let through a second tap that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePendingState(nextIsPending: boolean): void {
    isPendingRef.current = nextIsPending;
    setIsPending(nextIsPending);
  }

  function runTask(): void {
    if (isPendingRef.current) return;
    updatePendingState(true);
    task()
      .catch((error: unknown) => {
        appendErrorLog(error);
        onFailure?.();
      })
      .finally(() => updatePendingState(false));
  }

  return { isPending, runTask };
}
