import { createStore, type StoreApi } from "zustand/vanilla";
import { appendErrorLog } from "@/src/lib/logger";
import type { Records } from "@/src/lib/schemas/records";
import type { KeyValueStorage } from "@/src/lib/services";
import type { LoadedRecords } from "./load-records";
import type { RecordsStore } from "./records-store";
import { createRecordsWriter } from "./records-writer";
import { createTaskQueue } from "./task-queue";

export const WRITE_RETRY_DELAY_MS = 5000;

export type StorageStatus = Pick<LoadedRecords, "unreadableCollections" | "invalidCollections"> & {
  hasWriteFailure: boolean;
  /** Incremented by each restore or reset, directly after the records store has changed. */
  replacementCount: number;
};

export type Persistence = {
  statusStore: StoreApi<StorageStatus>;
  /** Writes all unsaved changes. A failure sets `hasWriteFailure` and schedules a retry. */
  flushChanges: () => Promise<void>;
  /** Replaces all eight collections atomically. If it rejects, the records are unchanged. */
  replaceRecords: (records: Records) => Promise<void>;
  /** Ends the retries, which would overwrite what a store created later has saved. */
  stopRetries: () => void;
};

/** Saves every change of `store`, one write at a time. */
export function startPersistence(
  storage: KeyValueStorage,
  store: RecordsStore,
  loaded: LoadedRecords,
): Persistence {
  const enqueueTask = createTaskQueue();
  const writer = createRecordsWriter(storage, loaded);
  const statusStore = createStore<StorageStatus>(() => ({
    unreadableCollections: loaded.unreadableCollections,
    invalidCollections: loaded.invalidCollections,
    hasWriteFailure: false,
    replacementCount: 0,
  }));
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRetryEnabled = true;

  async function flushChanges(): Promise<void> {
    try {
      await enqueueTask(() => writer.writeChanges(store.getState()));
      statusStore.setState({ hasWriteFailure: false });
    } catch (error) {
      // Logging every retry would push all other entries out of the log.
      if (!statusStore.getState().hasWriteFailure) appendErrorLog(error);
      statusStore.setState({ hasWriteFailure: true });
      clearTimeout(retryTimer);
      if (isRetryEnabled) retryTimer = setTimeout(() => void flushChanges(), WRITE_RETRY_DELAY_MS);
    }
  }

  async function replaceRecords(records: Records): Promise<void> {
    try {
      await enqueueTask(async () => {
        await writer.commitReplacement(records);
        store.setState(records, true);
        statusStore.setState(({ replacementCount }) => ({
          unreadableCollections: [],
          invalidCollections: [],
          replacementCount: replacementCount + 1,
        }));
      });
    } finally {
      // Writes the eight keys, or removes what a rejected commit left of the journal.
      await flushChanges();
    }
  }

  function stopRetries(): void {
    isRetryEnabled = false;
    clearTimeout(retryTimer);
  }

  store.subscribe(() => void flushChanges());
  // Replays a journal and replaces invalid values. It writes nothing after a clean load.
  void flushChanges();
  return { statusStore, flushChanges, replaceRecords, stopRetries };
}
