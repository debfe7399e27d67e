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

test("each lab quiz completes the lab quiz step of one more unit", () => {
  expect(listCompletedIds({ labStats: { bestScore: 5, practiceCount: 2 } })).toEqual([
    "lab_quiz_1",
    "lab_quiz_2",
  ]);
});

test("one verb quiz completes the verb quiz step of the first unit only", () => {
  expect(listCompletedIds({ quizAttempts: [buildQuizAttempt({ kind: "verb" })] })).toEqual([
    "verb_quiz_1",
  ]);
});
