import type { KeyValueStorage } from "@/src/lib/services";

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** "applyAndReject" is iOS failing on its manifest; "hang" is a process killed before the write. */
type WriteOutcome = "apply" | "reject" | "applyAndReject" | "hang";

export type FakeStorage = KeyValueStorage & {
  values: Map<string, string>;
  unreadableKeys: Set<string>;
  /** The key of every `setItem` and `removeItem` call, in order. */
  writtenKeys: string[];
  getWriteOutcome: (key: string, writeIndex: number) => WriteOutcome;
};

export function createFakeStorage(entries: Iterable<[string, string]> = []): FakeStorage {
  const values = new Map(entries);

  function readValue(key: string) {
    const value = values.get(key) ?? null;
    if (fake.unreadableKeys.has(key) || Buffer.byteLength(value ?? "") > ANDROID_READ_LIMIT_BYTES) {
      throw new Error(`Failed to read ${key}`);
    }
    return value;
  }

  async function runWrite(key: string, applyWrite: () => void) {
    const outcome = fake.getWriteOutcome(key, fake.writtenKeys.length);
    fake.writtenKeys.push(key);
    if (outcome === "hang") await new Promise(() => undefined);
    if (outcome !== "reject") applyWrite();
    if (outcome !== "apply") throw new Error(`Failed to write ${key}`);
  }

  const fake: FakeStorage = {
    values,
    unreadableKeys: new Set(),
    writtenKeys: [],
    getWriteOutcome: () => "apply",
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    setItem: (key, value) => runWrite(key, () => values.set(key, value)),
    removeItem: (key) => runWrite(key, () => values.delete(key)),
  };
  return fake;
}
