/** A time on the 12-hour clock: `hour` is 1 to 12. */
export type ClockTime = { period: "am" | "pm"; hour: number; minute: number };

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Parses a 24-hour `time` (HH:mm). */
export function parseClockTime(time: string): ClockTime {
  const [hourOfDay, minute] = time.split(":").map(Number);
  const hour = hourOfDay % 12;
  return { period: hourOfDay < 12 ? "am" : "pm", hour: hour === 0 ? 12 : hour, minute };
}

/** Returns the 24-hour form (HH:mm). */
export function serializeClockTime({ period, hour, minute }: ClockTime): string {
  const hourOfDay = (hour % 12) + (period === "pm" ? 12 : 0);
  return `${padTwoDigits(hourOfDay)}:${padTwoDigits(minute)}`;
}

/** Returns the digits to display, such as 8:05. */
export function formatClockDigits({ hour, minute }: ClockTime): string {
  return `${hour}:${padTwoDigits(minute)}`;
}
