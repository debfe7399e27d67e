import { useTranslation } from "react-i18next";
import { useRecordsStore } from "@/src/lib/contexts/records-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { addReviewCards } from "@/src/lib/data/actions/review";
import { getCardContent } from "@/src/lib/data/card-content";
import { playHaptic } from "@/src/lib/haptics";
import type { CardSource } from "@/src/lib/rules/review";

type AddToReview = (refIds: string[], sourceKind?: CardSource["sourceKind"]) => void;

/** Returns a function that adds review cards and reports the outcome in a toast. */
export function useAddExpressionsToReview(): AddToReview {
  const { t } = useTranslation();
  const store = useRecordsStore();
  const showToast = useShowToast();

  return function addExpressionsToReview(refIds, sourceKind = "expression") {
    const cardCount = addReviewCards(store, sourceKind, refIds);
    if (cardCount === 0) {
      showToast(t("common.alreadyInReview"));
      return;
    }
    playHaptic("impact");
    showToast(
      refIds.length === 1
        ? t("player.addedToReview", {
            meaning: getCardContent({ sourceKind, refId: refIds[0] }).ko,
          })
        : t("common.addedManyToReview", { cardCount }),
    );
  };
}
