import { expect, test } from "@jest/globals";
import { buildVoicedLine } from "@/test/fixtures/media-segments";
import { convertFramesToSec, SAMPLES_PER_FRAME } from "./format";
import { getSegmentTiming, layOutLines, mixAudio } from "./layout";

test("speech starts on the frame boundary nearest to its pause", () => {
  const samples = mixAudio(layOutLines([buildVoicedLine("Hola.", 1, { pauseSec: 0.5 })]));
  expect(samples.findIndex((sample) => sample !== 0)).toBe(4 * SAMPLES_PER_FRAME);
});

test("word times are the synthesizer's times, shifted to the start of the line", () => {
  const layout = layOutLines([buildVoicedLine("Hasta luego.", 1, { pauseSec: 0.5 })]);
  expect(getSegmentTiming(layout).lines[0].wordsMs.flat()).toEqual([512, 1012, 1012, 1512]);
});

test("a gap is longer than the line that the learner says in it", () => {
  const [line] = layOutLines([
    buildVoicedLine("Hasta luego.", 2, { pauseSec: 0.4, gapTask: "recall" }),
  ]).lines;
  expect(convertFramesToSec(line.startFrame - line.gapStartFrame)).toBeGreaterThan(3);
});

test("the gap before a long line stays under five seconds", () => {
  const [line] = layOutLines([
    buildVoicedLine("Hasta luego.", 6, { pauseSec: 0.4, gapTask: "recall" }),
  ]).lines;
  expect(convertFramesToSec(line.startFrame)).toBeLessThan(5);
});
