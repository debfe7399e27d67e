import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationBehavior,
} from "expo-notifications";
import { Linking, Platform } from "react-native";
import { i18n } from "@/src/lib/i18n";
import type { Reminder, ReminderPermission, ReminderScheduler } from "@/src/lib/services";

const CHANNEL_ID = "reminders";

const FOREGROUND_BEHAVIOR: NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // A sound would play over the lesson.
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("reminders.title"),
    importance: AndroidImportance.DEFAULT,
  });
}

/** Android lets the learner block the channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

/** Takes `status`, because the response's `granted` ignores the app-level switch on Android 13+. */
async function resolvePermission(status: PermissionStatus): Promise<ReminderPermission> {
  return status === PermissionStatus.GRANTED && !(await isChannelBlocked()) ? "granted" : "denied";
}

function scheduleReminder({ date, title, body }: Reminder, index: number): Promise<string> {
  return scheduleNotificationAsync({
    // A repeated identifier replaces the pending request, so overlapping calls add no duplicate.
    identifier: `reminder-${index}`,
    content: { title, body, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

export const notificationReminders: ReminderScheduler = {
  async getPermission() {
    const { status } = await getPermissionsAsync();
    return resolvePermission(status);
  },

  async requestPermission() {
    // Android 13+ shows the prompt only once a channel exists.
    await createChannel();
    const { status } = await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return resolvePermission(status);
  },

  async replaceSchedule(reminders) {
    await cancelAllScheduledNotificationsAsync();
    if (reminders.length === 0) return;
    setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
    await createChannel();
    await Promise.all(reminders.map(scheduleReminder));
  },

  openSystemSettings: () => Linking.openSettings(),
};
