import type { RecordsStore } from "@/src/lib/data/records-store";
import type { VerbResult } from "@/src/lib/schemas/records";

/** Replaces the last result of the sentence `sentenceId`. */
export function saveVerbResult(
  store: RecordsStore,
  sentenceId: string,
  last: VerbResult["last"],
): void {
  store.setState(({ verbResults }) => ({
    verbResults: [
      ...verbResults.filter((result) => result.sentenceId !== sentenceId),
      { sentenceId, last, at: new Date().toISOString() },
    ],
  }));
}
