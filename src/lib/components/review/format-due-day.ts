import { i18n } from "@/src/lib/i18n";

/** Returns the text for a card that is due `dayCount` (at least 1) days from today. */
export function formatDueDay(dayCount: number): string {
  return dayCount === 1 ? i18n.t("review.dueTomorrow") : i18n.t("review.dueInDays", { dayCount });
}
