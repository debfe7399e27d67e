import { useMemo } from "react";
import { useRecords } from "@/src/lib/contexts/records-context";
import { getDueCards } from "@/src/lib/data/selectors";
import { useToday } from "./use-today";

export function useDueCardCount(): number {
  const today = useToday();
  const reviewCards = useRecords((records) => records.reviewCards);
  return useMemo(() => getDueCards(reviewCards, today).length, [reviewCards, today]);
}
