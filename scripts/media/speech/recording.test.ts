import { expect, test } from "@jest/globals";
import { getRecordingPath, parseWordLabels } from "./recording";

const WORDS = ["Buenos", "días."];

test.each([
  ["a plain export", "0.1\t0.4\tBuenos\n0.4\t0.9\tdías\n"],
  ["CRLF and decimal commas", "0,1\t0,4\tbuenos\r\n0,4\t0,9\tdías.\r\n"],
  ["frequency rows", "0.1\t0.4\tBuenos\n\\\t100\t900\n0.4\t0.9\tdías\n"],
])("word timings are read from %s", (_description, labels) => {
  expect(parseWordLabels("a.txt", labels, WORDS)).toEqual([
    { startSec: 0.1, endSec: 0.4 },
    { startSec: 0.4, endSec: 0.9 },
  ]);
});

test.each([
  ["another word", "0.1\t0.4\tBuenos\n0.4\t0.9\tnoches", 'a.txt:2: Expected the label "días."'],
  ["a missing word", "0.1\t0.4\tBuenos", "a.txt:1: Expected 2 labels, received 1"],
  ["a point label", "0.1\t0.1\tBuenos", 'a.txt:1: Expected "start'],
  ["overlapping regions", "0.1\t0.5\tBuenos\n0.4\t0.9\tdías", 'a.txt:2: Expected "start'],
])("a label file with %s is an error", (_description, labels, expected) => {
  expect(() => parseWordLabels("a.txt", labels, WORDS)).toThrow(expected);
});

test("texts that differ only in an accent have different recordings", () => {
  const request = { voice: { id: "mateo" }, pace: "normal" };
  expect(getRecordingPath({ ...request, text: "papa" })).not.toBe(
    getRecordingPath({ ...request, text: "papá" }),
  );
});
