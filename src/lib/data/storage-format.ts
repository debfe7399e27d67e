import { z } from "zod";
import { parseJson } from "@/src/lib/rules/json";
import { newerVersionSchema, SCHEMA_VERSION, type CollectionName } from "@/src/lib/schemas/records";

/** Holds all eight collections while a restore or a reset is being written. */
export const JOURNAL_KEY = "records.journal";

const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), data: z.unknown() });

export class NewerSchemaError extends Error {}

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

/**
 * Returns the unvalidated data of `storedValue`, or `undefined` if it is not an envelope.
 * Throws `NewerSchemaError` if a later release wrote it.
 */
export function parseEnvelope(storedValue: string): unknown {
  const json = parseJson(storedValue);
  const data = envelopeSchema.safeParse(json).data?.data;
  if ([json, data].some((value) => z.validate(newerVersionSchema, value))) {
    throw new NewerSchemaError(`Stored schemaVersion exceeds ${SCHEMA_VERSION}`);
  }
  return data;
}
