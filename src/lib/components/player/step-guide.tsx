import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Badge from "@/src/lib/components/badge";
import FadeIn from "@/src/lib/components/fade-in";
import Icon, { type IconName } from "@/src/lib/components/icon";
import { usePlayback } from "@/src/lib/contexts/playback-context";
import { useTimelineStep, useSubtitleState } from "@/src/lib/hooks/use-subtitle-state";
import { getMaskedWords, isAnswerRevealed, maskQuotedWords } from "@/src/lib/rules/subtitles";
import type { StepQuestion, Task } from "@/src/lib/schemas/timeline";

const TASK_ICONS: Record<Task, IconName> = {
  listen: "ear-hearing",
  answer: "help-circle",
  repeat: "account-voice",
  substitute: "swap-horizontal-bold",
  recall: "message-reply-text",
  localReply: "map-marker",
  conjugate: "puzzle",
  contrast: "waveform",
};

function QuestionAnswer({ question }: { question: StepQuestion }): ReactNode {
  const { t } = useTranslation();
  return (
    <FadeIn style={styles.answer}>
      <Badge title={t("player.answer")} variant="success" icon="check" />
      <AppText variant="subtitle" color="success">
        {question.answerKo}
      </AppText>
      <AppText color="textSecondary" isSpanish>
        {question.answerEs}
      </AppText>
    </FadeIn>
  );
}

/** A note often quotes the pattern, so a gap masks its answer here too. */
function StepNote({ noteKo }: { noteKo: string }): ReactNode {
  const subtitleState = useSubtitleState();
  const { cue, step, isAnswerHidden } = subtitleState;
  const answerWords = isAnswerHidden ? getMaskedWords(cue, step, subtitleState) : [];
  return (
    <AppText variant="caption" color="textSecondary">
      {maskQuotedWords(noteKo, answerWords)}
    </AppText>
  );
}

/** Says what to do in the current step, with the step's note or its listening question. */
export default function StepGuide(): ReactNode {
  const { t } = useTranslation();
  const step = useTimelineStep();
  const isQuestionAnswerShown = usePlayback(({ positionSec }) =>
    isAnswerRevealed(step, positionSec),
  );
  const { task, noteKo, question } = step;
  return (
    <FadeIn key={step.startSec} style={styles.guide}>
      <View style={styles.instruction}>
        <Icon name={TASK_ICONS[task]} size={18} color="primaryText" />
        <AppText color="primaryText" isBold style={styles.instructionText}>
          {t(`player.tasks.${task}`)}
        </AppText>
      </View>
      {noteKo !== null && <StepNote noteKo={noteKo} />}
      {question !== null && <AppText variant="subtitle">{question.ko}</AppText>}
      {question !== null && isQuestionAnswerShown && <QuestionAnswer question={question} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  guide: { gap: 2, paddingHorizontal: 4 },
  instruction: { flexDirection: "row", alignItems: "center", gap: 6 },
  instructionText: { flex: 1 },
  answer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
});
