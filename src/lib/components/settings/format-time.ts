import type { TFunction } from "i18next";
import { formatClockDigits, parseClockTime } from "@/src/lib/rules/clock-time";

/** Returns a 24-hour `time` (HH:mm) as the interface shows it, with the period first. */
export function formatTime(t: TFunction, time: string): string {
  const clockTime = parseClockTime(time);
  return t("reminders.time.value", {
    period: t(`reminders.time.${clockTime.period}`),
    clock: formatClockDigits(clockTime),
  });
}
