import { formatSourceMessage } from "@/scripts/media/sources/source-file";
import {
  normalizeText,
  type SpanishLine,
  splitSentences,
  splitWords,
} from "@/scripts/media/sources/spanish-text";
import { checkCondition } from "./problems";

/** Words of Spain, and vulgar words. Those with a Mexican meaning too (vale, piso) are left to review. */
const BANNED_PHRASES = [
  ...`alquilar alquiler aparcar camarera camarero coge cogemos cogen coger coges cogí cogió coja cojo
  conducir estáis gafas guay güey habéis móvil móviles ordenador ordenadores os patata patatas podéis
  queréis sois tenéis vais vosotras vosotros vuestra vuestras vuestro vuestros zumo zumos`.split(
    /\s+/,
  ),
  "a por",
];

const BANNED_PHRASE_PATTERN = new RegExp(`(?<=^| )(${BANNED_PHRASES.join("|")})(?= |$)`, "g");
const FORBIDDEN_CHARACTER_PATTERN = /[^a-záéíóúüñ ,.:;¿?¡![\]]|\.\./i;
const BALANCED_BRACKETS_PATTERN = /^([^[\]]|\[[^[\]]+\])*$/;
/** A sentence without marks, or one whose opening mark is closed by its last character. */
const PAIRED_MARKS_PATTERN = /^[^¿?¡!]*(¿[^¿?¡!]+\?|¡[^¿?¡!]+!)?$/;

export function findBannedPhrases(text: string): string[] {
  return normalizeText(text).match(BANNED_PHRASE_PATTERN) ?? [];
}

/** Checks the rules that hold for all Spanish text. */
export function checkText(line: SpanishLine): string[] {
  const forbiddenText = FORBIDDEN_CHARACTER_PATTERN.exec(line.es)?.[0];
  return [
    ...checkCondition(
      forbiddenText === undefined,
      line,
      `"${forbiddenText}" is not allowed in Spanish text (expected letters, brackets or ,.:;¿?¡!): ${line.es}`,
    ),
    ...checkCondition(
      BALANCED_BRACKETS_PATTERN.test(line.es),
      line,
      `Unpaired, nested or empty brackets: ${line.es}`,
    ),
    ...checkCondition(
      splitWords(line.es).every((word) => /[\p{L}\d]/u.test(word)),
      line,
      `Punctuation between spaces: ${line.es}`,
    ),
    ...splitSentences(line.es).flatMap((sentence) =>
      checkCondition(
        PAIRED_MARKS_PATTERN.test(sentence),
        line,
        `Unpaired ¿? or ¡!, or a pair that does not end its sentence: ${sentence}`,
      ),
    ),
    ...findBannedPhrases(line.es).map((phrase) =>
      formatSourceMessage(
        line,
        `"${phrase}" is banned: it is not used in Mexico, or is vulgar there`,
      ),
    ),
  ];
}
