import type { VerbSentence } from "@/src/lib/schemas/content";

/** The capturing group makes `split` keep the words as well as the text between them. */
const WORD_PATTERN = /([a-záéíóúüñ]+)/i;

/** Returns the text on each side of `form`, which is matched as a whole word. */
export function splitAroundForm({ sentenceEs, form }: Pick<VerbSentence, "sentenceEs" | "form">): {
  prefix: string;
  suffix: string;
} {
  const tokens = sentenceEs.split(WORD_PATTERN);
  const formIndex = tokens.indexOf(form);
  return {
    prefix: tokens.slice(0, formIndex).join(""),
    suffix: tokens.slice(formIndex + 1).join(""),
  };
}
