import type { RecordsStore } from "@/src/lib/data/records-store";
import type { Settings } from "@/src/lib/schemas/records";

export function updateSettings(store: RecordsStore, changes: Partial<Settings>): void {
  store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}
