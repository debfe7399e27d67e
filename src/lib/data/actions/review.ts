import { randomUUID } from "expo-crypto";
import type { RecordsStore } from "@/src/lib/data/records-store";
import { createCard, hasReviewCard } from "@/src/lib/rules/review";
import type { ReviewCard } from "@/src/lib/schemas/records";

/** Adds a card for each of `refIds` that has none, and returns the number of cards added. */
export function addReviewCards(
  store: RecordsStore,
  sourceKind: ReviewCard["sourceKind"],
  refIds: string[],
): number {
  const { reviewCards } = store.getState();
  const newCards = [...new Set(refIds)]
    .filter((refId) => !hasReviewCard(reviewCards, refId))
    .map((refId) => createCard(randomUUID(), { sourceKind, refId }, new Date()));
  if (newCards.length > 0) store.setState({ reviewCards: [...reviewCards, ...newCards] });
  return newCards.length;
}

/** Replaces the stored card that has the `refId` of `nextCard`. */
export function updateReviewCard(store: RecordsStore, nextCard: ReviewCard): void {
  store.setState(({ reviewCards }) => ({
    reviewCards: reviewCards.map((card) => (card.refId === nextCard.refId ? nextCard : card)),
  }));
}

export function removeReviewCard(store: RecordsStore, refId: string): void {
  store.setState(({ reviewCards }) => ({
    reviewCards: reviewCards.filter((card) => card.refId !== refId),
  }));
}
