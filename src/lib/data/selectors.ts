import { isCardDue } from "@/src/lib/rules/review";
import { getStudySeconds, isGoalMet } from "@/src/lib/rules/study-time";
import type { Episode } from "@/src/lib/schemas/content";
import type { EpisodeProgress, Favorite, Records, ReviewCard } from "@/src/lib/schemas/records";
import { catalog } from "./catalog";

export function findEpisodeProgress(
  records: Records,
  episodeId: string,
): EpisodeProgress | undefined {
  return records.episodeProgress.find((progress) => progress.episodeId === episodeId);
}

export function findFavorite(
  records: Records,
  kind: Favorite["kind"],
  refId: string,
): Favorite | undefined {
  return records.favorites.find((favorite) => favorite.kind === kind && favorite.refId === refId);
}

/** Returns the cards whose content is in the catalog. The others are kept but never shown. */
export function getKnownCards(reviewCards: ReviewCard[]): ReviewCard[] {
  return reviewCards.filter(({ sourceKind, refId }) => {
    const collection = sourceKind === "expression" ? catalog.expressions : catalog.verbSentences;
    return collection.findById(refId) !== undefined;
  });
}

export function getDueCards(reviewCards: ReviewCard[], today: string): ReviewCard[] {
  return getKnownCards(reviewCards.filter((card) => isCardDue(card, today)));
}

/** Returns the completed episodes that are in the catalog. */
export function getCompletedEpisodes(episodeProgress: EpisodeProgress[]): Episode[] {
  return episodeProgress
    .filter((progress) => progress.completed)
    .flatMap((progress) => catalog.episodes.findById(progress.episodeId) ?? []);
}

export function isGoalMetOnDate({ dayLogs, settings }: Records, date: string): boolean {
  return isGoalMet(getStudySeconds(dayLogs, date), settings.goalMinutes);
}
