import { i18n } from "@/src/lib/i18n";
import { formatClockDigits, parseClockTime } from "@/src/lib/rules/clock-time";

/** Returns a 24-hour `time` (HH:mm) as the interface shows it, with the period first. */
export function formatTime(time: string): string {
  const clockTime = parseClockTime(time);
  return i18n.t("reminders.time.value", {
    period: i18n.t(`reminders.time.${clockTime.period}`),
    clock: formatClockDigits(clockTime),
  });
}
