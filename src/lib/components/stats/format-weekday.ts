import { parseISO } from "date-fns/parseISO";
import { i18n } from "@/src/lib/i18n";

/** Returns the one-syllable Korean weekday of `dateKey` (YYYY-MM-DD). */
export function formatWeekday(dateKey: string): string {
  return i18n.t(`stats.weekdays.${parseISO(dateKey).getDay()}`);
}
