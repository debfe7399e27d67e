import type { Respellings } from "@/scripts/media/sources/field-schemas";
import { normalizeWord, removePunctuation, splitWords } from "@/scripts/media/sources/spanish-text";
import { getStressIndex, splitSyllables } from "@/src/lib/rules/syllables";
import type { PhoneTiming } from "./speech";

/** Function words of several syllables, which may be unstressed inside a sentence. */
const FUNCTION_WORDS = new Set(
  `ante aunque como contra cuando cuanto desde donde durante entre hacia hasta mientras
  nuestra nuestras nuestro nuestros para pero porque sino sobre`.split(/\s+/),
);

/** Word pairs of a compound numeral, whose first word is unstressed: "setenta y", "veinte mil". */
const COMPOUND_NUMERAL_PATTERN = /^(treinta|(cuar|cincu|ses|set|och|nov)enta) y$| mil$/i;

/** Replaces each word of `text` that is a key of `respellings`, ignoring case. Later keys win. */
export function applyRespellings(text: string, respellings: Respellings): string {
  const respellingByWord = new Map(
    Object.entries(respellings).map(([word, respelling]) => [word.toLowerCase(), respelling]),
  );
  return text.replace(/\p{L}+/gu, (word) => respellingByWord.get(word.toLowerCase()) ?? word);
}

export function getWordPhones(phones: PhoneTiming[], wordIndex: number): PhoneTiming[] {
  return phones.filter((phone) => phone.wordIndex === wordIndex);
}

export function countSpokenWords(phones: PhoneTiming[]): number {
  return new Set(phones.map((phone) => phone.wordIndex)).size;
}

/** Formats the phones of one word: café gives "k a . ˈf e". */
export function formatPhones(wordPhones: PhoneTiming[]): string {
  return wordPhones
    .map(({ symbol, syllableIndex, isStressed }, index) => {
      const isSyllableStart = index === 0 || syllableIndex !== wordPhones[index - 1].syllableIndex;
      const separator = isSyllableStart && index > 0 ? ". " : "";
      return separator + (isSyllableStart && isStressed ? "ˈ" : "") + symbol;
    })
    .join(" ");
}

function hasSpelledStress(word: string, nextWord: string, wordPhones: PhoneTiming[]): boolean {
  if (splitSyllables(word).length === 1) {
    return true;
  }
  const stressedPhones = wordPhones.filter((phone) => phone.isStressed);
  if (stressedPhones.length === 0) {
    return (
      FUNCTION_WORDS.has(normalizeWord(word)) ||
      COMPOUND_NUMERAL_PATTERN.test(`${word} ${nextWord}`)
    );
  }
  return stressedPhones.some((phone) => phone.syllableIndex === getStressIndex(word));
}

/** Throws unless `phones` has the words of `sentence`, each stressed as it is spelled. */
export function assertPronunciation(sentence: string, phones: PhoneTiming[]): void {
  const words = splitWords(sentence).map(removePunctuation);
  const spokenWordCount = countSpokenWords(phones);
  if (spokenWordCount !== words.length) {
    const spokenWords = Array.from({ length: spokenWordCount }, (_, wordIndex) =>
      formatPhones(getWordPhones(phones, wordIndex)),
    );
    throw new Error(
      `"${sentence}" has ${words.length} words but was synthesized as ${spokenWordCount}: [${spokenWords.join("] [")}]. Add a respelling.`,
    );
  }
  const mismatches = words.flatMap((word, wordIndex) => {
    const wordPhones = getWordPhones(phones, wordIndex);
    return hasSpelledStress(word, words.at(wordIndex + 1) ?? "", wordPhones)
      ? []
      : `"${word}" is stressed on syllable ${getStressIndex(word) + 1} but was synthesized as [${formatPhones(wordPhones)}]`;
  });
  if (mismatches.length > 0) {
    throw new Error(`${mismatches.join("; ")}. Add a respelling.`);
  }
}
