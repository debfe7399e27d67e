import type { TextPart, VerbSentence } from "@/src/lib/schemas/content";

const WORD_PATTERN = /([a-záéíóúüñ]+)/i;

/** Returns `sentenceEs` split so that `isPattern` marks the conjugated form. */
export function getVerbSentenceParts({ sentenceEs, form }: VerbSentence): TextPart[] {
  return sentenceEs
    .split(WORD_PATTERN)
    .map((text) => ({ text, isPattern: text.toLowerCase() === form }));
}
