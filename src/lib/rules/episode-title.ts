import type { Episode } from "@/src/lib/schemas/content";

const SERIES_SEPARATOR = ": ";

type TitleLines = { caption: string; headline: string };

/**
 * Splits a title of the form "series: headline" over the two lines of a row. The caption names
 * the topic once, except for a lesson that covers several topics.
 */
export function splitEpisodeTitle(
  { titleKo, blueprint }: Pick<Episode, "titleKo" | "blueprint">,
  topicNameKo: string,
): TitleLines {
  const [series, ...headlineParts] = titleKo.split(SERIES_SEPARATOR);
  if (headlineParts.length === 0) return { caption: topicNameKo, headline: titleKo };
  const hasSeveralTopics = blueprint === "unitReview" || blueprint === "rehearsal";
  const needsTopicName = !hasSeveralTopics && !series.startsWith(topicNameKo);
  return {
    caption: needsTopicName ? `${topicNameKo} · ${series}` : series,
    headline: headlineParts.join(SERIES_SEPARATOR),
  };
}
