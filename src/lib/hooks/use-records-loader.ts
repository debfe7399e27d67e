import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { RecordsContextValue } from "@/src/lib/contexts/records-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { loadRecords } from "@/src/lib/data/load-records";
import { startPersistence } from "@/src/lib/data/persistence";
import { createRecordsStore } from "@/src/lib/data/records-store";
import { NewerSchemaError } from "@/src/lib/data/storage-format";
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

  useEffect(() => {
    if (state.status !== "ready") return undefined;
    const { flushChanges, stopRetries } = state.contextValue.persistence;
    // Timers stop in the background, so a failed write gets one more attempt on the way there.
    const subscription = AppState.addEventListener("change", () => void flushChanges());
    return () => {
      subscription.remove();
      stopRetries();
    };
  }, [state]);

  return state;
}
