import { splitSyllables } from "@/src/lib/rules/syllables";
import type { TextPart } from "@/src/lib/schemas/content";

/** Any script row with Spanish text. `es` may contain [slot] brackets. */
export type SpanishLine = { es: string };

export function removeBrackets(text: string): string {
  return text.replace(/[[\]]/g, "");
}

/** Returns the whitespace-separated words of `text`, with punctuation and without brackets. */
export function splitWords(text: string): string[] {
  return removeBrackets(text).trim().split(/\s+/);
}

/** Splits `text` after each ".", "?" and "!" that ends a word, and removes brackets. */
export function splitSentences(text: string): string[] {
  return removeBrackets(text)
    .trim()
    .split(/(?<=[.?!])\s+/);
}

export function removePunctuation(word: string): string {
  return word.replace(/[^\p{L}\p{N}]/gu, "");
}

export function normalizeWord(word: string): string {
  return removePunctuation(word).toLowerCase();
}

/** Returns the words of `text` in lower case, without punctuation, joined by single spaces. */
export function normalizeText(text: string): string {
  return splitWords(text).map(normalizeWord).join(" ");
}

/** Returns true if `phrase` occurs in `text` as whole words, ignoring case and punctuation. */
export function containsPhrase(text: string, phrase: string): boolean {
  return ` ${normalizeText(text)} `.includes(` ${normalizeText(phrase)} `);
}

/** Returns `text` reduced to `[a-z0-9_]`. */
export function createSlug(text: string): string {
  return normalizeText(text).replaceAll(" ", "_").normalize("NFD").replace(/\W/g, "");
}

export function countSyllables(text: string): number {
  return splitWords(text).flatMap(splitSyllables).length;
}

/** Returns, for each word of `text`, the index of the slot that contains it, or `null`. */
export function getSlotIndices(text: string): (number | null)[] {
  let openedCount = 0;
  let closedCount = 0;
  return text
    .trim()
    .split(/\s+/)
    .map((word) => {
      openedCount += Number(word.includes("["));
      const slotIndex = openedCount > closedCount ? closedCount : null;
      closedCount += Number(word.includes("]"));
      return slotIndex;
    });
}

/** Returns the bracketed words of `text`: "Abre de [nueve] a [seis]." gives "nueve, seis". */
export function getSlotText(text: string): string {
  return Array.from(text.matchAll(/\[(.*?)\]/g), (match) => match[1]).join(", ");
}

/** Moves the punctuation that touches a slot into it: "¿Dónde [vives]?" gives "¿Dónde [vives?]". */
export function extendSlotsOverPunctuation(text: string): string {
  return text.replace(/([¿¡]*)\[(.*?)\]([,.?!]*)/g, "[$1$2$3]");
}

/** Splits `text` at its brackets. `isPattern` is true for the parts on `patternSide` of them. */
export function splitTextParts(text: string, patternSide: "inside" | "outside"): TextPart[] {
  const patternParity = patternSide === "inside" ? 1 : 0;
  return text
    .split(/[[\]]/)
    .map((part, index) => ({ text: part, isPattern: index % 2 === patternParity }))
    .filter((part) => part.text !== "");
}
