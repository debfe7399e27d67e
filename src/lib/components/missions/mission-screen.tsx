import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import NotFoundScreen from "@/src/lib/components/not-found-screen";
import MissedList from "@/src/lib/components/quiz/missed-list";
import QuizResult from "@/src/lib/components/quiz/quiz-result";
import QuizView from "@/src/lib/components/quiz/quiz-view";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { catalog } from "@/src/lib/data/catalog";
import { isTopicLocked } from "@/src/lib/rules/access";
import { buildMissionQuestions, type MissionPrompt } from "@/src/lib/rules/mission-questions";
import { getMissedQuestions, type QuizStep } from "@/src/lib/rules/quiz";
import MissionChat from "./mission-chat";
import RegisterNoteCard from "./register-note-card";
import TranslatedLine from "./translated-line";

/** Smaller than in a quiz, to leave room for the register note. */
const RESULT_MASCOT_RATIO = 0.17;

/** Whichever choice is selected, the chat continues with the correct reply. */
function getClipPaths({ question, selectedIndex }: QuizStep<MissionPrompt>): string[] {
  return [selectedIndex === undefined ? question.prompt.audio : question.prompt.replyAudio];
}

type Props = { missionId: string };

export default function MissionScreen({ missionId }: Props): ReactNode {
  const { t } = useTranslation();
  const isUnlocked = useIsUnlocked();
  const mission = catalog.missions.findById(missionId);
  if (mission === undefined) return <NotFoundScreen />;
  if (isTopicLocked(mission.topicId, isUnlocked)) return <Redirect href="/unlock" />;
  return (
    <QuizView
      key={mission.id}
      source={{ kind: "mission", refId: mission.id }}
      buildQuestions={() => buildMissionQuestions(mission, Math.random)}
      getClipPaths={getClipPaths}
      renderQuestion={(controller) => <MissionChat mission={mission} controller={controller} />}
      renderResult={(controller) => (
        <QuizResult controller={controller} mascotRatio={RESULT_MASCOT_RATIO} suggestsRetry={false}>
          <RegisterNoteCard registerNote={mission.registerNote} />
          <MissedList
            title={t("missions.missedTitle")}
            items={getMissedQuestions(controller.quiz).map(({ prompt, choices, correctIndex }) => ({
              es: choices[correctIndex],
              audio: prompt.replyAudio,
              content: <TranslatedLine es={choices[correctIndex]} ko={prompt.replyKo} />,
            }))}
          />
        </QuizResult>
      )}
    />
  );
}
