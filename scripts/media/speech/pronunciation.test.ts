import { expect, test } from "@jest/globals";
import { applyRespellings, assertPronunciation } from "./pronunciation";

function buildPhones(syllables, stressIndex, wordIndex = 0) {
  return syllables.flatMap((syllable, syllableIndex) =>
    [...syllable].map((symbol) => ({
      symbol,
      wordIndex,
      syllableIndex,
      isStressed: syllableIndex === stressIndex,
    })),
  );
}

test("a respelling replaces whole words in any case", () => {
  expect(applyRespellings("¿Esta? Está en la fiesta.", { esta: "ésta" })).toBe(
    "¿ésta? Está en la fiesta.",
  );
});

test("a word stressed as it is spelled is accepted", () => {
  expect(() => assertPronunciation("¡Papá!", buildPhones(["pa", "pa"], 1))).not.toThrow();
});

test("a stress on another syllable is an error that shows the phones", () => {
  expect(() => assertPronunciation("wifi", buildPhones(["wi", "fi"], 1))).toThrow("[w i . ˈf i]");
});

test("an unstressed content word is an error", () => {
  expect(() => assertPronunciation("bajo", buildPhones(["ba", "xo"], null))).toThrow('"bajo"');
});

test("an unstressed function word is accepted", () => {
  expect(() => assertPronunciation("para", buildPhones(["pa", "ra"], null))).not.toThrow();
});

test("a word that the voice skips is an error", () => {
  expect(() => assertPronunciation("papa frita", buildPhones(["pa", "pa"], 0))).toThrow(
    "has 2 words",
  );
});

test("the unstressed tens of a compound numeral are accepted", () => {
  const phones = [
    ...buildPhones(["trejn", "ta"], null),
    ...buildPhones(["i"], null, 1),
    ...buildPhones(["dos"], 0, 2),
  ];
  expect(() => assertPronunciation("Treinta y dos.", phones)).not.toThrow();
});
