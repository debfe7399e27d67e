import { expect, test } from "@jest/globals";
import { getRecentDayLogs, getTotalMinutes } from "./study-history";

test("recent logs have 0 s for a day without study", () => {
  expect(getRecentDayLogs([{ date: "2026-12-31", studySeconds: 90 }], "2027-01-01", 2)).toEqual([
    { date: "2026-12-31", studySeconds: 90 },
    { date: "2027-01-01", studySeconds: 0 },
  ]);
});

test.each([
  ["2027-11-06", "2027-11-07", "2027-11-08"],
  ["2027-03-13", "2027-03-14", "2027-03-15"],
])("recent logs list %s, %s and %s once each across a daylight saving change", (...dates) => {
  expect(getRecentDayLogs([], dates[2], 3).map(({ date }) => date)).toEqual(dates);
});

test("the total adds the seconds before rounding down to minutes", () => {
  const dayLogs = ["2027-01-08", "2027-01-09"].map((date) => ({ date, studySeconds: 110 }));
  expect(getTotalMinutes(dayLogs)).toBe(3);
});
