import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ClipButton from "@/src/lib/components/clip-button";
import FeedbackPanel from "@/src/lib/components/quiz/feedback-panel";
import type { QuizController } from "@/src/lib/hooks/use-quiz";
import type { LabPrompt } from "@/src/lib/rules/lab-questions";
import { getCurrentStep, isAnswerCorrect } from "@/src/lib/rules/quiz";

type Props = { controller: QuizController<LabPrompt>; selectedIndex: number };

export default function LabFeedback({ controller, selectedIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const step = getCurrentStep(controller.quiz);
  const { target, confusedWords } = step.question.prompt;
  const { spelling, meaningKo, noteKo } = target;

  if (isAnswerCorrect(step)) {
    const message = t("lab.quiz.correctMessage", { spelling, meaningKo });
    return <FeedbackPanel controller={controller} message={message} />;
  }
  return (
    <FeedbackPanel
      controller={controller}
      message={t("lab.quiz.incorrectMessage", { spelling, noteKo })}
    >
      <View style={styles.comparison}>
        {[target, confusedWords[selectedIndex]].map((word) => (
          <ClipButton
            key={word.id}
            path={word.audioMx}
            title={word.spelling}
            subtitle={word.meaningKo}
            label={t("common.listenTo", { text: `${word.spelling}, ${word.meaningKo}` })}
            variant="neutral"
            style={styles.button}
          />
        ))}
      </View>
    </FeedbackPanel>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { minWidth: "48%", flexGrow: 1, gap: 8 },
});
