import { getCollectionKey, serializeEnvelope } from "@/src/lib/data/storage-format";
import { COLLECTION_NAMES, type Records } from "@/src/lib/schemas/records";
import { FAKE_PURCHASE_KEY } from "./fake-entitlements";

export type InitialState = { records?: Partial<Records>; isUnlocked?: boolean };

/** Returns the storage contents of an installation that is in the given state. */
export function buildStorageEntries({
  records = {},
  isUnlocked = false,
}: InitialState): [string, string][] {
  const entries = COLLECTION_NAMES.filter((name) => name in records).map(
    (name): [string, string] => [getCollectionKey(name), serializeEnvelope(records[name])],
  );
  return isUnlocked ? [...entries, [FAKE_PURCHASE_KEY, "true"]] : entries;
}
