import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import MissedList from "@/src/lib/components/quiz/missed-list";
import QuizResult from "@/src/lib/components/quiz/quiz-result";
import QuizView from "@/src/lib/components/quiz/quiz-view";
import { catalog } from "@/src/lib/data/catalog";
import { buildLabQuestions, type LabPrompt } from "@/src/lib/rules/lab-questions";
import { getMissedQuestions, isAnswerCorrect, type QuizStep } from "@/src/lib/rules/quiz";
import LabQuestionView from "./lab-question-view";
import WordWithMeaning from "./word-with-meaning";

/** An incorrect answer plays the target and then the word that it was confused with. */
function getClipPaths(step: QuizStep<LabPrompt>): string[] {
  const { target, playedWords, confusedWords } = step.question.prompt;
  if (step.selectedIndex === undefined) return playedWords.map((word) => word.audioMx);
  return isAnswerCorrect(step) ? [] : [target.audioMx, confusedWords[step.selectedIndex].audioMx];
}

export default function LabQuizScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QuizView
      source={{ kind: "lab", refId: null }}
      buildQuestions={() =>
        buildLabQuestions(catalog.pronWords.getAll(), catalog.contrastSets.getAll(), Math.random)
      }
      getClipPaths={getClipPaths}
      renderQuestion={(controller) => <LabQuestionView controller={controller} />}
      renderResult={(controller) => (
        <QuizResult controller={controller}>
          <MissedList
            title={t("lab.quiz.missedTitle")}
            items={getMissedQuestions(controller.quiz).map(({ prompt: { target } }) => ({
              es: target.spelling,
              audio: target.audioMx,
              content: <WordWithMeaning word={target} />,
            }))}
          />
        </QuizResult>
      )}
    />
  );
}
