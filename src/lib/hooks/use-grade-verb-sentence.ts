import { useTranslation } from "react-i18next";
import { useRecordsStore } from "@/src/lib/contexts/records-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { addReviewCards } from "@/src/lib/data/actions/review";
import { saveVerbResult } from "@/src/lib/data/actions/verb-results";
import { playHaptic } from "@/src/lib/haptics";
import type { VerbResult } from "@/src/lib/schemas/records";

/** Returns a function that saves a sentence's result and adds a missed sentence to review. */
export function useGradeVerbSentence(): (sentenceId: string, grade: VerbResult["last"]) => void {
  const { t } = useTranslation();
  const store = useRecordsStore();
  const showToast = useShowToast();

  return function gradeVerbSentence(sentenceId, grade) {
    saveVerbResult(store, sentenceId, grade);
    playHaptic(grade === "recalled" ? "success" : "impact");
    if (grade === "missed") {
      const cardCount = addReviewCards(store, "verbSentence", [sentenceId]);
      showToast(cardCount === 0 ? t("common.alreadyInReview") : t("common.addedToReview"));
    }
  };
}
