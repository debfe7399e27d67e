import { getSampleIndex, type TimeRange } from "./speech";

const PCM_FULL_SCALE = 32_767;
const WAV_HEADER_BYTES = 44;
const FADE_SEC = 0.01;

/** Converts signed 16-bit little-endian PCM to a signal from -1 to 1. */
export function decodePcm(pcm: Buffer): Float32Array {
  return new Float32Array(pcm.length / 2).map(
    (_, index) => pcm.readInt16LE(index * 2) / PCM_FULL_SCALE,
  );
}

/** Decodes a WAV file as RHVoice writes it. `decodeAudioFile` reads any other audio. */
export function decodeWav(wav: Buffer): Float32Array {
  return decodePcm(wav.subarray(WAV_HEADER_BYTES));
}

/** Rounds without dither, so that silence stays digital zero. */
export function quantizeSignal(signal: Float32Array): Int16Array {
  return new Int16Array(signal.map((value) => Math.round(value * PCM_FULL_SCALE)));
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Returns a view of `range`; writing to it changes `signal`. */
export function getSignalRange(signal: Float32Array, range: TimeRange): Float32Array {
  return signal.subarray(Math.max(0, getSampleIndex(range.startSec)), getSampleIndex(range.endSec));
}

/** Scales `range` of `signal` in place. `getGainDb` receives the position in `range`, from 0 to 1. */
export function applyGainCurve(
  signal: Float32Array,
  range: TimeRange,
  getGainDb: (position: number) => number,
): void {
  const view = getSignalRange(signal, range);
  view.set(view.map((value, index) => value * convertDbToGain(getGainDb(index / view.length))));
}

/** Returns `signal` with a linear fade from and to zero at its ends. */
export function fadeEdges(signal: Float32Array): Float32Array {
  const fadeLength = getSampleIndex(FADE_SEC);
  return signal.map(
    (value, index) =>
      value * Math.min(1, index / fadeLength, (signal.length - 1 - index) / fadeLength),
  );
}

export function concatenateSignals(signals: Float32Array[]): Float32Array {
  const result = new Float32Array(signals.reduce((length, signal) => length + signal.length, 0));
  let offset = 0;
  for (const signal of signals) {
    result.set(signal, offset);
    offset += signal.length;
  }
  return result;
}
