import { expect, test } from "@jest/globals";
import { getSignalRange } from "./signal";
import { SAMPLE_RATE } from "./speech";
import { trimPauses } from "./utterance";

const signal = new Float32Array(3 * SAMPLE_RATE).fill(0.5);
const phones = [
  { startSec: 0.5, endSec: 1 },
  { startSec: 2, endSec: 2.5 },
];
const trimmed = trimPauses({ signal, phones }, 0.2);

test("phone timings follow the shortened pauses", () => {
  expect(trimmed.phones.map((phone) => phone.startSec)).toEqual([
    expect.closeTo(0.025, 3),
    expect.closeTo(0.775, 3),
  ]);
});

test("the outer pauses are removed", () => {
  expect(trimmed.signal.length / SAMPLE_RATE).toBeCloseTo(1.3, 3);
});

test("an inner pause is digital zero", () => {
  const pause = getSignalRange(trimmed.signal, { startSec: 0.55, endSec: 0.75 });
  expect(new Set(pause)).toEqual(new Set([0]));
});

test("the signal fades from and to zero", () => {
  expect([trimmed.signal.at(0), trimmed.signal.at(-1)]).toEqual([0, 0]);
});
