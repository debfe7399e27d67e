import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePlayback } from "@/src/lib/contexts/playback-context";
import { useRecords } from "@/src/lib/contexts/records-context";
import CueFootnote from "./cue-footnote";

const ONBOARDING_EPISODE_COUNT = 3;

type Props = { isFirstStep: boolean };

/** Says that words can be tapped: while paused, and as each of a learner's first episodes opens. */
export default function WordHelpHint({ isFirstStep }: Props): ReactNode {
  const { t } = useTranslation();
  const isPaused = usePlayback(({ status }) => status === "paused");
  const isNewLearner = useRecords(
    ({ episodeProgress }) =>
      episodeProgress.filter(({ completed }) => completed).length < ONBOARDING_EPISODE_COUNT,
  );
  const isVisible = isPaused || (isNewLearner && isFirstStep);
  return isVisible && <CueFootnote icon="gesture-tap" text={t("player.wordHelp.hint")} />;
}
