import { splitEpisodeTitle, type TitleLines } from "@/src/lib/rules/episode-title";
import type { Episode } from "@/src/lib/schemas/content";
import { catalog } from "./catalog";

export function getEpisodeTitleLines(episode: Episode): TitleLines {
  return splitEpisodeTitle(episode, catalog.topics.getById(episode.topicId).nameKo);
}
