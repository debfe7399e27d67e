import type { RecordsStore } from "@/src/lib/data/records-store";
import { isGoalMetOnDate } from "@/src/lib/data/selectors";
import { formatDateKey } from "@/src/lib/rules/dates";
import { getReminderDates } from "@/src/lib/rules/reminder-dates";
import type { Reminder, ReminderScheduler } from "@/src/lib/services";
import { updateSettings } from "./settings";

/** Makes the scheduled reminders match the records. It never prompts for permission. */
export async function reconcileReminders(
  store: RecordsStore,
  scheduler: ReminderScheduler,
  content: Omit<Reminder, "date">,
  onPermissionMissing: () => void,
): Promise<void> {
  if (store.getState().settings.reminderOn && (await scheduler.getPermission()) === "denied") {
    updateSettings(store, { reminderOn: false });
    onPermissionMissing();
  }
  const records = store.getState();
  const { reminderOn, reminderTime } = records.settings;
  const now = new Date();
  const dates = reminderOn
    ? getReminderDates(now, reminderTime, isGoalMetOnDate(records, formatDateKey(now)))
    : [];
  await scheduler.replaceSchedule(dates.map((date) => ({ date, ...content })));
}
