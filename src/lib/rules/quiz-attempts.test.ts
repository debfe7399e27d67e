import { expect, test } from "@jest/globals";
import { EMPTY_RECORDS } from "@/src/lib/schemas/records";
import { buildQuizAttempt } from "@/test/fixtures/records";
import {
  getBestMissionAttempts,
  getQuizStats,
  MAX_RECENT_ATTEMPT_COUNT,
  pruneQuizAttempts,
  rateScore,
} from "./quiz-attempts";

function buildMissionAttempt(refId: string, score: number) {
  return buildQuizAttempt({ id: `${refId}_${score}`, kind: "mission", refId, score, total: 6 });
}

test("the best attempt of a mission is the one with the highest score", () => {
  const attempts = [3, 5, 4].map((score) => buildMissionAttempt("mission_01", score));
  expect(getBestMissionAttempts(attempts).get("mission_01")?.score).toBe(5);
});

test("lab and verb attempts are not mission attempts", () => {
  const attempts = [buildQuizAttempt({ kind: "lab" }), buildQuizAttempt({ kind: "verb" })];
  expect(getBestMissionAttempts(attempts).size).toBe(0);
});

test("pruning keeps the latest attempts and an older best attempt of a mission", () => {
  const oldAttempts = [3, 5, 4].map((score) => buildMissionAttempt("mission_01", score));
  const recentAttempts = Array.from({ length: MAX_RECENT_ATTEMPT_COUNT }, (_, index) =>
    buildQuizAttempt({ id: `attempt_${index}` }),
  );
  const prunedAttempts = pruneQuizAttempts([...oldAttempts, ...recentAttempts]);
  expect(prunedAttempts).toEqual([oldAttempts[1], ...recentAttempts]);
});

test("the stats of a mission count only its own attempts", () => {
  const quizAttempts = [
    buildMissionAttempt("mission_01", 4),
    buildMissionAttempt("mission_02", 6),
    buildMissionAttempt("mission_01", 2),
  ];
  const records = { ...EMPTY_RECORDS, quizAttempts };
  const stats = getQuizStats(records, { kind: "mission", refId: "mission_01" });
  expect(stats).toEqual({ bestScore: 4, practiceCount: 2 });
});

test.each([
  { score: 10, bestScore: 6, practiceCount: 1, expected: "perfect" },
  { score: 8, bestScore: 6, practiceCount: 1, expected: "newBest" },
  { score: 6, bestScore: 6, practiceCount: 1, expected: "good" },
  { score: 2, bestScore: 0, practiceCount: 0, expected: "low" },
])(
  "$score of 10 after a best of $bestScore is rated $expected",
  ({ score, expected, ...stats }) => {
    expect(rateScore(score, 10, stats)).toBe(expected);
  },
);
