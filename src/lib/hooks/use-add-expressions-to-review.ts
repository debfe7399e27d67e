import { useTranslation } from "react-i18next";
import { useRecordsStore } from "@/src/lib/contexts/records-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { addReviewCards } from "@/src/lib/data/actions/review";
import { playHaptic } from "@/src/lib/haptics";

/** Returns a function that adds review cards and reports the outcome in a toast. */
export function useAddExpressionsToReview(): (expressionIds: string[]) => void {
  const { t } = useTranslation();
  const store = useRecordsStore();
  const showToast = useShowToast();

  return function addExpressionsToReview(expressionIds) {
    const cardCount = addReviewCards(store, "expression", expressionIds);
    if (cardCount === 0) {
      showToast(t("common.alreadyInReview"));
      return;
    }
    playHaptic("impact");
    showToast(
      cardCount === 1 ? t("common.addedToReview") : t("common.addedManyToReview", { cardCount }),
    );
  };
}
