import { createStore, type StoreApi } from "zustand/vanilla";
import type { Records } from "@/src/lib/schemas/records";

export type RecordsStore = StoreApi<Records>;

export function createRecordsStore(records: Records): RecordsStore {
  return createStore(() => records);
}
