import { beforeEach, expect, jest, test } from "@jest/globals";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { notificationReminders } from "./notification-reminders";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === "android";
const CHANNEL_CALLS = isAndroid ? ["setNotificationChannelAsync"] : [];
const REMINDER = { date: new Date("2027-01-09T20:00"), title: "제목", body: "내용" };

/** Returns the names of the mocked functions that were called, in order of first call. */
function getCalledNames() {
  return Object.entries(Notifications)
    .filter(([, value]) => jest.isMockFunction(value) && value.mock.calls.length > 0)
    .sort(
      ([, first], [, second]) =>
        first.mock.invocationCallOrder[0] - second.mock.invocationCallOrder[0],
    )
    .map(([name]) => name);
}

const namesCalledAtImport = getCalledNames();

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted" });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: "granted" });
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
});

test("importing the adapter calls nothing", () => {
  expect(namesCalledAtImport).toEqual([]);
});

test.each([
  [{ status: "granted", granted: true }, "granted"],
  [{ status: "undetermined", granted: false }, "denied"],
  [{ status: "denied", granted: true }, "denied"],
])("the response %j is read as %s", async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notificationReminders.getPermission()).toBe(expectedPermission);
});

test("a blocked channel counts as denied on Android only", async () => {
  const importance = Notifications.AndroidImportance.NONE;
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });
  expect(await notificationReminders.requestPermission()).toBe(isAndroid ? "denied" : "granted");
});

test("the Android channel is created before the permission prompt", async () => {
  await notificationReminders.requestPermission();
  const expectedNames = [...CHANNEL_CALLS, "requestPermissionsAsync"];
  expect(getCalledNames().slice(0, expectedNames.length)).toEqual(expectedNames);
});

test("the old schedule is cancelled before the new one is set up", async () => {
  await notificationReminders.replaceSchedule([REMINDER]);
  expect(getCalledNames()).toEqual([
    "cancelAllScheduledNotificationsAsync",
    "setNotificationHandler",
    ...CHANNEL_CALLS,
    "scheduleNotificationAsync",
  ]);
});

test("each reminder is a one-shot notification with its own identifier", async () => {
  const reminders = [REMINDER, { ...REMINDER, date: new Date("2027-01-10T20:00") }];
  await notificationReminders.replaceSchedule(reminders);
  expect(Notifications.scheduleNotificationAsync.mock.calls.flat()).toEqual(
    reminders.map(({ date, title, body }, index) => ({
      identifier: `reminder-${index}`,
      content: { title, body, sound: true },
      trigger: { type: "date", date, channelId: "reminders" },
    })),
  );
});

test("an empty schedule only cancels", async () => {
  await notificationReminders.replaceSchedule([]);
  expect(getCalledNames()).toEqual(["cancelAllScheduledNotificationsAsync"]);
});

test("openSystemSettings opens the app's page in the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await notificationReminders.openSystemSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
