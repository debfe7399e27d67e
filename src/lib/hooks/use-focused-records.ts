import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useRecordsStore } from "@/src/lib/contexts/records-context";
import type { Records } from "@/src/lib/schemas/records";

/** Returns all records, updated only while the route is focused, so that a covered screen does not render. */
export function useFocusedRecords(): Records {
  const store = useRecordsStore();
  const [records, setRecords] = useState(store.getState);

  useFocusEffect(
    useCallback(() => {
      setRecords(store.getState());
      return store.subscribe((nextRecords) => setRecords(nextRecords));
    }, [store]),
  );

  return records;
}
