import { z } from "zod";
import type { Gloss } from "@/src/lib/schemas/timeline";
import { createSourceError } from "./source-file";
import {
  getSlotIndices,
  normalizeText,
  type SpanishLine,
  splitSentences,
  splitWords,
} from "./spanish-text";

/** Matches "words = meaning" and "words (lemma) = meaning". */
const ITEM_PATTERN = /^([^()=]+?)\s*(?:\(([^=]+)\))?\s*=\s*(.+)$/;

const glossRowSchema = z.string().transform((row, context) => {
  const glosses = row.split("|").flatMap((item): Gloss[] => {
    const match = ITEM_PATTERN.exec(item.trim());
    if (match === null) {
      context.addIssue(`Expected "words (lemma) = meaning", received "${item.trim()}"`);
      return [];
    }
    const [, es, lemma = es, ko] = match;
    return [{ es, lemma, ko }];
  });
  return { sentenceKey: normalizeText(glosses.map((gloss) => gloss.es).join(" ")), glosses };
});

export const glossFileSchema = z.array(glossRowSchema);

/** The glosses of one sentence. `sentenceKey` is that sentence after `normalizeText`. */
export type GlossRow = z.infer<typeof glossRowSchema>;

/** `glossIndices` has one index into `glosses` per whitespace-separated word. */
export type LineGlosses = { glosses: Gloss[]; glossIndices: number[] };

export function findGlossRow(rows: GlossRow[], sentence: string): GlossRow | undefined {
  const sentenceKey = normalizeText(sentence);
  return rows.find((row) => row.sentenceKey === sentenceKey);
}

function indexGlosses(glosses: Gloss[]): LineGlosses {
  const glossIndices = glosses.flatMap((gloss, index) => splitWords(gloss.es).map(() => index));
  return { glosses, glossIndices };
}

/** Returns the glosses of `line`. Throws if one of its sentences is not in `rows`. */
export function getLineGlosses(rows: GlossRow[], line: SpanishLine): LineGlosses {
  const glosses = splitSentences(line.es).flatMap((sentence) => {
    const row = findGlossRow(rows, sentence);
    if (row === undefined) {
      throw createSourceError(line, `No gloss row for "${sentence}"`);
    }
    return row.glosses;
  });
  return indexGlosses(glosses);
}

/** Returns the glosses of `getSlotText(substitution.es)`, taken from the whole sentence. */
export function getSlotGlosses(rows: GlossRow[], substitution: SpanishLine): LineGlosses {
  const { glosses, glossIndices } = getLineGlosses(rows, substitution);
  const slotIndices = getSlotIndices(substitution.es);
  const slotGlosses = glosses.filter((gloss, glossIndex) => {
    const glossSlots = new Set(
      slotIndices.filter((_, index) => glossIndices[index] === glossIndex),
    );
    if (glossSlots.size > 1) {
      throw createSourceError(substitution, `The glossed phrase "${gloss.es}" crosses a bracket`);
    }
    return !glossSlots.has(null);
  });
  return indexGlosses(slotGlosses);
}
