import { expect, test } from "@jest/globals";
import { getWatchedSegment } from "./position-samples";

function getSegmentFromTenSeconds(positionSec: number, elapsedMs: number, rate: number) {
  return getWatchedSegment(
    { positionSec: 10, timeMs: 0, rate },
    { positionSec, timeMs: elapsedMs, rate },
  );
}

test("a late sample at 1.5x counts the whole range played", () => {
  expect(getSegmentFromTenSeconds(16, 4000, 1.5)).toEqual([10, 16]);
});

test("a position further than the elapsed time allows is a jump", () => {
  expect(getSegmentFromTenSeconds(16, 4000, 1)).toBeNull();
});

test("a move while paused is a jump, however long the pause", () => {
  expect(getSegmentFromTenSeconds(20, 60_000, 0)).toBeNull();
});

test("a backward move is a jump", () => {
  expect(getSegmentFromTenSeconds(5, 100, 1)).toBeNull();
});

test("a seek that lands a millisecond early stays at its target", () => {
  expect(getSegmentFromTenSeconds(9.999, 100, 1)).toEqual([10, 10]);
});

test("setting the clock back loses no watched range", () => {
  expect(getSegmentFromTenSeconds(10.1, -3_600_000, 1)).toEqual([10, 10.1]);
});
