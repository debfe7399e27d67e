import { createContext } from "react";
import { useStore } from "zustand";
import type { Persistence } from "@/src/lib/data/persistence";
import type { RecordsStore } from "@/src/lib/data/records-store";
import type { Records } from "@/src/lib/schemas/records";
import { useRequiredContext } from "./use-required-context";

export type RecordsContextValue = { store: RecordsStore; persistence: Persistence };

export const RecordsContext = createContext<RecordsContextValue | null>(null);

/** Returns the store to pass to an action. It does not subscribe the caller to changes. */
export function useRecordsStore(): RecordsStore {
  return useRequiredContext(RecordsContext).store;
}

/**
 * `selector` must return a stored value or a primitive, never a new array or object, unless it is
 * wrapped in `useShallow`.
 */
export function useRecords<Value>(selector: (records: Records) => Value): Value {
  return useStore(useRecordsStore(), selector);
}

export function usePersistence(): Persistence {
  return useRequiredContext(RecordsContext).persistence;
}
