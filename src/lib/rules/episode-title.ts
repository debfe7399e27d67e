import type { Episode } from "@/src/lib/schemas/content";

/** A series name ends with a colon ("1단원 복습: ") or is a dialogue number alone ("01-1 "). */
const SERIES_PATTERN = /^(.+?(?=: )|\d+-\d+):? /;

type TitleLines = { caption: string; headline: string };

/**
 * Splits a title into its series and its headline, for the two lines of a row.
 * The caption names the topic once, except for a lesson that covers several topics.
 */
export function splitEpisodeTitle(
  { titleKo, blueprint }: Pick<Episode, "titleKo" | "blueprint">,
  topicNameKo: string,
): TitleLines {
  const match = SERIES_PATTERN.exec(titleKo);
  if (match === null) return { caption: topicNameKo, headline: titleKo };
  const [prefix, series] = match;
  const hasSeveralTopics = blueprint === "unitReview" || blueprint === "rehearsal";
  const needsTopicName = !hasSeveralTopics && !series.startsWith(topicNameKo);
  return {
    caption: needsTopicName ? `${topicNameKo} · ${series}` : series,
    headline: titleKo.slice(prefix.length),
  };
}
