import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { ClipPlayerContext } from "@/src/lib/contexts/clip-player-context";
import { useRequiredContext } from "@/src/lib/contexts/use-required-context";
import { useIsForeground } from "./use-is-foreground";
import { useIsScreenReaderEnabled } from "./use-is-screen-reader-enabled";

const ADVANCE_INTERVAL_MS = 1000;

/**
 * While `isEnabled`, calls `onAdvance` after the first whole second at which no clip is playing.
 * It never fires with a screen reader or while the route is out of view.
 */
export function useQuizAutoAdvance(isEnabled: boolean, onAdvance: () => void): void {
  const { queueStore } = useRequiredContext(ClipPlayerContext);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isRunning = isEnabled && isFocused && isForeground && !isScreenReaderEnabled;

  const advanceIfSilent = useEffectEvent(() => {
    if (queueStore.getState().paths.length === 0) onAdvance();
  });

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => advanceIfSilent(), ADVANCE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
}
