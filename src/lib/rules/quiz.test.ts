import { expect, test } from "@jest/globals";
import {
  advanceQuiz,
  answerQuestion,
  countCorrectAnswers,
  createQuiz,
  getMissedQuestions,
  isQuizFinished,
} from "./quiz";

const questions = [0, 1, 2].map((correctIndex) => ({
  prompt: `question ${correctIndex}`,
  choices: ["a", "b", "c"],
  correctIndex,
}));

function playQuiz(choiceIndices: number[]) {
  return choiceIndices.reduce(
    (quiz, choiceIndex) => advanceQuiz(answerQuestion(quiz, choiceIndex)),
    createQuiz(questions),
  );
}

test("a second answer to the same question is ignored", () => {
  const quiz = answerQuestion(answerQuestion(createQuiz(questions), 2), 0);
  expect(quiz.selectedIndices).toEqual([2]);
});

test("an unanswered question cannot be skipped", () => {
  expect(advanceQuiz(createQuiz(questions)).questionIndex).toBe(0);
});

test("a quiz finishes only when it advances past its last answer", () => {
  const quiz = answerQuestion(playQuiz([0, 1]), 2);
  expect([quiz, advanceQuiz(quiz)].map(isQuizFinished)).toEqual([false, true]);
});

test("a finished quiz accepts no answer", () => {
  const quiz = playQuiz([0, 1, 2]);
  expect(answerQuestion(quiz, 0)).toBe(quiz);
});

test("the score is the number of correct answers", () => {
  expect(countCorrectAnswers(playQuiz([0, 0, 2]))).toBe(2);
});

test("the missed questions exclude correct and unanswered ones", () => {
  expect(getMissedQuestions(playQuiz([0, 0]))).toEqual([questions[1]]);
});
