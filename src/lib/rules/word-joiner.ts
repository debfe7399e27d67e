export const WORD_JOINER = "\u2060";

/** Matches a character that is followed by another in the same word, if either is Hangul. */
const HANGUL_BOUNDARY_PATTERN = /[가-힣](?=\S)|\S(?=[가-힣])/gu;

/** Inserts U+2060 inside Korean words, so that lines break only at spaces. */
export function insertWordJoiners(text: string): string {
  return text.replace(HANGUL_BOUNDARY_PATTERN, `$&${WORD_JOINER}`);
}
