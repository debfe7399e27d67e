import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import Mascot from "@/src/lib/components/mascot";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import type { QuizController } from "@/src/lib/hooks/use-quiz";
import { getCurrentStep, isAnswerCorrect, isLastQuestion } from "@/src/lib/rules/quiz";
import QuizPanel from "./quiz-panel";

type Props = PropsWithChildren<{
  controller: QuizController<unknown>;
  /** The heading after an incorrect answer. */
  incorrectTitle?: string;
  message: string;
  nextTitle?: string;
}>;

/** Says whether the current answer is correct and why, and offers the next question. */
export default function FeedbackPanel({
  controller: { quiz, showNextQuestion },
  incorrectTitle,
  message,
  nextTitle,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isCorrect = isAnswerCorrect(getCurrentStep(quiz));
  const title = isCorrect ? t("quiz.correct") : (incorrectTitle ?? t("quiz.incorrect"));
  const buttonTitle = isLastQuestion(quiz) ? t("quiz.showResult") : (nextTitle ?? t("quiz.next"));

  useAnnouncement(`${title} ${message}`);

  return (
    <QuizPanel footer={<Button title={buttonTitle} onPress={showNextQuestion} />}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="title" color={isCorrect ? "success" : "error"}>
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        <Mascot pose={isCorrect ? "celebrating" : "puzzled"} size={80} />
      </View>
      {children}
    </QuizPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: 4 },
  text: { flex: 1, gap: 4 },
});
