import { isTopicLocked } from "@/src/lib/rules/access";
import { episodeTypeSchema, type Episode, type Expression } from "@/src/lib/schemas/content";
import { catalog } from "./catalog";

function getRelevance(episode: Episode, expression: Expression): number {
  if (episode.topicId !== expression.topicId) return 0;
  return episode.expressionIds[0] === expression.id ? 2 : 1;
}

/**
 * Returns the episodes that use `expression`: the most relevant one of each type, then the rest
 * by relevance. Locked episodes come last.
 */
export function getExpressionEpisodes(expression: Expression, isUnlocked: boolean): Episode[] {
  const rankedEpisodes = catalog.episodes
    .getAll()
    .filter(({ expressionIds }) => expressionIds.includes(expression.id))
    .sort((first, second) => getRelevance(second, expression) - getRelevance(first, expression));
  const bestOfEachType = episodeTypeSchema.options.flatMap(
    (type) => rankedEpisodes.find((episode) => episode.type === type) ?? [],
  );
  const episodes = [...new Set([...bestOfEachType, ...rankedEpisodes])];
  return [
    ...episodes.filter(({ topicId }) => !isTopicLocked(topicId, isUnlocked)),
    ...episodes.filter(({ topicId }) => isTopicLocked(topicId, isUnlocked)),
  ];
}
