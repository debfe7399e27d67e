import { describe, expect, test } from "@jest/globals";
import { millisecondsInDay } from "date-fns/constants";
import { formatDateKey } from "./dates";
import { getReminderDates } from "./reminder-dates";

const MONDAY_MORNING = new Date("2027-01-11T09:00");

test("the first reminder is today's while the goal is unmet", () => {
  expect(getReminderDates(MONDAY_MORNING, "20:00", false)[0]).toEqual(new Date("2027-01-11T20:00"));
});

test("meeting the goal removes today's reminder and no other", () => {
  const [, ...laterDates] = getReminderDates(MONDAY_MORNING, "20:00", false);
  expect(getReminderDates(MONDAY_MORNING, "20:00", true)).toEqual(laterDates);
});

test.each([false, true])("a time that has passed starts tomorrow (goal met: %s)", (isGoalMet) => {
  const [firstDate] = getReminderDates(MONDAY_MORNING, "08:00", isGoalMet);
  expect(firstDate).toEqual(new Date("2027-01-12T08:00"));
});

test("a reminder that could pass while it is being scheduled is left out", () => {
  const [firstDate] = getReminderDates(new Date("2027-01-11T19:59:58"), "20:00", false);
  expect(firstDate).toEqual(new Date("2027-01-12T20:00"));
});

// The schedules that start on the first of each month cover every changeover of the year.
describe.each(["00:30", "01:30", "02:30", "20:00"])("a year of reminders at %s", (time) => {
  const schedules = Array.from({ length: 12 }, (_, monthIndex) =>
    getReminderDates(new Date(2027, monthIndex, 1), time, false),
  );

  test("each of 60 consecutive local dates has exactly one", () => {
    const expectedKeys = schedules.map((_, monthIndex) =>
      Array.from({ length: 60 }, (_, dayIndex) =>
        new Date(Date.UTC(2027, monthIndex, dayIndex + 1)).toISOString().slice(0, 10),
      ),
    );
    expect(schedules.map((dates) => dates.map(formatDateKey))).toEqual(expectedKeys);
  });

  test("each is at that local time, or later by the minutes that a changeover skipped", () => {
    const [hour, minute] = time.split(":").map(Number);
    for (const date of schedules.flat()) {
      const previousDay = new Date(date.getTime() - millisecondsInDay);
      const skippedMinutes = previousDay.getTimezoneOffset() - date.getTimezoneOffset();
      const isExistingTime = new Date(`${formatDateKey(date)}T${time}`).getHours() === hour;
      const delayMinutes = (date.getHours() - hour) * 60 + date.getMinutes() - minute;
      expect(delayMinutes).toBe(isExistingTime ? 0 : skippedMinutes);
    }
  });
});
