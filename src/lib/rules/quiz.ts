/** The length of a lab quiz and of a verb quiz. */
export const QUIZ_QUESTION_COUNT = 10;

export type Question<Prompt> = { prompt: Prompt; choices: string[]; correctIndex: number };

export type Quiz<Prompt> = {
  questions: Question<Prompt>[];
  /** Equals `questions.length` once the quiz is finished. */
  questionIndex: number;
  /** One choice index per answered question. */
  selectedIndices: number[];
};

/** A question with the learner's answer, which is `undefined` until one is given. */
export type QuizStep<Prompt> = { question: Question<Prompt>; selectedIndex: number | undefined };

export function createQuiz<Prompt>(questions: Question<Prompt>[]): Quiz<Prompt> {
  return { questions, questionIndex: 0, selectedIndices: [] };
}

function isCurrentQuestionAnswered(quiz: Quiz<unknown>): boolean {
  return quiz.selectedIndices.length > quiz.questionIndex;
}

export function isLastQuestion(quiz: Quiz<unknown>): boolean {
  return quiz.questionIndex === quiz.questions.length - 1;
}

export function isQuizFinished(quiz: Quiz<unknown>): boolean {
  return quiz.questionIndex === quiz.questions.length;
}

/** Records `choiceIndex` for the current question. A second answer is ignored. */
export function answerQuestion<Prompt>(quiz: Quiz<Prompt>, choiceIndex: number): Quiz<Prompt> {
  if (isQuizFinished(quiz) || isCurrentQuestionAnswered(quiz)) return quiz;
  return { ...quiz, selectedIndices: [...quiz.selectedIndices, choiceIndex] };
}

/** Moves past the current question, unless it is unanswered. */
export function advanceQuiz<Prompt>(quiz: Quiz<Prompt>): Quiz<Prompt> {
  if (!isCurrentQuestionAnswered(quiz)) return quiz;
  return { ...quiz, questionIndex: quiz.questionIndex + 1 };
}

/** Returns the steps up to and including the current question. */
export function getReachedSteps<Prompt>(quiz: Quiz<Prompt>): QuizStep<Prompt>[] {
  return quiz.questions
    .slice(0, quiz.questionIndex + 1)
    .map((question, index) => ({ question, selectedIndex: quiz.selectedIndices.at(index) }));
}

/** `quiz` must not be finished. */
export function getCurrentStep<Prompt>(quiz: Quiz<Prompt>): QuizStep<Prompt> {
  return getReachedSteps(quiz)[quiz.questionIndex];
}

export function isAnswerCorrect({ question, selectedIndex }: QuizStep<unknown>): boolean {
  return selectedIndex === question.correctIndex;
}

export function countCorrectAnswers(quiz: Quiz<unknown>): number {
  return getReachedSteps(quiz).filter(isAnswerCorrect).length;
}

/** Returns the questions that were answered incorrectly. */
export function getMissedQuestions<Prompt>(quiz: Quiz<Prompt>): Question<Prompt>[] {
  return getReachedSteps(quiz)
    .filter((step) => step.selectedIndex !== undefined && !isAnswerCorrect(step))
    .map((step) => step.question);
}
