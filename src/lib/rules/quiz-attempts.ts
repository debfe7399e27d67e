import type { QuizAttempt } from "@/src/lib/schemas/records";

/** About 0.7 MB of JSON. Android cannot read a stored value above 2 MB. */
export const MAX_RECENT_ATTEMPT_COUNT = 5000;

/** Returns the attempt with the highest share of correct answers for each mission id; the first on a tie. */
export function getBestMissionAttempts(quizAttempts: QuizAttempt[]): Map<string, QuizAttempt> {
  const bestAttempts = new Map<string, QuizAttempt>();
  for (const attempt of quizAttempts) {
    if (attempt.kind !== "mission" || attempt.refId === null) continue;
    const best = bestAttempts.get(attempt.refId);
    if (best === undefined || attempt.score / attempt.total > best.score / best.total) {
      bestAttempts.set(attempt.refId, attempt);
    }
  }
  return bestAttempts;
}

/** Keeps the latest attempts and each mission's best. `quizAttempts` is ordered oldest first. */
export function pruneQuizAttempts(quizAttempts: QuizAttempt[]): QuizAttempt[] {
  const firstRecentIndex = quizAttempts.length - MAX_RECENT_ATTEMPT_COUNT;
  if (firstRecentIndex <= 0) return quizAttempts;
  const bestAttempts = new Set(getBestMissionAttempts(quizAttempts).values());
  return quizAttempts.filter(
    (attempt, index) => index >= firstRecentIndex || bestAttempts.has(attempt),
  );
}
