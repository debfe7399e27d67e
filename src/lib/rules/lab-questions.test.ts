import { expect, test } from "@jest/globals";
import { catalog } from "@/src/lib/data/catalog";
import { assertForRandomSources } from "@/test/support/random-source";
import { buildLabQuestions, getMexicanSoundKey, type LabQuestion } from "./lab-questions";

function assertForQuizzes(assertion: (questions: LabQuestion[]) => void) {
  assertForRandomSources((random) => {
    assertion(buildLabQuestions(catalog.pronWords.getAll(), catalog.contrastSets.getAll(), random));
  });
}

function collectQuestions(isIncluded: (question: LabQuestion) => boolean) {
  const collectedQuestions: LabQuestion[] = [];
  assertForQuizzes((questions) => collectedQuestions.push(...questions.filter(isIncluded)));
  expect(collectedQuestions).not.toHaveLength(0);
  return collectedQuestions;
}

function collectQuestionsAbout(spelling: string) {
  return collectQuestions(({ prompt }) => prompt.target.spelling === spelling);
}

/** Judges `choice` from the played words alone, without `correctIndex`. */
function isChoiceTrue({ prompt }: LabQuestion, choice: string, choiceIndex: number) {
  const [first, second] = prompt.playedWords.map(({ id }) => catalog.pronWords.getById(id));
  if (prompt.kind === "syllable") return choiceIndex === first.stressIndex;
  if (prompt.kind === "position") {
    if (first === prompt.target && second === prompt.target) return choice === "both";
    return choice === ["first", "second"][[first, second].indexOf(prompt.target)];
  }
  if (first.contrast === "number") return choice === first.meaningKo;
  return getMexicanSoundKey(choice) === getMexicanSoundKey(first.spelling);
}

test("every lab quiz has 10 questions with distinct targets", () => {
  assertForQuizzes((questions) => {
    expect(questions).toHaveLength(10);
    expect(new Set(questions.map(({ prompt }) => prompt.target.id)).size).toBe(10);
  });
});

test("every lab quiz has 3 r/rr, 3 stress, 2 number and 2 other targets", () => {
  assertForQuizzes((questions) => {
    const targetCounts = ["r_rr", "stress", "number", "other"].map(
      (contrast) => questions.filter(({ prompt }) => prompt.target.contrast === contrast).length,
    );
    expect(targetCounts).toEqual([3, 3, 2, 2]);
  });
});

test("every lab question has 3 or 4 distinct choices", () => {
  assertForQuizzes((questions) => {
    for (const { choices } of questions) {
      expect([3, 4]).toContain(choices.length);
      expect(new Set(choices).size).toBe(choices.length);
    }
  });
});

test("exactly one choice of a lab question matches what is played", () => {
  assertForQuizzes((questions) => {
    for (const question of questions) {
      const { choices, correctIndex } = question;
      const trueChoices = choices.filter((choice, index) => isChoiceTrue(question, choice, index));
      expect(trueChoices).toEqual([choices[correctIndex]]);
    }
  });
});

test("every word except caza can be a target", () => {
  const targets = new Set(collectQuestions(() => true).map(({ prompt }) => prompt.target));
  const unusedWords = catalog.pronWords.getAll().filter((word) => !targets.has(word));
  expect(unusedWords.map(({ spelling }) => spelling)).toEqual(["caza"]);
});

test.each([
  ["casa", ["caja", "casa", "gasa"]],
  ["caro", ["caro", "carro", "claro"]],
  ["doce", ["12", "13", "2", "3"]],
])("the choices for %s are %j", (spelling, expectedChoices) => {
  for (const { choices } of collectQuestionsAbout(spelling)) {
    expect([...choices].sort()).toEqual(expectedChoices);
  }
});

test("the correct word appears at every choice index", () => {
  const correctIndices = collectQuestionsAbout("pero").map(({ correctIndex }) => correctIndex);
  expect(new Set(correctIndices)).toEqual(new Set([0, 1, 2]));
});

test("syllable choices are in spoken order and have no accent mark", () => {
  for (const { choices } of collectQuestions(({ prompt }) => prompt.kind === "syllable")) {
    expect(choices).toEqual(["ce", "le", "bre"]);
  }
});

test("the three answers to a position question are about equally likely", () => {
  const questions = collectQuestions(({ prompt }) => prompt.kind === "position");
  for (const choiceIndex of [0, 1, 2]) {
    const matches = questions.filter(({ correctIndex }) => correctIndex === choiceIndex);
    expect(matches.length / questions.length).toBeCloseTo(1 / 3, 1);
  }
});

test("every incorrect choice has another word to compare with the target", () => {
  assertForQuizzes((questions) => {
    for (const { prompt, choices, correctIndex } of questions) {
      const comparedWords = prompt.confusedWords.filter((_, index) => index !== correctIndex);
      expect(comparedWords).toHaveLength(choices.length - 1);
      expect(comparedWords).not.toContain(prompt.target);
    }
  });
});

test.each([
  ["casa", "caza", true],
  ["cien", "sien", true],
  ["vaca", "baca", true],
  ["halla", "aya", true],
  ["casa", "caja", false],
  ["chino", "sino", false],
  ["papa", "papá", false],
])("whether %s and %s sound the same in Mexico is %s", (first, second, expected) => {
  expect(getMexicanSoundKey(first) === getMexicanSoundKey(second)).toBe(expected);
});
