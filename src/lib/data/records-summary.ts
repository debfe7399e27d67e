import { getTotalSeconds } from "@/src/lib/rules/study-history";
import type { Favorite, Records } from "@/src/lib/schemas/records";
import { catalog } from "./catalog";
import { getCompletedEpisodes, getKnownCards } from "./selectors";

export type RecordsSummary = {
  lastStudyDate: string | undefined;
  studyDayCount: number;
  totalStudySeconds: number;
  completedEpisodeCount: number;
  cardCount: number;
  favoriteCount: number;
};

function isKnownFavorite({ kind, refId }: Favorite): boolean {
  const collection = kind === "episode" ? catalog.episodes : catalog.expressions;
  return collection.findById(refId) !== undefined;
}

/** Counts what a learner would recognize in `records`. Rows with unknown content ids are left out. */
export function summarizeRecords(records: Records): RecordsSummary {
  const studyLogs = records.dayLogs.filter((dayLog) => dayLog.studySeconds > 0);
  const studyDates = studyLogs.map((dayLog) => dayLog.date).sort();
  return {
    lastStudyDate: studyDates.at(-1),
    studyDayCount: studyDates.length,
    totalStudySeconds: getTotalSeconds(studyLogs),
    completedEpisodeCount: getCompletedEpisodes(records.episodeProgress).length,
    cardCount: getKnownCards(records.reviewCards).length,
    favoriteCount: records.favorites.filter(isKnownFavorite).length,
  };
}
