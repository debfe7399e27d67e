import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/src/lib/components/app-text";
import MissedList from "@/src/lib/components/quiz/missed-list";
import QuizResult from "@/src/lib/components/quiz/quiz-result";
import QuizView from "@/src/lib/components/quiz/quiz-view";
import { catalog } from "@/src/lib/data/catalog";
import { getMissedQuestions, type QuizStep } from "@/src/lib/rules/quiz";
import { buildVerbQuestions, type VerbPrompt } from "@/src/lib/rules/verb-questions";
import RevealedSentence from "./revealed-sentence";
import VerbQuestionView from "./verb-question-view";

/** The audio contains the form, so it plays only after the answer. */
function getClipPaths({ question, selectedIndex }: QuizStep<VerbPrompt>): string[] {
  return selectedIndex === undefined ? [] : [question.prompt.sentence.audio];
}

export default function VerbQuizScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QuizView
      source={{ kind: "verb", refId: null }}
      buildQuestions={() => buildVerbQuestions(catalog.verbSentences.getAll(), Math.random)}
      getClipPaths={getClipPaths}
      renderQuestion={(controller) => <VerbQuestionView controller={controller} />}
      renderResult={(controller) => (
        <QuizResult controller={controller}>
          <MissedList
            title={t("verbs.quiz.missedTitle")}
            items={getMissedQuestions(controller.quiz).map(({ prompt: { sentence } }) => ({
              es: sentence.sentenceEs,
              audio: sentence.audio,
              content: (
                <>
                  <RevealedSentence sentence={sentence} variant="subtitle" />
                  <AppText variant="caption" color="textSecondary">
                    {sentence.meaningKo}
                  </AppText>
                </>
              ),
            }))}
          />
        </QuizResult>
      )}
    />
  );
}
