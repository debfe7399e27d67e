import { lightFormat } from "date-fns/lightFormat";
import { z } from "zod";
import { backupSchema, type Backup } from "@/src/lib/schemas/backup";
import {
  COLLECTION_NAMES,
  newerVersionSchema,
  SCHEMA_VERSION,
  type CollectionName,
  type Records,
} from "@/src/lib/schemas/records";
import { parseJson } from "./json";
import { normalizeRecords } from "./normalize-records";
import { isWithinStorageLimit } from "./storage-limit";

export const MAX_BACKUP_BYTES = 10 * 1024 * 1024;

/** Another app's file may share a name or two, such as `settings` and `favorites`. */
const MIN_KNOWN_COLLECTION_COUNT = 3;

/** More rows and segments than storage can hold. Validating them would block for seconds. */
const MAX_CONTAINER_COUNT = 200_000;

type FileFailureReason =
  | "fileTooLarge"
  | "unreadable"
  | "notUtf8"
  | "empty"
  | "truncated"
  | "notJson"
  | "foreign"
  | "newerVersion"
  | "invalidHeader"
  | "recordsTooLarge";

export type BackupFailure =
  | { success: false; reason: FileFailureReason }
  | { success: false; reason: "invalidCollection"; collectionName: CollectionName };

export type BackupResult = { success: true; backup: Backup } | BackupFailure;

export function getBackupFileName(now: Date): string {
  return `orejita-backup-${lightFormat(now, "yyyy-MM-dd-HHmm")}.json`;
}

export function serializeBackup(records: Records, now: Date): string {
  const header = { schemaVersion: SCHEMA_VERSION, exportedAt: now.toISOString() };
  return JSON.stringify({ ...header, ...records });
}

export function getBackupRecords(backup: Backup): Records {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, backup[name]])) as Records;
}

function createFailure(reason: FileFailureReason): BackupFailure {
  return { success: false, reason };
}

/** Returns `null` if `bytes` are not UTF-8. The decoder drops a byte order mark. */
function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function getSyntaxFailureReason(text: string): FileFailureReason {
  const trimmedText = text.trim();
  if (trimmedText === "") return "empty";
  const isUnclosedObject =
    trimmedText.startsWith("{") && text.split("{").length > text.split("}").length;
  return isUnclosedObject ? "truncated" : "notJson";
}

/** Returns `null` if `fields` look like a backup that this release can read. */
function getOriginFailureReason(fields: Record<string, unknown>): FileFailureReason | null {
  const hasKnownCollections =
    COLLECTION_NAMES.filter((name) => name in fields).length >= MIN_KNOWN_COLLECTION_COUNT;
  const isNewer = [fields, fields.settings].some((value) => z.validate(newerVersionSchema, value));
  // A later format may rename every collection, but it keeps `schemaVersion` and `exportedAt`.
  if (isNewer && (hasKnownCollections || "exportedAt" in fields)) return "newerVersion";
  return hasKnownCollections ? null : "foreign";
}

function hasTooManyContainers(text: string): boolean {
  return text.split(/[[{]/, MAX_CONTAINER_COUNT).length === MAX_CONTAINER_COUNT;
}

function validateBackup(fields: Record<string, unknown>): BackupResult {
  // `validate` stops early, whereas `safeParse` would describe each of a million invalid rows.
  const collectionName = COLLECTION_NAMES.find(
    (name) => !z.validate(z.compile(backupSchema.shape[name]), fields[name]),
  );
  if (collectionName !== undefined) {
    return { success: false, reason: "invalidCollection", collectionName };
  }
  const result = z.compile(backupSchema).safeParse(fields);
  if (!result.success) return createFailure("invalidHeader");

  const backup = { ...result.data, ...normalizeRecords(result.data) };
  // The app generates unique ids, so a duplicate indicates a damaged file.
  if (new Set(backup.reviewCards.map((card) => card.id)).size < backup.reviewCards.length) {
    return { success: false, reason: "invalidCollection", collectionName: "reviewCards" };
  }
  // The journal is the largest stored value. It holds the same records under a shorter header.
  if (!isWithinStorageLimit(JSON.stringify(backup))) return createFailure("recordsTooLarge");
  return { success: true, backup };
}

/** Returns the normalized backup that `bytes` hold, or the reason why they cannot be restored. */
export function parseBackup(bytes: Uint8Array): BackupResult {
  if (bytes.length > MAX_BACKUP_BYTES) return createFailure("fileTooLarge");
  const text = decodeText(bytes);
  if (text === null) return createFailure("notUtf8");
  const json = parseJson(text);
  if (json === undefined) return createFailure(getSyntaxFailureReason(text));
  const fields = z.looseObject({}).safeParse(json).data ?? {};
  const originFailureReason = getOriginFailureReason(fields);
  if (originFailureReason !== null) return createFailure(originFailureReason);
  if (hasTooManyContainers(text)) return createFailure("recordsTooLarge");
  return validateBackup(fields);
}
