import { useState } from "react";
import { useRecordsStore } from "@/src/lib/contexts/records-context";
import { saveQuizAttempt } from "@/src/lib/data/actions/quiz-attempts";
import { playHaptic } from "@/src/lib/haptics";
import { navigateBack } from "@/src/lib/navigation";
import {
  advanceQuiz,
  answerQuestion,
  countCorrectAnswers,
  createQuiz,
  getCurrentStep,
  isAnswerCorrect,
  isLastQuestion,
  type Question,
  type Quiz,
} from "@/src/lib/rules/quiz";
import { getQuizStats, type QuizSource, type QuizStats } from "@/src/lib/rules/quiz-attempts";
import { useTapGuard } from "./use-tap-guard";

export type QuizController<Prompt> = {
  quiz: Quiz<Prompt>;
  /** The stats as they were when `quiz` started. */
  previousStats: QuizStats;
  selectChoice: (choiceIndex: number) => void;
  /** After the last question, saves the attempt and finishes the quiz. */
  showNextQuestion: () => void;
  restartQuiz: () => void;
  leaveQuiz: () => void;
};

export function useQuiz<Prompt>(
  source: QuizSource,
  buildQuestions: () => Question<Prompt>[],
): QuizController<Prompt> {
  const store = useRecordsStore();
  const [quiz, setQuiz] = useState(() => createQuiz(buildQuestions()));
  const [previousStats, setPreviousStats] = useState(() => getQuizStats(store.getState(), source));
  // All transitions share one guard, since each puts a new control under the finger.
  const runGuarded = useTapGuard({ isGuardedOnMount: true });

  function selectChoice(choiceIndex: number): void {
    const answeredQuiz = answerQuestion(quiz, choiceIndex);
    playHaptic(isAnswerCorrect(getCurrentStep(answeredQuiz)) ? "success" : "warning");
    setQuiz(answeredQuiz);
  }

  function showNextQuestion(): void {
    if (isLastQuestion(quiz)) {
      const score = countCorrectAnswers(quiz);
      saveQuizAttempt(store, { ...source, score, total: quiz.questions.length });
    }
    setQuiz(advanceQuiz(quiz));
  }

  function restartQuiz(): void {
    setPreviousStats(getQuizStats(store.getState(), source));
    setQuiz(createQuiz(buildQuestions()));
  }

  return {
    quiz,
    previousStats,
    selectChoice: (choiceIndex) => runGuarded(() => selectChoice(choiceIndex)),
    showNextQuestion: () => runGuarded(showNextQuestion),
    restartQuiz: () => runGuarded(restartQuiz),
    leaveQuiz: () => runGuarded(navigateBack),
  };
}
