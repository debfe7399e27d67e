import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { getStressIndex, splitSyllables } from "./syllables";

test.each([
  ["a single consonant starts a syllable", "bo-le-to"],
  ["two consonants are divided", "cuen-ta"],
  ["a consonant stays with a following l or r", "siem-pre"],
  ["four consonants are divided in the middle", "ins-truc-ción"],
  ["ch and ll are single consonants", "cu-chi-llo"],
  ["rr is a single consonant", "pe-rro"],
  ["tl starts a syllable", "chi-po-tle"],
  ["the u of qu is silent", "a-quí"],
  ["ü is a weak vowel", "bi-lin-güe"],
  ["a weak vowel joins a strong one", "seis-cien-tos"],
  ["two weak vowels share a syllable", "ciu-dad"],
  ["two strong vowels are divided", "Co-re-a"],
  ["an accented weak vowel has its own syllable", "guí-a"],
  ["h does not join strong vowels", "a-ho-ri-ta"],
  ["h does not divide a diphthong", "prohi-bi-do"],
  ["hu before a vowel starts a syllable", "ca-ca-hua-te"],
  ["y before a vowel is a consonant", "a-yu-da"],
  ["a final y is a weak vowel", "es-toy"],
  ["punctuation stays on the outer syllables", "¿Cuán-to?"],
])("%s: %s", (_rule, expected) => {
  expect(splitSyllables(expected.replaceAll("-", "")).join("-")).toBe(expected);
});

test("the syllables of any word join to that word", () => {
  const wordArbitrary = fc.stringMatching(/^[a-zA-Záéíóúüñ¿?,]+$/);
  fc.assert(
    fc.property(wordArbitrary, (word) => {
      expect(splitSyllables(word).join("")).toBe(word);
    }),
    { seed: 1 },
  );
});

test.each([
  ["a final vowel stresses the penultimate syllable", "celebre", 1],
  ["a final s stresses the penultimate syllable", "setecientos", 2],
  ["a final n stresses the penultimate syllable", "hablan", 0],
  ["another final consonant stresses the last syllable", "español", 2],
  ["a final y stresses the last syllable", "estoy", 1],
  ["an accent overrides the ending", "célebre", 0],
  ["a capital accent overrides the ending", "Última", 0],
  ["punctuation does not move the stress", "¡Gracias!", 0],
  ["a monosyllable has index 0", "y", 0],
])("%s: %s", (_rule, word, expected) => {
  expect(getStressIndex(word)).toBe(expected);
});
