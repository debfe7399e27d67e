import type { Reminder, ReminderPermission, ReminderScheduler } from "@/src/lib/services";

type FakeReminders = ReminderScheduler & {
  permission: ReminderPermission;
  schedule: Reminder[];
};

/** Returns a scheduler that keeps its schedule in memory and shows no notification. */
export function createFakeReminders(permission: ReminderPermission = "granted"): FakeReminders {
  const fake: FakeReminders = {
    permission,
    schedule: [],
    getPermission: () => Promise.resolve(fake.permission),
    requestPermission: () => Promise.resolve(fake.permission),
    replaceSchedule: (reminders) => {
      fake.schedule = reminders;
      return Promise.resolve();
    },
    openSystemSettings: () => Promise.resolve(),
  };
  return fake;
}
