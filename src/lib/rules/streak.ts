import { millisecondsInDay } from "date-fns/constants";
import type { DayLog } from "@/src/lib/schemas/records";

export const MIN_STREAK_SECONDS = 60;

/** A date-only string parses as UTC midnight, so consecutive dates differ by 1 in every zone. */
function getDayNumber(dateKey: string): number {
  return Date.parse(dateKey) / millisecondsInDay;
}

function getCountedDayNumbers(dayLogs: DayLog[]): Set<number> {
  const countedLogs = dayLogs.filter((dayLog) => dayLog.studySeconds >= MIN_STREAK_SECONDS);
  return new Set(countedLogs.map((dayLog) => getDayNumber(dayLog.date)));
}

function countRunEndingAt(dayNumbers: Set<number>, lastDayNumber: number): number {
  let dayCount = 0;
  while (dayNumbers.has(lastDayNumber - dayCount)) dayCount += 1;
  return dayCount;
}

/** Returns the run of counted days ending on `today`, or on the day before if `today` is not counted. */
export function getCurrentStreak(dayLogs: DayLog[], today: string): number {
  const dayNumbers = getCountedDayNumbers(dayLogs);
  const todayNumber = getDayNumber(today);
  return countRunEndingAt(dayNumbers, dayNumbers.has(todayNumber) ? todayNumber : todayNumber - 1);
}

export function getLongestStreak(dayLogs: DayLog[]): number {
  const dayNumbers = getCountedDayNumbers(dayLogs);
  return [...dayNumbers]
    .filter((dayNumber) => !dayNumbers.has(dayNumber + 1))
    .reduce((longest, dayNumber) => Math.max(longest, countRunEndingAt(dayNumbers, dayNumber)), 0);
}
