import { useTranslation } from "react-i18next";
import { useRecordsStore } from "@/src/lib/contexts/records-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { addReviewCards } from "@/src/lib/data/actions/review";
import { getCardContent } from "@/src/lib/data/card-content";
import { playHaptic } from "@/src/lib/haptics";
import type { CardSource } from "@/src/lib/rules/review";

type AddReviewCards = (sourceKind: CardSource["sourceKind"], refIds: string[]) => void;

/** Returns a function that adds review cards and reports the outcome in a toast. */
export function useAddReviewCards(): AddReviewCards {
  const { t } = useTranslation();
  const store = useRecordsStore();
  const showToast = useShowToast();

  return function addCardsWithToast(sourceKind, refIds) {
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
