import type { Reminder, ReminderPermission, ReminderScheduler } from "@/src/lib/services";

export type FakeReminders = ReminderScheduler & {
  permission: ReminderPermission;
  schedule: Reminder[];
};

/** The browser preview denies the permission if its URL has `?notifications=denied`. */
function getInitialPermission(): ReminderPermission {
  const parameters = new URLSearchParams(globalThis.location?.search);
  return parameters.get("notifications") === "denied" ? "denied" : "granted";
}

/** Returns a scheduler that keeps its schedule in memory and shows no notification. */
export function createFakeReminders(permission = getInitialPermission()): FakeReminders {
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
