import type { KeyValueStorage } from "@/src/lib/services";

export type FakeStorage = KeyValueStorage & { values: Map<string, string> };

export function createFakeStorage(entries: Iterable<[string, string]> = []): FakeStorage {
  const values = new Map(entries);
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
  };
}
