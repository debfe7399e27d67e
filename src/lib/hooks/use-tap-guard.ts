import { useEffect, useRef } from "react";

const GUARD_INTERVAL_MS = 350;

/**
 * Returns a function that runs `action` unless another action ran within the guard interval.
 * An ignored tap does not extend the interval. With `isGuardedOnMount`, an interval also starts on
 * mounting, which ignores the second half of a double tap that opened the screen.
 */
export function useTapGuard({ isGuardedOnMount = false } = {}): (action: () => void) => void {
  const lastRunTimeMsRef = useRef(-Infinity);

  useEffect(() => {
    if (isGuardedOnMount) lastRunTimeMsRef.current = Date.now();
  }, [isGuardedOnMount]);

  return function runGuarded(action) {
    // The absolute difference keeps taps working after the clock is set back.
    if (Math.abs(Date.now() - lastRunTimeMsRef.current) < GUARD_INTERVAL_MS) return;
    lastRunTimeMsRef.current = Date.now();
    action();
  };
}
