import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent, requireNativeModule } from "expo";
import type { ReactNode } from "react";
import type { StoreBilling } from "@/modules/store-billing/store-billing";
import AppRoot from "@/src/app-root";
import { deviceBackupFiles } from "@/src/lib/adapters/device-backup-files";
import { notificationReminders } from "@/src/lib/adapters/notification-reminders";
import { createStoreEntitlements } from "@/src/lib/adapters/store-entitlements";
import type { Services } from "@/src/lib/services";
import { logUnhandledRejections } from "@/src/lib/unhandled-rejections";

const storeBilling = requireNativeModule<StoreBilling>("StoreBilling");

const services: Services = {
  storage: AsyncStorage,
  entitlements: createStoreEntitlements(storeBilling, AsyncStorage),
  reminders: notificationReminders,
  backupFiles: deviceBackupFiles,
};

function App(): ReactNode {
  return <AppRoot services={services} />;
}

logUnhandledRejections();
registerRootComponent(App);
