import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import ChoiceButton from "@/src/lib/components/quiz/choice-button";
import EndAnchoredScrollView from "@/src/lib/components/quiz/end-anchored-scroll-view";
import FeedbackPanel from "@/src/lib/components/quiz/feedback-panel";
import QuizPanel from "@/src/lib/components/quiz/quiz-panel";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import type { QuizController } from "@/src/lib/hooks/use-quiz";
import type { MissionPrompt } from "@/src/lib/rules/mission-questions";
import { getCurrentStep, getReachedSteps } from "@/src/lib/rules/quiz";
import type { Mission } from "@/src/lib/schemas/content";
import ChatTurn from "./chat-turn";
import MissionBriefing from "./mission-briefing";

type PanelProps = { controller: QuizController<MissionPrompt> };

function ReplyPanel({ controller: { quiz, selectChoice } }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const { prompt, choices } = getCurrentStep(quiz).question;
  useAnnouncement(prompt.intentKo);
  return (
    <QuizPanel>
      <View style={styles.intent}>
        <AppText role="heading" variant="caption" color="primaryText" isBold>
          {t("missions.replyTitle")}
        </AppText>
        <AppText isBold>{prompt.intentKo}</AppText>
      </View>
      {choices.map((choice, index) => (
        <ChoiceButton
          key={choice}
          title={choice}
          choiceIndex={index}
          state="default"
          isSpanish
          isCompact
          onPress={() => selectChoice(index)}
        />
      ))}
    </QuizPanel>
  );
}

function ReplyFeedback({
  controller,
  selectedIndex,
}: PanelProps & { selectedIndex: number }): ReactNode {
  const { t } = useTranslation();
  const explanation = getCurrentStep(controller.quiz).question.prompt.explanations[selectedIndex];
  return (
    <FeedbackPanel
      controller={controller}
      incorrectTitle={explanation === null ? undefined : t(`missions.faults.${explanation.fault}`)}
      message={explanation?.ko ?? t("missions.correctMessage")}
      nextTitle={t("missions.continue")}
    />
  );
}

type Props = PanelProps & { mission: Mission };

export default function MissionChat({ mission, controller }: Props): ReactNode {
  const { selectedIndex } = getCurrentStep(controller.quiz);
  return (
    <>
      <EndAnchoredScrollView>
        <MissionBriefing mission={mission} />
        {getReachedSteps(controller.quiz).map((step, index) => (
          <ChatTurn key={index} {...step} />
        ))}
      </EndAnchoredScrollView>
      {selectedIndex === undefined ? (
        <ReplyPanel controller={controller} />
      ) : (
        <ReplyFeedback controller={controller} selectedIndex={selectedIndex} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  intent: { gap: 2, paddingHorizontal: 4, paddingBottom: 2 },
});
