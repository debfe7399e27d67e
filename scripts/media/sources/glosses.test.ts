import { expect, test } from "@jest/globals";
import { getLineGlosses, getSlotGlosses, glossFileSchema } from "./glosses";

const rows = glossFileSchema.parse([
  "Hola = 안녕하세요",
  "Quiero (querer) = 원해요 | un = 한 (잔) | café = 커피 | por favor = 부탁해요",
]);

test("the words of a fixed phrase share one gloss", () => {
  const { glossIndices } = getLineGlosses(rows, { es: "¡Hola! Quiero un café, por favor." });
  expect(glossIndices).toEqual([0, 1, 2, 3, 4, 4]);
});

test("the lemma defaults to the word", () => {
  const { glosses } = getLineGlosses(rows, { es: "Quiero un café, por favor." });
  expect(glosses.map((gloss) => gloss.lemma)).toEqual(["querer", "un", "café", "por favor"]);
});

test("a sentence without a row is named in the error", () => {
  expect(() => getLineGlosses(rows, { es: "Hola. ¿Qué tal?" })).toThrow('"¿Qué tal?"');
});

test("slot words take their glosses from their sentence", () => {
  const { glosses } = getSlotGlosses(rows, { es: "Quiero [un café], por favor." });
  expect(glosses.map((gloss) => gloss.ko)).toEqual(["한 (잔)", "커피"]);
});

test("a phrase that crosses a bracket is an error", () => {
  expect(() => getSlotGlosses(rows, { es: "Quiero un [café, por] favor." })).toThrow(
    "crosses a bracket",
  );
});
