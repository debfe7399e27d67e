import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { addDaysToDateKey, formatDateKey } from "./dates";

function formatUtcDateKey(dayOffset: number) {
  return new Date(Date.UTC(2027, 0, 1 + dayOffset)).toISOString().slice(0, 10);
}

test.each(["00:00:00", "07:00:00", "23:59:59"])("the date key at %s is the local date", (time) => {
  expect(formatDateKey(new Date(`2027-01-10T${time}`))).toBe("2027-01-10");
});

// In America/Havana, 2027-11-07 lasts 25 hours, and 2027-03-14 starts at 01:00.
test.each([
  ["2027-11-07", 1, "2027-11-08"],
  ["2027-11-08", -1, "2027-11-07"],
  ["2027-03-13", 1, "2027-03-14"],
  ["2027-03-14", 1, "2027-03-15"],
  ["2027-03-15", -1, "2027-03-14"],
])("%s plus %i days is %s across a daylight saving change", (dateKey, dayCount, expected) => {
  expect(addDaysToDateKey(dateKey, dayCount)).toBe(expected);
});

test("adding a day reaches a leap day", () => {
  expect(addDaysToDateKey("2028-02-28", 1)).toBe("2028-02-29");
});

test("adding days agrees with UTC calendar arithmetic", () => {
  fc.assert(
    fc.property(fc.nat(3650), fc.integer({ min: -400, max: 400 }), (dayOffset, dayCount) => {
      expect(addDaysToDateKey(formatUtcDateKey(dayOffset), dayCount)).toBe(
        formatUtcDateKey(dayOffset + dayCount),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
