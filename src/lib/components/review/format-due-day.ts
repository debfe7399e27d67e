import type { TFunction } from "i18next";

/** Returns the text for a card that is due `dayCount` (at least 1) days from today. */
export function formatDueDay(t: TFunction, dayCount: number): string {
  return dayCount === 1 ? t("review.dueTomorrow") : t("review.dueInDays", { dayCount });
}
