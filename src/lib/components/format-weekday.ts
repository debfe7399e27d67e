import { parseISO } from "date-fns/parseISO";
import { i18n } from "@/src/lib/i18n";

let weekdays: string[] | undefined;

/** Returns the one-syllable Korean weekday of `dateKey` (YYYY-MM-DD). */
export function formatWeekday(dateKey: string): string {
  weekdays ??= i18n.t("stats.weekdays", { returnObjects: true });
  return weekdays[parseISO(dateKey).getDay()];
}
