import { expect, test } from "@jest/globals";
import { measureLoudnessDb, normalizeLoudness, TARGET_LOUDNESS_DB } from "./loudness";
import { measurePitchHz } from "./pitch";
import { resampleSignal } from "./resample";
import { concatenateSignals } from "./signal";
import { SAMPLE_RATE } from "./speech";

function createTone(frequencyHz, amplitude = 1) {
  return Float32Array.from(
    { length: SAMPLE_RATE },
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
}

test("resampling multiplies the pitch by the ratio", () => {
  expect(measurePitchHz(resampleSignal(createTone(200), 1.2).subarray(1000, 2000))).toBe(240);
});

test("resampling removes frequencies that would alias", () => {
  const resampled = resampleSignal(createTone(11_500), 1.2);
  expect(measureLoudnessDb(resampled.subarray(1000, 2000))).toBeLessThan(-50);
});

test("a pause does not lower the measured loudness", () => {
  const signal = concatenateSignals([createTone(200), new Float32Array(SAMPLE_RATE)]);
  expect(measureLoudnessDb(signal)).toBeCloseTo(-3, 1);
});

test.each([0.01, 0.9])(
  "a tone of amplitude %d is normalized to the target loudness",
  (amplitude) => {
    expect(measureLoudnessDb(normalizeLoudness(createTone(200, amplitude)))).toBeCloseTo(
      TARGET_LOUDNESS_DB,
    );
  },
);

test("normalizing does not clip a peak", () => {
  const signal = createTone(200, 0.01).fill(0.2, 100, 101);
  expect(Math.max(...normalizeLoudness(signal))).toBeLessThan(1);
});
