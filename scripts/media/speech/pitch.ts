import { SAMPLE_RATE } from "./speech";

const MIN_PITCH_HZ = 65;
const MAX_PITCH_HZ = 400;
/** Multiples of the period correlate too, so the shortest lag within this ratio of the best wins. */
const CORRELATION_TOLERANCE = 0.9;

function computeAutocorrelation(signal: Float32Array, lag: number): number {
  let product = 0;
  let energy = Number.EPSILON;
  for (let index = lag; index < signal.length; index++) {
    product += 2 * signal[index] * signal[index - lag];
    energy += signal[index] ** 2 + signal[index - lag] ** 2;
  }
  return product / energy;
}

/** Returns the fundamental frequency of `frame`, which is voiced and about 40 ms long. */
export function measurePitchHz(frame: Float32Array): number {
  const minLag = Math.floor(SAMPLE_RATE / MAX_PITCH_HZ);
  const maxLag = Math.ceil(SAMPLE_RATE / MIN_PITCH_HZ);
  const correlations = Array.from({ length: maxLag - minLag }, (_, index) =>
    computeAutocorrelation(frame, minLag + index),
  );
  const peaks = correlations.map((value, index) =>
    value > correlations[index - 1] && value >= correlations[index + 1] ? value : 0,
  );
  const threshold = Math.max(...peaks) * CORRELATION_TOLERANCE;
  return SAMPLE_RATE / (minLag + peaks.findIndex((value) => value >= threshold));
}
