import { convertDbToGain } from "./signal";
import { getSampleIndex } from "./speech";

export const TARGET_LOUDNESS_DB = -17;

const FRAME_SEC = 0.02;
/** Frames this far below the loudest one count as pauses or closures. */
const ACTIVITY_RANGE_DB = 25;
/** Samples above this amplitude are compressed, so that none reaches `PEAK_LIMIT`. */
const LIMITER_THRESHOLD = 0.7;
const PEAK_LIMIT = 0.9;

export function measurePower(signal: Float32Array): number {
  return signal.reduce((sum, value) => sum + value * value, 0) / signal.length;
}

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power + Number.EPSILON);
}

/** Returns the RMS level of the frames of `signal` that contain speech, in dBFS. */
export function measureLoudnessDb(signal: Float32Array): number {
  const frameLength = getSampleIndex(FRAME_SEC);
  const powers = Array.from({ length: Math.ceil(signal.length / frameLength) }, (_, index) =>
    measurePower(signal.subarray(index * frameLength, (index + 1) * frameLength)),
  );
  const thresholdDb = convertPowerToDb(Math.max(...powers)) - ACTIVITY_RANGE_DB;
  const activePowers = powers.filter((power) => convertPowerToDb(power) >= thresholdDb);
  return convertPowerToDb(activePowers.reduce((sum, power) => sum + power) / activePowers.length);
}

function limitPeak(value: number): number {
  const excess = Math.abs(value) - LIMITER_THRESHOLD;
  const headroom = PEAK_LIMIT - LIMITER_THRESHOLD;
  return excess <= 0
    ? value
    : Math.sign(value) * (LIMITER_THRESHOLD + headroom * Math.tanh(excess / headroom));
}

/** Returns `signal` at `TARGET_LOUDNESS_DB`, without clipping. */
export function normalizeLoudness(signal: Float32Array): Float32Array {
  const gain = convertDbToGain(TARGET_LOUDNESS_DB - measureLoudnessDb(signal));
  return signal.map((value) => limitPeak(value * gain));
}
