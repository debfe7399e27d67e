import { expect, test } from "@jest/globals";
import { getCourseOutline } from "@/src/lib/data/course-path";
import { EMPTY_RECORDS, type Records } from "@/src/lib/schemas/records";
import { buildEpisodeProgress, buildQuizAttempt } from "@/test/fixtures/records";
import { getCompletedStepIds } from "./course-progress";

function listCompletedIds(records: Partial<Records>) {
  return [...getCompletedStepIds(getCourseOutline().steps, { ...EMPTY_RECORDS, ...records })];
}

test("a partly watched episode is not a completed step", () => {
  expect(listCompletedIds({ episodeProgress: [buildEpisodeProgress()] })).toEqual([]);
});

test("a completed episode with an unknown id is not counted", () => {
  const episodeProgress = [buildEpisodeProgress({ episodeId: "short_999", completed: true })];
  expect(listCompletedIds({ episodeProgress })).toEqual([]);
});

test("a mission is completed whatever its score", () => {
  const quizAttempts = [buildQuizAttempt({ kind: "mission", refId: "mission_02", score: 0 })];
  expect(listCompletedIds({ quizAttempts })).toEqual(["mission_02"]);
});

test("retries of the lab quiz complete no further unit", () => {
  const quizAttempts = Array.from({ length: 6 }, () => buildQuizAttempt({ kind: "lab" }));
  const labStats = { bestScore: 6, practiceCount: 6 };
  expect(listCompletedIds({ quizAttempts, labStats })).toEqual(["lab_quiz_1"]);
});

test("a quiz after a mission of unit 3 completes the quiz of unit 3, not of unit 2", () => {
  const quizAttempts = [
    buildQuizAttempt({ kind: "mission", refId: "mission_12" }),
    buildQuizAttempt({ kind: "lab" }),
  ];
  expect(listCompletedIds({ quizAttempts })).toEqual(["lab_quiz_1", "mission_12", "lab_quiz_3"]);
});

test("a quiz before the first mission of a unit does not count for that unit", () => {
  const quizAttempts = [
    buildQuizAttempt({ kind: "lab" }),
    buildQuizAttempt({ kind: "mission", refId: "mission_12" }),
  ];
  expect(listCompletedIds({ quizAttempts })).not.toContain("lab_quiz_3");
});

test("one verb quiz completes the verb quiz step of the first unit only", () => {
  expect(listCompletedIds({ quizAttempts: [buildQuizAttempt({ kind: "verb" })] })).toEqual([
    "verb_quiz_1",
  ]);
});
