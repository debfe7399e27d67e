import type { LabStats, QuizAttempt, Records } from "@/src/lib/schemas/records";

/** About 0.7 MB of JSON. Android cannot read a stored value above 2 MB. */
export const MAX_RECENT_ATTEMPT_COUNT = 5000;

export type QuizSource = Pick<QuizAttempt, "kind" | "refId">;
export type QuizStats = LabStats;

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

/** Returns `stats` after one more attempt that scored `score`. */
export function addScoreToStats(stats: QuizStats, score: number): QuizStats {
  return { bestScore: Math.max(stats.bestScore, score), practiceCount: stats.practiceCount + 1 };
}

/** The lab's stats are stored. Those of the verb quiz and of a mission derive from the attempts. */
export function getQuizStats(records: Records, source: QuizSource): QuizStats {
  if (source.kind === "lab") return records.labStats;
  return records.quizAttempts
    .filter(({ kind, refId }) => kind === source.kind && refId === source.refId)
    .map(({ score }) => score)
    .reduce(addScoreToStats, { bestScore: 0, practiceCount: 0 });
}

type ScoreRating = "perfect" | "newBest" | "good" | "low";

/** A first attempt is never a new best, since it has no score to beat. */
export function rateScore(score: number, total: number, previousStats: QuizStats): ScoreRating {
  if (score === total) return "perfect";
  if (previousStats.practiceCount > 0 && score > previousStats.bestScore) return "newBest";
  return score > total / 2 ? "good" : "low";
}
