import { useState } from "react";
import { useRecords, useRecordsStore } from "@/src/lib/contexts/records-context";
import { updateReviewCard } from "@/src/lib/data/actions/review";
import { getCardContent } from "@/src/lib/data/card-content";
import { getDueCards } from "@/src/lib/data/selectors";
import { playHaptic } from "@/src/lib/haptics";
import { demoteCard, promoteCard, sortCardsByDueDate, type Grade } from "@/src/lib/rules/review";
import type { ReviewCard } from "@/src/lib/schemas/records";
import { useClipPlayer } from "./use-clip-player";
import { useToday } from "./use-today";

type GradeEntry = { grade: Grade; date: string; previousCard: ReviewCard; nextCard: ReviewCard };

type ReviewSession = {
  /** The first card is the one to show. */
  dueCards: ReviewCard[];
  revealedCard: ReviewCard | null;
  /** Today's grades, oldest first. */
  grades: Grade[];
  revealCard: (card: ReviewCard) => void;
  gradeCard: (card: ReviewCard, grade: Grade) => void;
  undoLastGrade: () => void;
};

export function useReviewSession(): ReviewSession {
  const store = useRecordsStore();
  const reviewCards = useRecords((records) => records.reviewCards);
  const today = useToday();
  const { playClips, stopClips } = useClipPlayer();
  const [history, setHistory] = useState<GradeEntry[]>([]);
  const [revealedCard, setRevealedCard] = useState<ReviewCard | null>(null);

  // Cards are compared by reference: a restore or a reset replaces every card object, so a grade
  // from before it is neither counted nor undone.
  const entries = history.filter(
    ({ date, nextCard }) => date === today && reviewCards.includes(nextCard),
  );

  function revealCard(card: ReviewCard): void {
    playHaptic("selection");
    setRevealedCard(card);
    playClips([getCardContent(card).audio]);
  }

  function gradeCard(card: ReviewCard, grade: Grade): void {
    const nextCard = grade === "gotIt" ? promoteCard(card, today) : demoteCard(card, today);
    playHaptic(grade === "gotIt" ? "success" : "selection");
    stopClips();
    setHistory([...entries, { grade, date: today, previousCard: card, nextCard }]);
    updateReviewCard(store, nextCard);
  }

  function undoLastGrade(): void {
    const lastEntry = entries.at(-1);
    if (lastEntry === undefined) return;
    stopClips();
    setHistory(entries.slice(0, -1));
    setRevealedCard(lastEntry.previousCard);
    updateReviewCard(store, lastEntry.previousCard);
  }

  return {
    dueCards: sortCardsByDueDate(getDueCards(reviewCards, today)),
    revealedCard,
    grades: entries.map(({ grade }) => grade),
    revealCard,
    gradeCard,
    undoLastGrade,
  };
}
