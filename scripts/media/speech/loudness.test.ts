import { expect, test } from "@jest/globals";
import { createTone } from "@/test/fixtures/signals";
import { measureLoudnessDb, normalizeLoudness, TARGET_LOUDNESS_DB } from "./loudness";
import { concatenateSignals } from "./signal";
import { SAMPLE_RATE } from "./speech";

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
