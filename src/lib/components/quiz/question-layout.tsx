import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import FadeIn from "@/src/lib/components/fade-in";
import Mascot from "@/src/lib/components/mascot";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import type { QuizController } from "@/src/lib/hooks/use-quiz";
import { getCurrentStep, type QuizStep } from "@/src/lib/rules/quiz";
import ChoiceButton, { type ChoiceState } from "./choice-button";
import EndAnchoredScrollView from "./end-anchored-scroll-view";
import QuizPanel from "./quiz-panel";

function getChoiceState(step: QuizStep<unknown>, choiceIndex: number): ChoiceState {
  if (step.selectedIndex === undefined) return "default";
  if (choiceIndex === step.question.correctIndex) return "correct";
  return choiceIndex === step.selectedIndex ? "incorrect" : "disabled";
}

type Props = PropsWithChildren<{
  controller: QuizController<unknown>;
  title: string;
  /** Shown in place of the feedback until the question is answered. */
  hint: string;
  choiceTitles: string[];
  areChoicesSpanish: boolean;
  renderFeedback: (selectedIndex: number) => ReactNode;
}>;

/** Lays out one question of the lab or verb quiz, with `children` as its prompt. */
export default function QuestionLayout({
  controller: { quiz, selectChoice },
  title,
  hint,
  choiceTitles,
  areChoicesSpanish,
  renderFeedback,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const step = getCurrentStep(quiz);
  const progress = t("common.progress", {
    current: quiz.questionIndex + 1,
    total: quiz.questions.length,
  });
  useAnnouncement(`${progress}, ${title}`);
  return (
    <>
      <EndAnchoredScrollView key={quiz.questionIndex} isAnchored={step.selectedIndex !== undefined}>
        <FadeIn style={styles.question}>
          <AppText role="heading" variant="headline" style={styles.title}>
            {title}
          </AppText>
          {children}
          {choiceTitles.map((choiceTitle, index) => (
            <ChoiceButton
              key={choiceTitle}
              title={choiceTitle}
              choiceIndex={index}
              state={getChoiceState(step, index)}
              isSpanish={areChoicesSpanish}
              onPress={() => selectChoice(index)}
            />
          ))}
        </FadeIn>
      </EndAnchoredScrollView>
      {step.selectedIndex === undefined ? (
        <QuizPanel>
          <View style={styles.hintRow}>
            <AppText color="textSecondary" style={styles.hint}>
              {hint}
            </AppText>
            <Mascot pose="listening" size={56} />
          </View>
        </QuizPanel>
      ) : (
        renderFeedback(step.selectedIndex)
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: 8 },
  title: { paddingHorizontal: 4, paddingTop: 4 },
  hintRow: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 4 },
  hint: { flex: 1 },
});
