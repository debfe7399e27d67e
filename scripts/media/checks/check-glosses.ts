import { SCRIPTS_DIRECTORY } from "@/scripts/media/directories";
import { type Course, getGlossFileName, type GlossScope } from "@/scripts/media/sources/course";
import { findGlossRow } from "@/scripts/media/sources/glosses";
import {
  normalizeText,
  type SpanishLine,
  splitSentences,
} from "@/scripts/media/sources/spanish-text";
import { checkCondition } from "./problems";

/** Returns the first occurrence of each sentence of `lines`, with the location of its line. */
export function listDistinctSentences(lines: SpanishLine[]): SpanishLine[] {
  const sentences = lines.flatMap((line) => splitSentences(line.es).map((es) => ({ ...line, es })));
  const keys = sentences.map((sentence) => normalizeText(sentence.es));
  return sentences.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** Checks that the gloss file of `scope` has exactly one row for each sentence of `lines`. */
export function checkGlosses(course: Course, scope: GlossScope, lines: SpanishLine[]): string[] {
  const fileName = getGlossFileName(scope);
  const sentences = listDistinctSentences(lines);
  const rows = course.glosses.get(fileName) ?? [];
  if (rows.length === 0) {
    return [
      `${SCRIPTS_DIRECTORY}/glosses/${fileName}.yaml:1: Missing or invalid gloss file; ${sentences.length} sentences need a row (see --list-sentences)`,
    ];
  }
  const usedRows = sentences.map((sentence) => findGlossRow(rows, sentence.es));
  return [
    ...sentences.flatMap((sentence, index) =>
      checkCondition(usedRows[index] !== undefined, sentence, `No gloss row for "${sentence.es}"`),
    ),
    ...rows.flatMap((row) =>
      checkCondition(
        usedRows.includes(row),
        row,
        `Unused or repeated gloss row "${row.sentenceKey}"`,
      ),
    ),
  ];
}
