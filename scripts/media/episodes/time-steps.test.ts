import { expect, test } from "@jest/globals";
import { convertFramesToSec } from "@/scripts/media/video/format";
import {
  buildMediaSegment,
  buildQuestionPlan,
  indexSegments,
} from "@/test/fixtures/media-segments";
import { planStep } from "./plan";
import { timeSteps } from "./time-steps";

const segments = indexSegments(
  buildMediaSegment({ id: "dialogue", speechEndFrame: 100 }),
  buildMediaSegment({ id: "verb", speechStartFrame: 35 }),
);
const questionStep = planStep("dialogue", { question: buildQuestionPlan() });

test("an answer appears when the dialogue ends", () => {
  expect(timeSteps([questionStep], segments)[0].revealMs).toBe(12_800);
});

test("an answer stays on screen for more than two seconds", () => {
  const [step] = timeSteps([questionStep, planStep("dialogue")], segments);
  expect(convertFramesToSec(step.frameCount - 100)).toBeGreaterThan(2);
});

test("a replay shows the answer from the line that has it", () => {
  const plan = planStep("dialogue", { question: buildQuestionPlan({ reveal: "atAnswerLine" }) });
  expect(timeSteps([plan], segments)[0].revealMs).toBe(2304);
});

test("a question that the next step answers has no reveal time", () => {
  const plan = planStep("dialogue", { question: buildQuestionPlan({ reveal: "inNextStep" }) });
  expect(timeSteps([plan], segments)[0].revealMs).toBeNull();
});

test("the silence before a segment that opens with a gap is at most five seconds", () => {
  const [step] = timeSteps([questionStep, planStep("verb")], segments);
  expect(convertFramesToSec(step.frameCount - 100 + 35)).toBeLessThanOrEqual(5);
});
