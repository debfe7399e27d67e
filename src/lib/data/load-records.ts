import { z } from "zod";
import { appendErrorLog } from "@/src/lib/logger";
import {
  COLLECTION_NAMES,
  EMPTY_RECORDS,
  recordsSchema,
  SCHEMA_VERSION,
  type CollectionName,
  type Records,
} from "@/src/lib/schemas/records";
import type { KeyValueStorage } from "@/src/lib/services";
import { getCollectionKey, JOURNAL_KEY, parseEnvelope } from "./storage-format";

export type LoadedRecords = {
  records: Records;
  /** True if `records` come from the journal of an unfinished restore or reset. */
  hasJournal: boolean;
  /** Keys whose read was rejected. */
  unreadableKeys: string[];
  /** Stored values that are wholly or partly invalid, by key. */
  invalidValues: Map<string, string>;
};

export class NewerSchemaError extends Error {}

/** Returns the valid part of `data`: its valid rows, or the empty collection. */
function salvageCollection(name: CollectionName, data: unknown): unknown {
  const schema = recordsSchema.shape[name];
  if (!(schema instanceof z.ZodArray) || !Array.isArray(data)) return EMPTY_RECORDS[name];
  return data
    .map((row) => schema.element.safeParse(row))
    .filter((result) => result.success)
    .map((result) => result.data);
}

/** Reads the records and writes nothing. Rejects with `NewerSchemaError` for a newer format. */
export async function loadRecords(storage: KeyValueStorage): Promise<LoadedRecords> {
  const unreadableKeys: string[] = [];
  const invalidValues = new Map<string, string>();

  /** Resolves to `null` if `key` is absent or unreadable. */
  async function readKey<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<{ isValid: true; data: Value } | { isValid: false; data: unknown } | null> {
    // One getItem per key: a single unreadable key would reject a whole multiGet.
    const storedValue = await storage.getItem(key).catch((error: unknown) => {
      appendErrorLog(error);
      unreadableKeys.push(key);
      return null;
    });
    if (storedValue === null) return null;
    const envelope = parseEnvelope(storedValue);
    if (envelope !== null && envelope.schemaVersion > SCHEMA_VERSION) {
      throw new NewerSchemaError(`${key} has schemaVersion ${envelope.schemaVersion}`);
    }
    const result = schema.safeParse(envelope?.data);
    if (result.success) return { isValid: true, data: result.data };
    invalidValues.set(key, storedValue);
    return { isValid: false, data: envelope?.data };
  }

  async function readCollection(name: CollectionName): Promise<[CollectionName, unknown]> {
    const entry = await readKey<unknown>(getCollectionKey(name), recordsSchema.shape[name]);
    if (entry === null) return [name, EMPTY_RECORDS[name]];
    return [name, entry.isValid ? entry.data : salvageCollection(name, entry.data)];
  }

  const journal = await readKey(JOURNAL_KEY, recordsSchema);
  if (journal?.isValid === true) {
    return { records: journal.data, hasJournal: true, unreadableKeys, invalidValues };
  }
  const entries = await Promise.all(COLLECTION_NAMES.map(readCollection));
  const records = Object.fromEntries(entries) as Records;
  return { records, hasJournal: false, unreadableKeys, invalidValues };
}
