import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import IconButton from "@/src/lib/components/icon-button";
import QuestionLayout from "@/src/lib/components/quiz/question-layout";
import { useClipPlayer, useIsClipPlaying } from "@/src/lib/hooks/use-clip-player";
import { useIsCompactHeight } from "@/src/lib/hooks/use-is-compact-height";
import type { QuizController } from "@/src/lib/hooks/use-quiz";
import { POSITION_CHOICES, type LabPrompt } from "@/src/lib/rules/lab-questions";
import { getCurrentStep, isAnswerCorrect } from "@/src/lib/rules/quiz";
import LabFeedback from "./lab-feedback";
import WordWithMeaning from "./word-with-meaning";

/** The prompt's height as a share of the window height. */
const PROMPT_HEIGHT_RATIO = 0.17;

/** `paths` holds one or two clips. */
function ReplayButton({ paths }: { paths: string[] }): ReactNode {
  const { t } = useTranslation();
  const { playClips } = useClipPlayer();
  const isFirstClipPlaying = useIsClipPlaying(paths[0]);
  const isLastClipPlaying = useIsClipPlaying(paths[paths.length - 1]);
  return (
    <View style={styles.replay}>
      <IconButton
        icon={isFirstClipPlaying || isLastClipPlaying ? "waveform" : "volume-high"}
        label={t("lab.quiz.replay")}
        variant="primary"
        size={80}
        iconSize={36}
        onPress={() => playClips(paths)}
      />
      <AppText aria-hidden variant="caption" color="textSecondary" isBold>
        {t("lab.quiz.replay")}
      </AppText>
    </View>
  );
}

type Props = { controller: QuizController<LabPrompt> };

export default function LabQuestionView({ controller }: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isCompactHeight = useIsCompactHeight();
  const step = getCurrentStep(controller.quiz);
  const { prompt, choices } = step.question;
  // The feedback on an incorrect answer has its own audio buttons and needs the prompt's space.
  const isPromptHidden =
    isCompactHeight && step.selectedIndex !== undefined && !isAnswerCorrect(step);
  const textKey = prompt.target.contrast === "number" ? "number" : prompt.kind;
  const isPositionQuestion = prompt.kind === "position";
  return (
    <QuestionLayout
      controller={controller}
      title={t(`lab.quiz.titles.${textKey}`)}
      hint={t(`lab.quiz.hints.${textKey}`)}
      choiceTitles={
        isPositionQuestion
          ? POSITION_CHOICES.map((position) => t(`lab.quiz.positions.${position}`))
          : choices
      }
      areChoicesSpanish={textKey === "word" || textKey === "syllable"}
      renderFeedback={(selectedIndex) => (
        <LabFeedback controller={controller} selectedIndex={selectedIndex} />
      )}
    >
      {!isPromptHidden && (
        <View style={[styles.prompt, { minHeight: height * PROMPT_HEIGHT_RATIO }]}>
          {isPositionQuestion && (
            <Card style={styles.target}>
              <AppText variant="caption" color="textTertiary" isBold>
                {t("lab.quiz.target")}
              </AppText>
              <WordWithMeaning word={prompt.target} />
            </Card>
          )}
          <ReplayButton paths={prompt.playedWords.map((word) => word.audioMx)} />
        </View>
      )}
    </QuestionLayout>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingVertical: 8,
  },
  target: { flex: 1, gap: 6 },
  replay: { alignItems: "center", gap: 6, paddingHorizontal: 8 },
});
