import { expect, test } from "@jest/globals";
import { buildCue, buildStep } from "@/test/fixtures/timeline";
import {
  findFinishedCue,
  findRecallCue,
  findStepExpressionId,
  getAdjacentLineStart,
  getCueIndex,
} from "./timeline-position";

const timeline = {
  cues: [
    buildCue("¿Cómo está?", 2),
    buildCue("Muy bien.", 3.1, { expressionId: "expr_01_2" }),
    buildCue("Ya me voy.", 11, { stepIndex: 1 }),
    buildCue("Hasta luego.", 17, { stepIndex: 1, gap: { task: "recall", startSec: 13 } }),
  ],
  steps: [buildStep(), buildStep({ startSec: 10, endSec: 20, task: "recall" })],
  chapters: [],
};

test.each([
  ["before the first line", 0, 0],
  ["in the silence after a line", 9, 1],
  ["at the start of a step", 10, 2],
  ["at the start of a gap", 13, 3],
])("the displayed cue %s (%d s) has index %d", (_name, positionSec, expected) => {
  expect(getCueIndex(timeline, positionSec)).toBe(expected);
});

test("the next line starts with its gap", () => {
  expect(getAdjacentLineStart(timeline, 11, 1)).toBe(13);
});

test("the line before the first is the start of the episode", () => {
  expect(getAdjacentLineStart(timeline, 2.5, -1)).toBe(0);
});

test("a line before its step's expression yields that expression", () => {
  expect(findStepExpressionId(timeline, 0)).toBe("expr_01_2");
});

test("a line between two expressions yields the earlier one", () => {
  const cues = [buildCue("Hola.", 1, { expressionId: "expr_01_1" }), ...timeline.cues];
  expect(findStepExpressionId({ ...timeline, cues }, 1)).toBe("expr_01_1");
});

test("a step without an expression does not yield that of an earlier step", () => {
  expect(findStepExpressionId(timeline, 2)).toBeNull();
});

test("playing into a recall gap finds its cue", () => {
  expect(findRecallCue(timeline, [12.95, 13.05])).toBe(timeline.cues[3]);
});

test("a late time update finds no recall cue once the answer is audible", () => {
  expect(findRecallCue(timeline, [12.95, 17.2])).toBeUndefined();
});

test("a line that the next follows closely finishes with its last word", () => {
  expect(findFinishedCue(timeline, [2.95, 3.05])).toBe(timeline.cues[0]);
});

test("a line before a silence does not finish until a pause has passed", () => {
  expect(findFinishedCue(timeline, [4.1, 4.2])).toBeUndefined();
});
