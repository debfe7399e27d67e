import type { RecordsStore } from "@/src/lib/data/records-store";
import { addStudyInterval } from "@/src/lib/rules/study-time";

/** Logs the `elapsedSeconds` of study that have just ended. */
export function saveStudyTime(store: RecordsStore, elapsedSeconds: number): void {
  if (elapsedSeconds === 0) return;
  store.setState(({ dayLogs }) => ({
    dayLogs: addStudyInterval(dayLogs, new Date(), elapsedSeconds),
  }));
}
