import { expect, test } from "@jest/globals";
import { buildMediaSegment, indexSegments } from "@/test/fixtures/media-segments";
import { fitSteps } from "./fit-steps";
import { markOptional, markReserve, planStep } from "./plan";

// Each step lasts about 10 s.
const plans = [
  planStep("first"),
  markOptional(planStep("optional")),
  markReserve(planStep("reserve")),
  planStep("last"),
];
const segments = indexSegments(
  ...plans.map(({ segmentId }) => buildMediaSegment({ id: segmentId, speechEndFrame: 74 })),
);

function fitSegmentIds(durationSec: number) {
  return fitSteps(plans, segments, { durationSec, toleranceSec: 2 }).map((step) => step.segment.id);
}

test("an episode within its tolerance keeps its default steps", () => {
  expect(fitSegmentIds(30)).toEqual(["first", "optional", "last"]);
});

test("a long episode drops an optional step", () => {
  expect(fitSegmentIds(20)).toEqual(["first", "last"]);
});

test("a short episode adds a reserve step at its planned position", () => {
  expect(fitSegmentIds(40)).toEqual(["first", "optional", "reserve", "last"]);
});

test("required steps stay even if the episode is too long", () => {
  expect(fitSegmentIds(5)).toEqual(["first", "last"]);
});
