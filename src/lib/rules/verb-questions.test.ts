import { expect, test } from "@jest/globals";
import { catalog } from "@/src/lib/data/catalog";
import { assertForRandomSources } from "@/test/support/random-source";
import { buildVerbQuestions } from "./verb-questions";

const sentences = catalog.verbSentences.getAll();

test("every verb quiz has 10 questions with distinct sentences", () => {
  assertForRandomSources((random) => {
    const questions = buildVerbQuestions(sentences, random);
    expect(questions).toHaveLength(10);
    expect(new Set(questions.map(({ prompt }) => prompt.sentence.id)).size).toBe(10);
  });
});

test("every verb question has 4 distinct choices", () => {
  assertForRandomSources((random) => {
    for (const { choices } of buildVerbQuestions(sentences, random)) {
      expect(choices).toHaveLength(4);
      expect(new Set(choices).size).toBe(4);
    }
  });
});

test("exactly one choice of a verb question is the form of its sentence", () => {
  assertForRandomSources((random) => {
    for (const { prompt, choices, correctIndex } of buildVerbQuestions(sentences, random)) {
      const indices = [...choices.keys()].filter(
        (index) => choices[index] === prompt.sentence.form,
      );
      expect(indices).toEqual([correctIndex]);
    }
  });
});

test("each choice is the same verb's form for the subject that the prompt lists", () => {
  assertForRandomSources((random) => {
    for (const { prompt, choices } of buildVerbQuestions(sentences, random)) {
      const expectedChoices = prompt.choiceSubjects.map(
        (subject) => catalog.verbSentences.getById(`${prompt.sentence.verb}_${subject}`).form,
      );
      expect(choices).toEqual(expectedChoices);
    }
  });
});
