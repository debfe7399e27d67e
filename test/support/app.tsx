import { jest } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { router, type Href } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { createFakeEntitlements } from "@/dev/fake-entitlements";
import { createFakeReminders } from "@/dev/fake-reminders";
import { buildStorageEntries, type InitialState } from "@/dev/storage-entries";
import { ServicesContext } from "@/src/lib/contexts/services-context";
import { loadRecords } from "@/src/lib/data/load-records";
import { emitAppState } from "@/test/fakes/fake-app-state";
import { createFakeBackupFiles } from "@/test/fakes/fake-backup-files";
import { createFakeStorage } from "@/test/fakes/fake-storage";

export function createFakeServices(initialState: InitialState = {}) {
  const storage = createFakeStorage(buildStorageEntries(initialState));
  return {
    storage,
    entitlements: createFakeEntitlements(storage),
    reminders: createFakeReminders(),
    backupFiles: createFakeBackupFiles(),
  };
}

type LaunchOptions = InitialState & { services?: ReturnType<typeof createFakeServices> };

/** Renders the whole app at `url` and waits until the records have loaded. */
export async function launchApp(url = "/", options: LaunchOptions = {}) {
  const services = options.services ?? createFakeServices(options);
  const view = renderRouter("src/app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return {
    services,
    getPathname: () => view.getPathname(),
    /** Returns the records as the next launch would load them. */
    readRecords: async () => (await loadRecords(services.storage)).records,
    /** Terminates the app without letting it save anything more, and launches it again. */
    relaunch: async (nextUrl = "/") => {
      const storedEntries = [...services.storage.values];
      screen.unmount();
      await advanceTime(0);
      services.storage.values.clear();
      storedEntries.forEach(([key, value]) => services.storage.values.set(key, value));
      await launchApp(nextUrl, { services });
    },
  };
}

/** Advances the clock in steps of at most a second, so that React renders between timers. */
export async function advanceTime(durationMs: number) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, 1000);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

export async function setAppState(state: "active" | "inactive" | "background") {
  act(() => emitAppState(state));
  await advanceTime(0);
}

/** Backgrounds the app, sets the clock to `localTime` (ISO 8601, no offset) and foregrounds it. */
export async function foregroundAppAt(localTime: string) {
  await setAppState("background");
  jest.setSystemTime(new Date(localTime));
  await setAppState("active");
}

export async function navigateTo(href: Href) {
  act(() => router.navigate(href));
  await advanceTime(0);
}
