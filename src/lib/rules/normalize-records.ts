import type { EpisodeProgress, QuizAttempt, Records } from "@/src/lib/schemas/records";
import { MAX_RECENT_ATTEMPT_COUNT, pruneQuizAttempts } from "./quiz-attempts";
import { mergeWatchedSegments } from "./watched-segments";

/** Returns the rows that share each key, in order of first appearance. */
function groupRows<Row>(rows: Row[], getKey: (row: Row) => string): Row[][] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = getKey(row);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [row]);
    else group.push(row);
  }
  return [...groups.values()];
}

/** Returns the row of the non-empty `rows` with the highest rank; the first on a tie. */
function getMaxRow<Row>(rows: Row[], getRank: (row: Row) => number): Row {
  return rows.reduce((maxRow, row) => (getRank(row) > getRank(maxRow) ? row : maxRow));
}

function deduplicateRows<Row>(
  rows: Row[],
  getKey: (row: Row) => string,
  getRank: (row: Row) => number = () => 0,
): Row[] {
  return groupRows(rows, getKey).map((group) => getMaxRow(group, getRank));
}

function mergeEpisodeRows(rows: EpisodeProgress[]): EpisodeProgress {
  return {
    ...getMaxRow(rows, (row) => Date.parse(row.updatedAt)),
    watchedSegments: mergeWatchedSegments(rows.flatMap((row) => row.watchedSegments)),
    completed: rows.some((row) => row.completed),
  };
}

function normalizeQuizAttempts(quizAttempts: QuizAttempt[]): QuizAttempt[] {
  const attempts = deduplicateRows(quizAttempts, (attempt) => JSON.stringify(attempt));
  if (attempts.length <= MAX_RECENT_ATTEMPT_COUNT) return attempts;
  attempts.sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  return pruneQuizAttempts(attempts);
}

/** Returns `records` as the app keeps them: one row per key, merged segments, pruned attempts. */
export function normalizeRecords(records: Records): Records {
  const episodeGroups = groupRows(records.episodeProgress, (progress) => progress.episodeId);
  return {
    episodeProgress: episodeGroups.map(mergeEpisodeRows),
    favorites: deduplicateRows(records.favorites, ({ kind, refId }) => `${kind}/${refId}`),
    reviewCards: deduplicateRows(
      records.reviewCards,
      (card) => card.refId,
      (card) => Date.parse(card.dueDate),
    ),
    quizAttempts: normalizeQuizAttempts(records.quizAttempts),
    labStats: records.labStats,
    verbResults: deduplicateRows(
      records.verbResults,
      (result) => result.sentenceId,
      (result) => Date.parse(result.at),
    ),
    dayLogs: deduplicateRows(
      records.dayLogs,
      (dayLog) => dayLog.date,
      (dayLog) => dayLog.studySeconds,
    ),
    settings: records.settings,
  };
}
