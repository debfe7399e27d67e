import { useEffect, useState, type ReactNode } from "react";
import { IDLE_TIMEOUT_MS } from "@/src/lib/components/practice-timer";
import { usePlayback } from "@/src/lib/contexts/playback-context";
import { useStudyTimer } from "@/src/lib/hooks/use-study-timer";

/**
 * Counts playback as study time, and each recall step for up to `IDLE_TIMEOUT_MS`.
 * It is a component so that playing and pausing do not render the whole Player.
 */
export default function PlaybackStudyTimer(): ReactNode {
  const status = usePlayback((state) => state.status);
  const [isIdle, setIsIdle] = useState(false);
  useStudyTimer(status === "playing" || (status === "recall" && !isIdle));

  useEffect(() => {
    if (status !== "recall") return undefined;
    const timer = setTimeout(() => setIsIdle(true), IDLE_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setIsIdle(false);
    };
  }, [status]);

  return null;
}
