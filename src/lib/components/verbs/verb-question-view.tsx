import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import ClipIconButton from "@/src/lib/components/clip-icon-button";
import FeedbackPanel from "@/src/lib/components/quiz/feedback-panel";
import QuestionLayout from "@/src/lib/components/quiz/question-layout";
import { catalog } from "@/src/lib/data/catalog";
import type { QuizController } from "@/src/lib/hooks/use-quiz";
import { getCurrentStep, isAnswerCorrect } from "@/src/lib/rules/quiz";
import type { VerbPrompt } from "@/src/lib/rules/verb-questions";
import MaskedSentence from "./masked-sentence";
import RevealedSentence from "./revealed-sentence";

type Props = { controller: QuizController<VerbPrompt> };

function VerbFeedback({ controller, selectedIndex }: Props & { selectedIndex: number }): ReactNode {
  const { t } = useTranslation();
  const step = getCurrentStep(controller.quiz);
  const { prompt, choices, correctIndex } = step.question;

  function describeChoice(choiceIndex: number): string {
    const subject = t(`verbs.subjects.${prompt.choiceSubjects[choiceIndex]}`);
    return t("verbs.quiz.agreement", { subject, form: choices[choiceIndex] });
  }

  const explainedIndices = isAnswerCorrect(step) ? [correctIndex] : [correctIndex, selectedIndex];
  return (
    <FeedbackPanel
      controller={controller}
      incorrectTitle={t("verbs.quiz.incorrectTitle")}
      message={explainedIndices.map(describeChoice).join("\n")}
    />
  );
}

export default function VerbQuestionView({ controller }: Props): ReactNode {
  const { t } = useTranslation();
  const { question, selectedIndex } = getCurrentStep(controller.quiz);
  const { sentence } = question.prompt;
  const verb = catalog.verbs.getById(sentence.verb);
  return (
    <QuestionLayout
      controller={controller}
      title={t("verbs.quiz.title")}
      hint={t("verbs.quiz.hint")}
      choiceTitles={question.choices}
      areChoicesSpanish
      renderFeedback={(choiceIndex) => (
        <VerbFeedback controller={controller} selectedIndex={choiceIndex} />
      )}
    >
      <Card style={styles.prompt}>
        <View style={styles.text}>
          <AppText variant="caption" color="textTertiary" isBold>
            {`${verb.id} · ${verb.meaningKo}`}
          </AppText>
          {selectedIndex === undefined ? (
            <MaskedSentence sentence={sentence} variant="title" />
          ) : (
            <RevealedSentence sentence={sentence} variant="title" />
          )}
          <AppText color="textSecondary">{sentence.meaningKo}</AppText>
        </View>
        {selectedIndex !== undefined && (
          <ClipIconButton path={sentence.audio} variant="tonal" text={sentence.sentenceEs} />
        )}
      </Card>
    </QuestionLayout>
  );
}

const styles = StyleSheet.create({
  // Tall enough for a sentence of two lines, so that the choices stay still when it is revealed.
  prompt: {
    minHeight: 132,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    marginTop: 6,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 4 },
});
