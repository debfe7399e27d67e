import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { addDaysToDateKey } from "./dates";
import { getCurrentStreak, getLongestStreak } from "./streak";

/** The generated histories span the daylight saving change of America/Havana on 2027-03-14. */
const TODAY = "2027-03-19";
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const dailySecondsArbitrary = fc.array(fc.constantFrom(0, 59, 60, 61, 600, 900), {
  maxLength: 40,
  size: "max",
});

/** The last entry of `dailySeconds` is logged on `lastDate`. Days of 0 s get no log. */
function buildDayLogs(dailySeconds: number[], lastDate = TODAY) {
  return dailySeconds
    .map((studySeconds, index) => ({
      date: addDaysToDateKey(lastDate, index + 1 - dailySeconds.length),
      studySeconds,
    }))
    .filter(({ studySeconds }) => studySeconds > 0);
}

/** Returns the lengths of the runs of counted days, including empty runs, oldest first. */
function getRunLengths(dailySeconds: number[]) {
  const marks = dailySeconds.map((seconds) => (seconds >= 60 ? "x" : " ")).join("");
  return marks.split(" ").map((run) => run.length);
}

test.each([
  ["is 0 without logs", [], 0],
  ["does not count a day of 59 s", [59], 0],
  ["counts a day of 60 s", [60], 1],
  ["ends yesterday while today is not counted", [60, 60, 59], 2],
  ["is 0 after a missed day", [60, 60, 0, 0], 0],
  ["starts again after a missed day", [60, 60, 0, 60], 1],
])("the current streak %s", (_, dailySeconds, expected) => {
  expect(getCurrentStreak(buildDayLogs([...dailySeconds]), TODAY)).toBe(expected);
});

test.each(["2027-11-09", "2027-03-15"])(
  "a streak ending on %s spans a daylight saving change",
  (today) => {
    expect(getCurrentStreak(buildDayLogs([60, 60, 60, 60], today), today)).toBe(4);
  },
);

test("a log dated after today does not count toward the current streak", () => {
  expect(getCurrentStreak(buildDayLogs([60, 60, 60], "2027-05-11"), "2027-05-10")).toBe(2);
});

test("the current streak is the run up to yesterday, plus today if it is counted", () => {
  fc.assert(
    fc.property(dailySecondsArbitrary, fc.nat(120), (earlierSeconds, todaySeconds) => {
      const expected = getRunLengths(earlierSeconds).at(-1)! + (todaySeconds >= 60 ? 1 : 0);
      expect(getCurrentStreak(buildDayLogs([...earlierSeconds, todaySeconds]), TODAY)).toBe(
        expected,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test("the longest streak is the longest run of counted days", () => {
  fc.assert(
    fc.property(dailySecondsArbitrary, (dailySeconds) => {
      expect(getLongestStreak(buildDayLogs(dailySeconds))).toBe(
        Math.max(...getRunLengths(dailySeconds)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test("streaks do not depend on the order of the logs", () => {
  const logPairsArbitrary = dailySecondsArbitrary
    .map((dailySeconds) => buildDayLogs(dailySeconds))
    .chain((logs) =>
      fc.tuple(fc.constant(logs), fc.shuffledSubarray(logs, { minLength: logs.length })),
    );
  fc.assert(
    fc.property(logPairsArbitrary, ([logs, shuffledLogs]) => {
      expect(getCurrentStreak(shuffledLogs, TODAY)).toBe(getCurrentStreak(logs, TODAY));
      expect(getLongestStreak(shuffledLogs)).toBe(getLongestStreak(logs));
    }),
    PROPERTY_OPTIONS,
  );
});
