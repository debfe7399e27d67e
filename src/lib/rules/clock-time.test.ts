import { expect, test } from "@jest/globals";
import { parseClockTime, serializeClockTime } from "./clock-time";

const CASES = [
  ["00:05", { period: "am", hour: 12, minute: 5 }],
  ["07:30", { period: "am", hour: 7, minute: 30 }],
  ["12:00", { period: "pm", hour: 12, minute: 0 }],
  ["23:59", { period: "pm", hour: 11, minute: 59 }],
];

test.each(CASES)("%s parses as %j", (time, clockTime) => {
  expect(parseClockTime(time)).toEqual(clockTime);
});

test.each(CASES)("%s is the 24-hour form of %j", (time, clockTime) => {
  expect(serializeClockTime(clockTime)).toBe(time);
});
