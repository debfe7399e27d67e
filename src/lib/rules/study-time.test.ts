import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { addStudyInterval, getStudySeconds, isGoalMet } from "./study-time";

test("a day without a log has 0 s", () => {
  expect(getStudySeconds([{ date: "2027-01-08", studySeconds: 60 }], "2027-01-09")).toBe(0);
});

test.each([
  [599, false],
  [600, true],
])("with %i s, a goal of 10 minutes is met: %s", (studySeconds, expected) => {
  expect(isGoalMet(studySeconds, 10)).toBe(expected);
});

test("an interval is added to the log of its local date", () => {
  const dayLogs = [{ date: "2027-01-10", studySeconds: 50 }];
  expect(addStudyInterval(dayLogs, new Date("2027-01-10T07:00:00"), 10)).toEqual([
    { date: "2027-01-10", studySeconds: 60 },
  ]);
});

// In America/Havana, the first hour of 2027-11-07 repeats and that of 2027-03-14 is skipped.
test.each([
  ["2027-01-09", "2027-01-10"],
  ["2027-11-06", "2027-11-07"],
  ["2027-11-07", "2027-11-08"],
  ["2027-03-13", "2027-03-14"],
])("an interval is split where %s becomes %s", (firstDate, secondDate) => {
  const endTime = new Date(Date.parse(`${secondDate}T00:00:00`) + 3000);
  expect(addStudyInterval([], endTime, 10)).toEqual([
    { date: firstDate, studySeconds: 7 },
    { date: secondDate, studySeconds: 3 },
  ]);
});

test("an interval that ends exactly at midnight creates no log for the new day", () => {
  expect(addStudyInterval([], new Date("2027-01-10T00:00:00"), 10)).toEqual([
    { date: "2027-01-09", studySeconds: 10 },
  ]);
});

test("every second of an interval is logged exactly once", () => {
  const endTimeArbitrary = fc.date({
    min: new Date("2027-01-01"),
    max: new Date("2028-01-01"),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(endTimeArbitrary, fc.nat(80_000), (endTime, elapsedSeconds) => {
      const dayLogs = addStudyInterval([], endTime, elapsedSeconds);
      expect(dayLogs.reduce((total, dayLog) => total + dayLog.studySeconds, 0)).toBe(
        elapsedSeconds,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
