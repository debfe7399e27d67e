import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import type { WatchedSegment } from "@/src/lib/schemas/records";
import { buildEpisodeProgress } from "@/test/fixtures/records";
import { getProgressPercent, getWatchedSeconds, mergeWatchedSegments } from "./watched-segments";

/** Segments on a grid of 0.1 s, so that a set of grid cells can model their union. */
const segmentsArbitrary = fc.array(
  fc
    .tuple(fc.nat(600), fc.nat(100))
    .map(([start, length]): WatchedSegment => [start / 10, (start + length) / 10]),
  { maxLength: 30 },
);

function assertForSegments(assertion: (first: WatchedSegment[], second: WatchedSegment[]) => void) {
  fc.assert(fc.property(segmentsArbitrary, segmentsArbitrary, assertion), { seed: 2027 });
}

function getCoveredCells(segments: WatchedSegment[]) {
  const cells = new Set<number>();
  for (const [startSec, endSec] of segments) {
    for (let cell = Math.round(startSec * 10); cell < Math.round(endSec * 10); cell++)
      cells.add(cell);
  }
  return cells;
}

test("merged segments cover exactly what their inputs cover", () => {
  assertForSegments((segments) => {
    expect(getCoveredCells(mergeWatchedSegments(segments))).toEqual(getCoveredCells(segments));
  });
});

test("merged segments are sorted, disjoint and non-empty", () => {
  assertForSegments((segments) => {
    const bounds = mergeWatchedSegments(segments).flat();
    expect(bounds).toEqual([...new Set(bounds)].sort((first, second) => first - second));
  });
});

test("the watched seconds equal the length of the union", () => {
  assertForSegments((segments) => {
    expect(getWatchedSeconds(mergeWatchedSegments(segments))).toBe(
      getCoveredCells(segments).size / 10,
    );
  });
});

test("merging in two saves, in either order, equals merging once", () => {
  assertForSegments((first, second) => {
    expect(mergeWatchedSegments([...mergeWatchedSegments(second), ...first])).toEqual(
      mergeWatchedSegments([...first, ...second]),
    );
  });
});

test("merging leaves its input unchanged", () => {
  assertForSegments((segments) => {
    const originalJson = JSON.stringify(segments);
    mergeWatchedSegments(segments);
    expect(JSON.stringify(segments)).toBe(originalJson);
  });
});

test("an incomplete episode reads at most 89%", () => {
  expect(getProgressPercent(buildEpisodeProgress({ watchedSegments: [[0, 53.9]] }), 60)).toBe(89);
});
