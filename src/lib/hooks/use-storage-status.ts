import { useStore } from "zustand";
import { usePersistence } from "@/src/lib/contexts/records-context";
import type { StorageStatus } from "@/src/lib/data/persistence";

export function useStorageStatus<Value>(selector: (status: StorageStatus) => Value): Value {
  return useStore(usePersistence().statusStore, selector);
}
