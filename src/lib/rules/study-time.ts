import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { startOfDay } from "date-fns/startOfDay";
import type { DayLog } from "@/src/lib/schemas/records";
import { addDaysToDateKey, formatDateKey } from "./dates";

export function getStudySeconds(dayLogs: DayLog[], date: string): number {
  return dayLogs.findLast((dayLog) => dayLog.date === date)?.studySeconds ?? 0;
}

export function isGoalMet(studySeconds: number, goalMinutes: number): boolean {
  return studySeconds >= goalMinutes * 60;
}

function addSecondsToDate(dayLogs: DayLog[], date: string, seconds: number): DayLog[] {
  if (seconds === 0) return dayLogs;
  const studySeconds = getStudySeconds(dayLogs, date) + seconds;
  return [...dayLogs.filter((dayLog) => dayLog.date !== date), { date, studySeconds }];
}

/** Adds the `elapsedSeconds` (less than a day) that ended at `endTime`, split at local midnight. */
export function addStudyInterval(
  dayLogs: DayLog[],
  endTime: Date,
  elapsedSeconds: number,
): DayLog[] {
  const endDate = formatDateKey(endTime);
  const secondsAfterMidnight = Math.min(
    elapsedSeconds,
    differenceInSeconds(endTime, startOfDay(endTime)),
  );
  const withPreviousDate = addSecondsToDate(
    dayLogs,
    addDaysToDateKey(endDate, -1),
    elapsedSeconds - secondsAfterMidnight,
  );
  return addSecondsToDate(withPreviousDate, endDate, secondsAfterMidnight);
}
