import { randomUUID } from "expo-crypto";
import type { RecordsStore } from "@/src/lib/data/records-store";
import { addScoreToStats, pruneQuizAttempts } from "@/src/lib/rules/quiz-attempts";
import type { QuizAttempt } from "@/src/lib/schemas/records";

/** Stores a finished quiz or mission. A lab quiz also updates `labStats`. */
export function saveQuizAttempt(store: RecordsStore, result: Omit<QuizAttempt, "id" | "at">): void {
  const attempt = { id: randomUUID(), ...result, at: new Date().toISOString() };
  store.setState(({ quizAttempts, labStats }) => ({
    quizAttempts: pruneQuizAttempts([...quizAttempts, attempt]),
    labStats: attempt.kind === "lab" ? addScoreToStats(labStats, attempt.score) : labStats,
  }));
}
