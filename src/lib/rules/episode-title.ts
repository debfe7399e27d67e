import type { Episode } from "@/src/lib/schemas/content";

/** "08-2 고수는 빼 주세요" or "08-2 빠르게: 뭘 빼 달라고 했을까?" */
const DIALOGUE_TITLE_PATTERN = /^\d+-(\d+(?: [^:]+(?=:))?):? (.+)$/;
/** "타코 가게 ② 바꿔 말하기: 내 입맛대로 주문" */
const LESSON_TITLE_PATTERN = /^(.+?): (.+)$/;

export type TitleLines = { caption: string; headline: string };

/** Splits a title into two lines. In the caption, the topic's name replaces its number. */
export function splitEpisodeTitle(
  { titleKo }: Pick<Episode, "titleKo">,
  topicNameKo: string,
): TitleLines {
  const dialogueMatch = DIALOGUE_TITLE_PATTERN.exec(titleKo);
  if (dialogueMatch !== null) {
    return { caption: `${topicNameKo} ${dialogueMatch[1]}`, headline: dialogueMatch[2] };
  }
  const lessonMatch = LESSON_TITLE_PATTERN.exec(titleKo);
  if (lessonMatch !== null) return { caption: lessonMatch[1], headline: lessonMatch[2] };
  return { caption: topicNameKo, headline: titleKo };
}
