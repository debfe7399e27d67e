import { isWithinStorageLimit, MAX_STORED_VALUE_BYTES } from "@/src/lib/rules/storage-limit";
import { COLLECTION_NAMES, type CollectionName, type Records } from "@/src/lib/schemas/records";
import type { KeyValueStorage } from "@/src/lib/services";
import type { LoadedRecords } from "./load-records";
import {
  getCollectionKey,
  getInvalidCopyKey,
  JOURNAL_KEY,
  serializeEnvelope,
} from "./storage-format";

/** Calls must not overlap. After a rejection, the next `writeChanges` finishes the work. */
type RecordsWriter = {
  /** Writes the collections of `records` that differ from storage, and leaves no journal. */
  writeChanges: (records: Records) => Promise<void>;
  /** Makes `records` the state of the next launch in one write. `writeChanges` updates the keys. */
  commitReplacement: (records: Records) => Promise<void>;
};

export function createRecordsWriter(
  storage: KeyValueStorage,
  loaded: LoadedRecords,
): RecordsWriter {
  const readOnlyCollections = new Set(loaded.unreadableCollections);
  const uncopiedValues = new Map(loaded.invalidValues);
  /** What each collection's key is known to hold, compared by reference. */
  const savedCollections = new Map<CollectionName, unknown>(
    COLLECTION_NAMES.filter(
      (name) => !loaded.hasJournal && !loaded.invalidCollections.includes(name),
    ).map((name) => [name, loaded.records[name]]),
  );
  /** What the journal holds. It is "unknown" if it is invalid or its last write was rejected. */
  let journal: Records | "absent" | "unknown" = loaded.hasJournal ? loaded.records : "absent";
  if (uncopiedValues.has(JOURNAL_KEY)) journal = "unknown";
  /** True while the keys may hold a mixture of replaced and new collections. */
  let isReplacing = loaded.hasJournal;

  async function copyInvalidValue(key: string): Promise<void> {
    const invalidValue = uncopiedValues.get(key);
    if (invalidValue === undefined) return;
    await storage.setItem(getInvalidCopyKey(key, new Date()), invalidValue);
    uncopiedValues.delete(key);
  }

  async function writeKey(key: string, data: unknown): Promise<void> {
    const value = serializeEnvelope(data);
    if (!isWithinStorageLimit(value)) {
      throw new Error(`The value of ${key} exceeds ${MAX_STORED_VALUE_BYTES} bytes`);
    }
    await copyInvalidValue(key);
    await storage.setItem(key, value);
  }

  async function writeJournal(records: Records): Promise<void> {
    if (journal === records) return;
    // A rejected write may have taken effect: iOS writes the value's file, then its manifest.
    journal = "unknown";
    await writeKey(JOURNAL_KEY, records);
    journal = records;
  }

  async function removeJournal(): Promise<void> {
    if (journal === "absent") return;
    journal = "unknown";
    await copyInvalidValue(JOURNAL_KEY);
    await storage.removeItem(JOURNAL_KEY);
    journal = "absent";
  }

  async function writeCollection(name: CollectionName, data: unknown): Promise<void> {
    if (savedCollections.get(name) === data || readOnlyCollections.has(name)) return;
    savedCollections.delete(name);
    await writeKey(getCollectionKey(name), data);
    savedCollections.set(name, data);
  }

  /** Tries every collection before it rejects, so that one failing key does not block the others. */
  async function writeCollections(records: Records): Promise<void> {
    const errors: unknown[] = [];
    for (const name of COLLECTION_NAMES) {
      await writeCollection(name, records[name]).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  async function writeChanges(records: Records): Promise<void> {
    // The next launch prefers a journal to the keys, so it must never be older than they are.
    if (isReplacing) await writeJournal(records);
    else await removeJournal();
    await writeCollections(records);
    await removeJournal();
    isReplacing = false;
  }

  async function commitReplacement(records: Records): Promise<void> {
    await writeJournal(records);
    isReplacing = true;
    savedCollections.clear();
    // The learner has confirmed replacing everything, including what could not be read.
    readOnlyCollections.clear();
  }

  return { writeChanges, commitReplacement };
}
