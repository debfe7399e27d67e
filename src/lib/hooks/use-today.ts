import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { formatDateKey } from "@/src/lib/rules/dates";

function subscribeToDate(onChange: () => void): () => void {
  let midnightTimer: ReturnType<typeof setTimeout>;

  function scheduleMidnightTimer(): void {
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshDate, startOfTomorrow().getTime() - Date.now());
  }

  function refreshDate(): void {
    onChange();
    scheduleMidnightTimer();
  }

  scheduleMidnightTimer();
  const subscription = AppState.addEventListener("change", refreshDate);
  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}

function getToday(): string {
  return formatDateKey(new Date());
}

/** Returns the local date as YYYY-MM-DD, updated at midnight and on foregrounding. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, getToday);
}
