import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** Returns the local calendar date of `date` as YYYY-MM-DD. Such keys sort chronologically. */
export function formatDateKey(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

export function addDaysToDateKey(dateKey: string, dayCount: number): string {
  return formatDateKey(addDays(parseISO(dateKey), dayCount));
}
