import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import CloseButton from "@/src/lib/components/close-button";
import Dialog from "@/src/lib/components/dialog";
import HeaderRow from "@/src/lib/components/header-row";
import PracticeTimer from "@/src/lib/components/practice-timer";
import Screen from "@/src/lib/components/screen";
import StepProgress from "@/src/lib/components/step-progress";
import { useClipPlayer } from "@/src/lib/hooks/use-clip-player";
import { useLeaveConfirmation } from "@/src/lib/hooks/use-leave-confirmation";
import { useQuiz, type QuizController } from "@/src/lib/hooks/use-quiz";
import { useQuizAutoAdvance } from "@/src/lib/hooks/use-quiz-auto-advance";
import {
  getCurrentStep,
  isAnswerCorrect,
  isQuizFinished,
  type Question,
  type QuizStep,
} from "@/src/lib/rules/quiz";
import type { QuizSource } from "@/src/lib/rules/quiz-attempts";

type Props<Prompt> = {
  source: QuizSource;
  /** Called for the first attempt and for each retry. */
  buildQuestions: () => Question<Prompt>[];
  /** Returns the clips to play when a question appears or is answered. Must be a stable reference. */
  getClipPaths: (step: QuizStep<Prompt>) => string[];
  renderQuestion: (controller: QuizController<Prompt>) => ReactNode;
  renderResult: (controller: QuizController<Prompt>) => ReactNode;
};

type ActiveQuizProps<Prompt> = Pick<Props<Prompt>, "getClipPaths" | "renderQuestion"> & {
  controller: QuizController<Prompt>;
};

function ActiveQuiz<Prompt>({
  controller,
  getClipPaths,
  renderQuestion,
}: ActiveQuizProps<Prompt>): ReactNode {
  const { t } = useTranslation();
  const { playClips, stopClips } = useClipPlayer();
  const { quiz, showNextQuestion } = controller;
  const step = getCurrentStep(quiz);
  const { question, selectedIndex } = step;
  const leaveConfirmation = useLeaveConfirmation(quiz.selectedIndices.length > 0);
  useQuizAutoAdvance(isAnswerCorrect(step) && !leaveConfirmation.isPending, showNextQuestion);

  useEffect(() => {
    playClips(getClipPaths({ question, selectedIndex }));
    return stopClips;
  }, [question, selectedIndex, getClipPaths, playClips, stopClips]);

  return (
    <>
      <HeaderRow>
        <CloseButton />
        <StepProgress
          current={quiz.questionIndex + 1}
          total={quiz.questions.length}
          style={styles.progress}
        />
      </HeaderRow>
      {renderQuestion(controller)}
      {leaveConfirmation.isPending && (
        <Dialog
          pose="puzzled"
          title={t("quiz.leave.title")}
          message={t("quiz.leave.message")}
          dismissTitle={t("quiz.leave.cancel")}
          onDismiss={leaveConfirmation.cancelLeave}
          action={{
            title: t("quiz.leave.confirm"),
            onPress: leaveConfirmation.confirmLeave,
            isDestructive: true,
          }}
        />
      )}
    </>
  );
}

/** Runs a lab quiz, a verb quiz or a mission, from the first question to the saved result. */
export default function QuizView<Prompt>({
  source,
  buildQuestions,
  getClipPaths,
  renderQuestion,
  renderResult,
}: Props<Prompt>): ReactNode {
  const controller = useQuiz(source, buildQuestions);
  const isFinished = isQuizFinished(controller.quiz);
  return (
    <Screen hasBottomInset={isFinished}>
      <PracticeTimer>
        {isFinished ? (
          renderResult(controller)
        ) : (
          <ActiveQuiz
            controller={controller}
            getClipPaths={getClipPaths}
            renderQuestion={renderQuestion}
          />
        )}
      </PracticeTimer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, marginLeft: 8, marginRight: 14 },
});
