import { expect, test } from "@jest/globals";
import {
  buildEpisodePlan,
  buildMediaSegment,
  buildSegmentCue,
  indexSegments,
} from "@/test/fixtures/media-segments";
import { composeEpisode } from "./compose-episode";
import { markReserve, planStep } from "./plan";
import { countFrames } from "./time-steps";

const segments = indexSegments(
  buildMediaSegment({
    speechEndFrame: 220,
    cues: [
      buildSegmentCue("Muy bien, ¿y usted?", 2304, { expressionId: "expr_01_2" }),
      buildSegmentCue("Hasta luego.", 6000, { expressionId: "expr_01_3" }),
    ],
  }),
);
const steps = [planStep("dialogue"), planStep("dialogue")];

test("an exact duration is met to the nearest frame", () => {
  expect(countFrames(composeEpisode(buildEpisodePlan(steps), segments, 60).steps)).toBe(469);
});

test("an exact duration that needs too long a silence is an error", () => {
  expect(() => composeEpisode(buildEpisodePlan(steps), segments, 70)).toThrow(
    "expected 70 ± 0.128 s",
  );
});

test("an episode outside the length of its type is an error that names it", () => {
  const plan = buildEpisodePlan([planStep("dialogue")]);
  expect(() => composeEpisode(plan, segments)).toThrow(/short_001 .* expected 60 ± 15 s/);
});

test("the featured expression is listed before the others that are heard", () => {
  const plan = buildEpisodePlan(steps, { featuredExpressionIds: ["expr_01_3"] });
  expect(composeEpisode(plan, segments).episode.expressionIds).toEqual(["expr_01_3", "expr_01_2"]);
});

test("an expression that is not heard is not listed", () => {
  const plan = buildEpisodePlan(steps, { featuredExpressionIds: ["expr_01_1"] });
  expect(composeEpisode(plan, segments).episode.expressionIds).not.toContain("expr_01_1");
});

test("a chapter starts at its first step that is played", () => {
  const chapters = [{ titleKo: "대화", steps: [markReserve(planStep("dialogue")), ...steps] }];
  const episode = composeEpisode(buildEpisodePlan([], { chapters }), segments);
  expect(episode.steps.map((step) => step.chapterKo)).toEqual(["대화", null]);
});
