import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import AppRoot from "@/src/app-root";
import type { Services } from "@/src/lib/services";
import { browserBackupFiles } from "./browser-backup-files";
import { createFakeEntitlements } from "./fake-entitlements";
import { createFakeReminders } from "./fake-reminders";

const services: Services = {
  storage: AsyncStorage,
  entitlements: createFakeEntitlements(AsyncStorage),
  reminders: createFakeReminders(),
  backupFiles: browserBackupFiles,
};

function DevApp(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(DevApp);
