import { expect, test } from "@jest/globals";
import type { WatchedSegment } from "@/src/lib/schemas/records";
import { buildEpisodeProgress, TIMESTAMP } from "@/test/fixtures/records";
import {
  getFirstUnwatchedPosition,
  getResumePosition,
  updateEpisodeProgress,
} from "./episode-progress";
import { getProgressPercent } from "./watched-segments";

const EPISODE = { id: "short_001", durationSec: 60 };

function watchSegment(segment: WatchedSegment) {
  const playback = { watchedSegments: [segment], positionSec: segment[1] };
  return updateEpisodeProgress(undefined, EPISODE, playback, new Date(TIMESTAMP));
}

test.each([
  [53.99, false],
  [54, true],
])("watching %d s of 60 s sets completed to %s", (endSec, expected) => {
  expect(watchSegment([0, endSec]).completed).toBe(expected);
});

test.each([59.5, 60.49])("a fully watched file of %d s reads 100%%", (fileDurationSec) => {
  expect(getProgressPercent(watchSegment([0, fileDurationSec]), EPISODE.durationSec)).toBe(100);
});

test.each([
  [54.9, 54.9],
  [55, 0],
])("a 60 s episode left at %d s resumes at %d s", (lastPositionSec, expected) => {
  expect(getResumePosition(buildEpisodeProgress({ lastPositionSec }), 60)).toBe(expected);
});

test("the first unwatched position ignores ranges under a second", () => {
  expect(
    getFirstUnwatchedPosition([
      [0.2, 10],
      [10.5, 30],
      [50, 60],
    ]),
  ).toBe(30);
});
