import { expect, test } from "@jest/globals";
import type { SegmentCue } from "@/scripts/media/video/media-segment";
import { joinTimeline } from "@/src/lib/data/join-timeline";
import {
  buildEpisodePlan,
  buildMediaSegment,
  buildQuestionPlan,
  buildSegmentCue,
  indexSegments,
} from "@/test/fixtures/media-segments";
import { composeEpisode } from "./compose-episode";
import { planStep } from "./plan";
import { buildTimelineFiles } from "./timeline-files";

/** Stores and loads an episode whose second step, from 28.416 s, speaks `cue` of another topic. */
function roundTripTimeline(cue: SegmentCue) {
  const segments = [
    buildMediaSegment({ id: "first", speechEndFrame: 220 }),
    buildMediaSegment({ id: "second", speechEndFrame: 220, fileId: "topic-02", cues: [cue] }),
  ];
  const plan = buildEpisodePlan([
    planStep("first"),
    planStep("second", { question: buildQuestionPlan() }),
  ]);
  const files = buildTimelineFiles(segments, [composeEpisode(plan, indexSegments(...segments))]);
  return joinTimeline(plan, (fileId) => files[fileId]);
}

test("a cue is timed from the start of its episode", () => {
  const { cues } = roundTripTimeline(buildSegmentCue("Un café.", 3000));
  expect(cues[1]).toMatchObject({ es: "Un café.", startSec: 31.416, endSec: 32.216, stepIndex: 1 });
});

test("a gap is timed from the start of its episode", () => {
  const cue = buildSegmentCue("Un café.", 3000, { gap: { task: "recall", startMs: 1000 } });
  expect(roundTripTimeline(cue).cues[1].gap).toEqual({ task: "recall", startSec: 29.416 });
});

test("a question is revealed at a time from the start of its episode", () => {
  const { steps } = roundTripTimeline(buildSegmentCue("Un café.", 3000));
  expect(steps[1]).toMatchObject({ task: "answer", question: { revealSec: 56.576 } });
});

test("pattern words keep their positions", () => {
  const cue = buildSegmentCue("Quiero un café, gracias.", 3000);
  cue.words[0].isPattern = true;
  cue.words[3].isPattern = true;
  const { words } = roundTripTimeline(cue).cues[1];
  expect(words.map((word) => word.isPattern)).toEqual([true, false, false, true]);
});

test("the words of a fixed phrase share one gloss", () => {
  const cue = buildSegmentCue("Un café, por favor.", 3000);
  const gloss = { es: "por favor", lemma: "por favor", ko: "부탁해요" };
  cue.words[2].gloss = gloss;
  cue.words[3].gloss = gloss;
  const { words } = roundTripTimeline(cue).cues[1];
  expect(words.map((word) => word.glossIndex)).toEqual([0, 1, 2, 2]);
});
