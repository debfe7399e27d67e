import { parseISO } from "date-fns/parseISO";
import { addDaysToDateKey, formatDateKey } from "./dates";

/** iOS holds at most 64 pending notifications. */
const REMINDER_DAY_COUNT = 60;

/** iOS rejects a date that has passed by the time it is scheduled. */
const MIN_LEAD_TIME_MS = 5000;

/** Returns the future instants of `reminderTime` (local HH:mm), one for each day from `now`. */
export function getReminderDates(now: Date, reminderTime: string, isTodayGoalMet: boolean): Date[] {
  const today = formatDateKey(now);
  return Array.from({ length: REMINDER_DAY_COUNT }, (_, index) => addDaysToDateKey(today, index))
    .filter((dateKey) => dateKey !== today || !isTodayGoalMet)
    .map((dateKey) => parseISO(`${dateKey}T${reminderTime}`))
    .filter((date) => date.getTime() - now.getTime() >= MIN_LEAD_TIME_MS);
}
