import type { Episode } from "@/src/lib/schemas/content";
import type { Records } from "@/src/lib/schemas/records";
import { catalog } from "./catalog";
import { getFavoriteEpisodes } from "./favorite-items";
import { getCompletedEpisodes } from "./selectors";

export type EpisodeFilters = {
  topicId: number | null;
  isFavoritesOnly: boolean;
  isUnfinishedOnly: boolean;
};

export const NO_EPISODE_FILTERS: EpisodeFilters = {
  topicId: null,
  isFavoritesOnly: false,
  isUnfinishedOnly: false,
};

/** Returns the episodes of every type that pass all of `filters`, in catalog order. */
export function filterEpisodes(records: Records, filters: EpisodeFilters): Episode[] {
  let episodes = catalog.episodes.getAll();
  if (filters.topicId !== null) {
    episodes = episodes.filter(({ topicId }) => topicId === filters.topicId);
  }
  if (filters.isFavoritesOnly) {
    const favoriteEpisodes = new Set(getFavoriteEpisodes(records.favorites));
    episodes = episodes.filter((episode) => favoriteEpisodes.has(episode));
  }
  if (filters.isUnfinishedOnly) {
    const completedEpisodes = new Set(getCompletedEpisodes(records.episodeProgress));
    episodes = episodes.filter((episode) => !completedEpisodes.has(episode));
  }
  return episodes;
}
