import { expect, test } from "@jest/globals";
import { EMPTY_RECORDS } from "@/src/lib/schemas/records";
import {
  buildEpisodeProgress,
  buildFavorite,
  buildQuizAttempt,
  buildReviewCard,
  TIMESTAMP,
  TODAY,
} from "@/test/fixtures/records";
import { normalizeRecords } from "./normalize-records";

/** One hour after TIMESTAMP, although it sorts before it as text. */
const LATER_TIMESTAMP = "2027-01-07T19:00:00-06:00";

function normalizeRows(name, rows) {
  return normalizeRecords({ ...EMPTY_RECORDS, [name]: rows })[name];
}

test("duplicate day logs keep the larger time, not the sum", () => {
  const rows = [40, 50, 30].map((studySeconds) => ({ date: TODAY, studySeconds }));
  expect(normalizeRows("dayLogs", rows)).toEqual([{ date: TODAY, studySeconds: 50 }]);
});

test("duplicate episode rows merge into one with the latest position", () => {
  const latestRow = buildEpisodeProgress({
    watchedSegments: [[50, 58]],
    lastPositionSec: 58,
    updatedAt: LATER_TIMESTAMP,
  });
  const earlierRow = buildEpisodeProgress({ watchedSegments: [[0, 55]], completed: true });
  expect(normalizeRows("episodeProgress", [earlierRow, latestRow])).toEqual([
    { ...latestRow, watchedSegments: [[0, 58]], completed: true },
  ]);
});

test("duplicate favorites count once", () => {
  const rows = [buildFavorite(), buildFavorite({ createdAt: LATER_TIMESTAMP })];
  expect(normalizeRows("favorites", rows)).toEqual([rows[0]]);
});

test("of two cards for one expression, the one due later is kept", () => {
  const rows = [buildReviewCard({ id: "1" }), buildReviewCard({ id: "2", dueDate: "2027-01-13" })];
  expect(normalizeRows("reviewCards", rows)).toEqual([rows[1]]);
});

test("of two results for one sentence, the later is kept", () => {
  const rows = [
    { sentenceId: "tener_yo", last: "missed", at: TIMESTAMP },
    { sentenceId: "tener_yo", last: "recalled", at: LATER_TIMESTAMP },
  ];
  expect(normalizeRows("verbResults", rows)).toEqual([rows[1]]);
});

test("a repeated attempt counts once", () => {
  const rows = [buildQuizAttempt(), buildQuizAttempt(), buildQuizAttempt({ id: "attempt_2" })];
  expect(normalizeRows("quizAttempts", rows)).toEqual(rows.slice(1));
});

test("attempts in any order are pruned to the latest 5,000 and each mission's best", () => {
  const attempts = Array.from({ length: 5010 }, (_, index) =>
    buildQuizAttempt({
      id: String(index),
      at: new Date(index * 1000).toISOString(),
      ...(index === 0 && { kind: "mission", refId: "mission_01" }),
    }),
  );
  const expectedIds = [attempts[0], ...attempts.slice(10)].map(({ id }) => id);
  expect(normalizeRows("quizAttempts", attempts.reverse()).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});
