import { expect, test } from "@jest/globals";
import { createTone } from "@/test/fixtures/signals";
import { measureLoudnessDb } from "./loudness";
import { measurePitchHz } from "./pitch";
import { resampleSignal } from "./resample";

test("resampling multiplies the pitch by the ratio", () => {
  expect(measurePitchHz(resampleSignal(createTone(200), 1.2).subarray(1000, 2000))).toBe(240);
});

test("resampling removes frequencies that would alias", () => {
  const resampled = resampleSignal(createTone(11_500), 1.2);
  expect(measureLoudnessDb(resampled.subarray(1000, 2000))).toBeLessThan(-50);
});
