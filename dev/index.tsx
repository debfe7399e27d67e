import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import AppRoot from "@/src/app-root";
import { deviceBackupFiles } from "@/src/lib/adapters/device-backup-files";
import type * as NotificationAdapter from "@/src/lib/adapters/notification-reminders";
import type { ReminderPermission, ReminderScheduler, Services } from "@/src/lib/services";
import { browserBackupFiles } from "./browser-backup-files";
import { installBrowserShims } from "./browser-shims";
import {
  createFakeEntitlements,
  fakeStoreModeSchema,
  type FakeStoreMode,
} from "./fake-entitlements";
import { createFakeReminders } from "./fake-reminders";

const isBrowser = Platform.OS === "web";

/** Returns the mode that the preview's `?store=` parameter or EXPO_PUBLIC_FAKE_STORE names. */
function getFakeStoreMode(): FakeStoreMode {
  const urlMode = isBrowser ? new URLSearchParams(window.location.search).get("store") : null;
  return fakeStoreModeSchema.parse(urlMode ?? process.env.EXPO_PUBLIC_FAKE_STORE ?? "normal");
}

/** The browser preview denies the permission if its URL has `?notifications=denied`. */
function getInitialPermission(): ReminderPermission {
  const parameters = new URLSearchParams(window.location.search);
  return parameters.get("notifications") === "denied" ? "denied" : "granted";
}

/** Loads the adapter on demand, because expo-notifications warns when a browser imports it. */
function loadNotificationReminders(): ReminderScheduler {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const adapter: unknown = require("@/src/lib/adapters/notification-reminders");
  return (adapter as typeof NotificationAdapter).notificationReminders;
}

const services: Services = {
  storage: AsyncStorage,
  entitlements: createFakeEntitlements(AsyncStorage, getFakeStoreMode()),
  reminders: isBrowser ? createFakeReminders(getInitialPermission()) : loadNotificationReminders(),
  backupFiles: isBrowser ? browserBackupFiles : deviceBackupFiles,
};

function DevApp(): ReactNode {
  return <AppRoot services={services} />;
}

if (isBrowser) installBrowserShims();
registerRootComponent(DevApp);
