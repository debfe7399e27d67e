import { z } from "zod";
import { appendErrorLog, appendLog } from "@/src/lib/logger";
import {
  COLLECTION_NAMES,
  EMPTY_RECORDS,
  recordsSchema,
  type CollectionName,
  type Records,
} from "@/src/lib/schemas/records";
import type { KeyValueStorage } from "@/src/lib/services";
import { getCollectionKey, JOURNAL_KEY, parseEnvelope } from "./storage-format";

export type LoadedRecords = {
  records: Records;
  /** True if `records` come from the journal of an unfinished restore or reset. */
  hasJournal: boolean;
  /** Collections whose stored state is unknown, because a read was rejected. */
  unreadableCollections: CollectionName[];
  /** Collections of which `records` hold only the valid part. */
  invalidCollections: CollectionName[];
  /** Stored values that are wholly or partly invalid, by key. */
  invalidValues: Map<string, string>;
};

type Entry<Value> =
  | { status: "absent" | "unreadable" }
  | { status: "valid"; data: Value }
  | { status: "invalid"; data: unknown; key: string; storedValue: string };

async function readEntry<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Entry<Value>> {
  let storedValue: string | null;
  try {
    storedValue = await storage.getItem(key);
  } catch (error) {
    appendErrorLog(error);
    return { status: "unreadable" };
  }
  if (storedValue === null) return { status: "absent" };
  const data = parseEnvelope(storedValue);
  const result = z.compile(schema).safeParse(data);
  if (result.success) return { status: "valid", data: result.data };
  appendLog(`Invalid stored value of ${key}: ${result.error.issues[0].message}`);
  return { status: "invalid", data, key, storedValue };
}

/** Returns the valid part of `entry`: all of it, its valid rows, or the empty collection. */
function getValidData(name: CollectionName, entry: Entry<unknown>): unknown {
  if (entry.status === "valid") return entry.data;
  const schema = recordsSchema.shape[name];
  if (entry.status === "invalid" && schema instanceof z.ZodArray && Array.isArray(entry.data)) {
    return entry.data.flatMap((row) => schema.element.safeParse(row).data ?? []);
  }
  return EMPTY_RECORDS[name];
}

/** Reads the records and writes nothing. Rejects with `NewerSchemaError` for a newer format. */
export async function loadRecords(storage: KeyValueStorage): Promise<LoadedRecords> {
  // One getItem per key: a single unreadable key would reject a whole multiGet.
  const [journal, ...entries] = await Promise.all([
    readEntry(storage, JOURNAL_KEY, recordsSchema),
    ...COLLECTION_NAMES.map((name) =>
      readEntry<unknown>(storage, getCollectionKey(name), recordsSchema.shape[name]),
    ),
  ]);
  const invalidValues = new Map(
    [journal, ...entries]
      .filter((entry) => entry.status === "invalid")
      .map(({ key, storedValue }) => [key, storedValue]),
  );

  function getNamesByStatus(status: Entry<unknown>["status"]): CollectionName[] {
    return COLLECTION_NAMES.filter((_, index) => entries[index].status === status);
  }

  if (journal.status === "valid") {
    return {
      records: journal.data,
      hasJournal: true,
      unreadableCollections: [],
      invalidCollections: [],
      invalidValues,
    };
  }
  return {
    records: Object.fromEntries(
      COLLECTION_NAMES.map((name, index) => [name, getValidData(name, entries[index])]),
    ) as Records,
    hasJournal: false,
    // An unreadable journal may supersede every collection.
    unreadableCollections:
      journal.status === "unreadable" ? COLLECTION_NAMES : getNamesByStatus("unreadable"),
    invalidCollections: getNamesByStatus("invalid"),
    invalidValues,
  };
}
