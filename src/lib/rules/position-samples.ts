import type { WatchedSegment } from "@/src/lib/schemas/records";

/** Native events reach JavaScript in bursts, so the position can run ahead of the clock. */
const FORWARD_TOLERANCE_SEC = 0.5;
/** A seek can land just before its target, and a queued event can be older than a direct read. */
const BACKWARD_TOLERANCE_SEC = 0.25;

export type PositionSample = {
  positionSec: number;
  timeMs: number;
  /** The playback rate from this sample on; 0 while paused. */
  rate: number;
};

/** Returns the range played between two samples, which may be empty, or `null` if the position jumped. */
export function getWatchedSegment(
  previousSample: PositionSample,
  currentSample: PositionSample,
): WatchedSegment | null {
  const elapsedSec = Math.max(currentSample.timeMs - previousSample.timeMs, 0) / 1000;
  const maxDistanceSec = elapsedSec * previousSample.rate + FORWARD_TOLERANCE_SEC;
  const distanceSec = currentSample.positionSec - previousSample.positionSec;
  if (distanceSec < -BACKWARD_TOLERANCE_SEC || distanceSec > maxDistanceSec) return null;
  return [
    previousSample.positionSec,
    Math.max(previousSample.positionSec, currentSample.positionSec),
  ];
}

/** Returns true if `segment` played up to or over `positionSec`. Starting there does not count. */
export function crossesPosition([startSec, endSec]: WatchedSegment, positionSec: number): boolean {
  return startSec < positionSec && positionSec <= endSec;
}
