import { jest } from "@jest/globals";
import { loadRecords } from "@/src/lib/data/load-records";
import { startPersistence } from "@/src/lib/data/persistence";
import { createRecordsStore } from "@/src/lib/data/records-store";
import { createFakeStorage, type FakeStorage } from "@/test/fakes/fake-storage";
import storedValues from "@/test/fixtures/version-1/storage.json";

/** Returns storage that holds FIXTURE_RECORDS, with `overrides` in place of its values. */
export function createFixtureStorage(overrides: Record<string, string> = {}) {
  return createFakeStorage(Object.entries({ ...storedValues, ...overrides }));
}

export async function waitForWrites() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Loads and persists the records as a launch does, without rendering. Needs fake timers. */
export async function launchPersistence(storage: FakeStorage) {
  const loaded = await loadRecords(storage);
  const store = createRecordsStore(loaded.records);
  const persistence = startPersistence(storage, store, loaded);
  await waitForWrites();
  return { store, ...persistence };
}

/** Returns the records that a new process would load from the values of `storage`. */
export async function loadAfterRelaunch(storage: FakeStorage) {
  return (await loadRecords(createFakeStorage(storage.values))).records;
}
