import { applyGainCurve } from "./signal";
import type { TimeRange } from "./speech";

const CLOSURES_PER_SEC = 25;
const MIN_CLOSURE_COUNT = 2;
const CLOSURE_DEPTH_DB = 20;
/** Raises the middle of the phone, where the voice has its own single closure. */
const OPENING_GAIN_DB = 6;

/** Amplitude-modulates the rr at `range` in place, because the voices close at most once. */
export function applyTrill(signal: Float32Array, range: TimeRange): void {
  const durationSec = range.endSec - range.startSec;
  const closureCount = Math.max(MIN_CLOSURE_COUNT, Math.round(durationSec * CLOSURES_PER_SEC));
  applyGainCurve(
    signal,
    range,
    (position) =>
      OPENING_GAIN_DB * Math.sin(Math.PI * position) -
      CLOSURE_DEPTH_DB * Math.sin(closureCount * Math.PI * position) ** 2,
  );
}
