import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import { useRecordsStore } from "@/src/lib/contexts/records-context";
import { saveStudyTime } from "@/src/lib/data/actions/study-time";
import { useIsForeground } from "./use-is-foreground";

/** Longer than the Player's interval, which keeps playback to three storage writes in any 10 s. */
const SAVE_INTERVAL_MS = 15_000;
/** A longer interval means that the clock was changed or the process was suspended. */
const MAX_INTERVAL_MS = SAVE_INTERVAL_MS + 2000;

/** Logs elapsed time as study time while `isRunning`, the route is focused and the app is in the foreground. */
export function useStudyTimer(isRunning: boolean): void {
  const store = useRecordsStore();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isCounting = isRunning && isFocused && isForeground;
  const remainderMsRef = useRef(0);

  useEffect(() => {
    if (!isCounting) return undefined;
    let startTimeMs = Date.now();

    function saveInterval(): void {
      const endTimeMs = Date.now();
      const intervalMs = Math.min(Math.max(endTimeMs - startTimeMs, 0), MAX_INTERVAL_MS);
      const totalMs = intervalMs + remainderMsRef.current;
      startTimeMs = endTimeMs;
      remainderMsRef.current = totalMs % 1000;
      saveStudyTime(store, Math.floor(totalMs / 1000));
    }

    const timer = setInterval(saveInterval, SAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      saveInterval();
    };
  }, [isCounting, store]);
}
