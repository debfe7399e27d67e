import type { DayLog } from "@/src/lib/schemas/records";
import { addDaysToDateKey } from "./dates";
import { getStudySeconds } from "./study-time";

/** Returns one log for each of the `dayCount` days that end on `today`, oldest first. */
export function getRecentDayLogs(dayLogs: DayLog[], today: string, dayCount: number): DayLog[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDaysToDateKey(today, index + 1 - dayCount);
    return { date, studySeconds: getStudySeconds(dayLogs, date) };
  });
}

/** Rounds down, so that the displayed minutes reach the goal only when it is met. */
export function getWholeMinutes(studySeconds: number): number {
  return Math.floor(studySeconds / 60);
}

export function getTotalSeconds(dayLogs: DayLog[]): number {
  return dayLogs.reduce((total, dayLog) => total + dayLog.studySeconds, 0);
}

export function getTotalMinutes(dayLogs: DayLog[]): number {
  return getWholeMinutes(getTotalSeconds(dayLogs));
}
