import { createStore, type StoreApi } from "zustand/vanilla";
import { appendErrorLog } from "@/src/lib/logger";
import { COLLECTION_NAMES, type CollectionName, type Records } from "@/src/lib/schemas/records";
import type { KeyValueStorage } from "@/src/lib/services";
import type { LoadedRecords } from "./load-records";
import type { RecordsStore } from "./records-store";
import {
  getCollectionKey,
  getInvalidCopyKey,
  JOURNAL_KEY,
  serializeEnvelope,
} from "./storage-format";
import { createTaskQueue } from "./task-queue";

export const WRITE_RETRY_DELAY_MS = 5000;

export type StorageStatus = { hasLoadFailure: boolean; hasWriteFailure: boolean };

export type Persistence = {
  statusStore: StoreApi<StorageStatus>;
  /** Writes all unsaved changes. A failure sets `hasWriteFailure` and schedules a retry. */
  flushChanges: () => Promise<void>;
  /** Replaces all eight collections atomically. If it rejects, the records are unchanged. */
  replaceRecords: (records: Records) => Promise<void>;
};

/** Saves every change of `store`, one write at a time. */
export function startPersistence(
  storage: KeyValueStorage,
  store: RecordsStore,
  loaded: LoadedRecords,
): Persistence {
  const enqueueTask = createTaskQueue();
  const unreadableKeys = new Set(loaded.unreadableKeys);
  const uncopiedValues = new Map(loaded.invalidValues);
  const statusStore = createStore<StorageStatus>(() => ({
    hasLoadFailure: unreadableKeys.size > 0 || uncopiedValues.size > 0,
    hasWriteFailure: false,
  }));
  /** What the journal holds; `null` if there is no journal. */
  let journalRecords = loaded.hasJournal ? loaded.records : null;
  /** What each collection's key holds, compared by reference. */
  const savedCollections = new Map<CollectionName, unknown>(
    loaded.hasJournal ? [] : COLLECTION_NAMES.map((name) => [name, loaded.records[name]]),
  );
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeKey(key: string, data: unknown): Promise<void> {
    const invalidValue = uncopiedValues.get(key);
    if (invalidValue !== undefined) {
      await storage.setItem(getInvalidCopyKey(key, new Date()), invalidValue);
      uncopiedValues.delete(key);
    }
    await storage.setItem(key, serializeEnvelope(data));
  }

  async function writeJournal(records: Records): Promise<void> {
    await writeKey(JOURNAL_KEY, records);
    journalRecords = records;
  }

  async function writeChanges(): Promise<void> {
    const records = store.getState();
    // The next launch prefers the journal to the keys, so it must not be older than they are.
    if (journalRecords !== null && journalRecords !== records) await writeJournal(records);
    for (const name of COLLECTION_NAMES) {
      const key = getCollectionKey(name);
      if (savedCollections.get(name) === records[name] || unreadableKeys.has(key)) continue;
      await writeKey(key, records[name]);
      savedCollections.set(name, records[name]);
    }
    if (journalRecords !== null) {
      await storage.removeItem(JOURNAL_KEY);
      journalRecords = null;
    }
  }

  async function flushChanges(): Promise<void> {
    try {
      await enqueueTask(writeChanges);
      statusStore.setState({ hasWriteFailure: false });
    } catch (error) {
      appendErrorLog(error);
      statusStore.setState({ hasWriteFailure: true });
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => void flushChanges(), WRITE_RETRY_DELAY_MS);
    }
  }

  async function replaceRecords(records: Records): Promise<void> {
    await enqueueTask(async () => {
      await writeJournal(records);
      savedCollections.clear();
      // The learner has confirmed replacing everything, including what could not be read.
      unreadableKeys.clear();
      statusStore.setState({ hasLoadFailure: false });
      store.setState(records, true);
    });
    await flushChanges();
  }

  store.subscribe(() => void flushChanges());
  if (loaded.hasJournal) void flushChanges();
  return { statusStore, flushChanges, replaceRecords };
}
