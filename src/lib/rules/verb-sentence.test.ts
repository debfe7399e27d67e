import { expect, test } from "@jest/globals";
import { catalog } from "@/src/lib/data/catalog";
import { splitAroundForm } from "./verb-sentence";

test("the form is matched as a whole word, not inside another word", () => {
  const parts = splitAroundForm({ sentenceEs: "El mesero es de Puebla.", form: "es" });
  expect(parts).toEqual({ prefix: "El mesero ", suffix: " de Puebla." });
});

test("every verb sentence equals its prefix, form and suffix", () => {
  for (const sentence of catalog.verbSentences.getAll()) {
    const { prefix, suffix } = splitAroundForm(sentence);
    expect(prefix + sentence.form + suffix).toBe(sentence.sentenceEs);
  }
});
