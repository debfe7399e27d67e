import { z } from "zod";
import { SCHEMA_VERSION, type CollectionName } from "@/src/lib/schemas/records";

/** Holds all eight collections while a restore or a reset is being written. */
export const JOURNAL_KEY = "records.journal";

const envelopeSchema = z.object({ schemaVersion: z.int().positive(), data: z.unknown() });

export type Envelope = z.infer<typeof envelopeSchema>;

export function getCollectionKey(name: CollectionName): string {
  return `records.${name}`;
}

/** Returns the key that preserves an invalid value of `key`, found at `now`. */
export function getInvalidCopyKey(key: string, now: Date): string {
  return `${key}.invalid.${now.getTime()}`;
}

export function serializeEnvelope(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Returns `null` if `storedValue` is not the JSON of an envelope. */
export function parseEnvelope(storedValue: string): Envelope | null {
  try {
    return envelopeSchema.parse(JSON.parse(storedValue));
  } catch {
    return null;
  }
}
