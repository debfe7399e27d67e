import { useEffect, useState } from "react";
import type { RecordsContextValue } from "@/src/lib/contexts/records-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { loadRecords, NewerSchemaError } from "@/src/lib/data/load-records";
import { startPersistence } from "@/src/lib/data/persistence";
import { createRecordsStore } from "@/src/lib/data/records-store";
import type { KeyValueStorage } from "@/src/lib/services";

type LoaderState =
  | { status: "loading" }
  | { status: "newerSchema" }
  | { status: "failed"; error: unknown }
  | { status: "ready"; contextValue: RecordsContextValue };

async function openRecords(storage: KeyValueStorage): Promise<LoaderState> {
  try {
    const loaded = await loadRecords(storage);
    const store = createRecordsStore(loaded.records);
    const persistence = startPersistence(storage, store, loaded);
    return { status: "ready", contextValue: { store, persistence } };
  } catch (error) {
    return error instanceof NewerSchemaError
      ? { status: "newerSchema" }
      : { status: "failed", error };
  }
}

export function useRecordsLoader(): LoaderState {
  const { storage } = useServices();
  const [state, setState] = useState<LoaderState>({ status: "loading" });

  useEffect(() => {
    void openRecords(storage).then(setState);
  }, [storage]);

  return state;
}
