import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import PatternLabel from "@/src/lib/components/catalog/pattern-label";
import FadeIn from "@/src/lib/components/fade-in";
import { useColors } from "@/src/lib/contexts/colors-context";
import {
  usePlayback,
  usePlaybackController,
  useTimeline,
} from "@/src/lib/contexts/playback-context";
import { useIsCompactHeight } from "@/src/lib/hooks/use-is-compact-height";
import { useSubtitleState } from "@/src/lib/hooks/use-subtitle-state";
import { getMaskedWords, type WordGroup } from "@/src/lib/rules/subtitles";
import CueFootnote from "./cue-footnote";
import CueHeader from "./cue-header";
import CueWords from "./cue-words";
import GapCountdown from "./gap-countdown";
import WordHelpHint from "./word-help-hint";
import WordHelpSheet, { type WordSelection } from "./word-help-sheet";

/** The current subtitle. */
export default function CueCard(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const controller = usePlaybackController();
  const isCompact = useIsCompactHeight();
  const { steps } = useTimeline();
  const subtitleState = useSubtitleState();
  const [selection, setSelection] = useState<WordSelection | null>(null);
  const { cue, cueIndex, step, mode, isModeAutomatic, isInGap, isAnswerHidden } = subtitleState;
  const isCueRevealed = usePlayback(({ revealedCue }) => revealedCue === cue);
  const maskedWords = isCueRevealed ? [] : getMaskedWords(cue, step, subtitleState);
  const hasVisibleWords = maskedWords.length < cue.words.length;
  const previousMode = cue.stepIndex === 0 ? "full" : steps[cue.stepIndex - 1].subtitleMode;
  const hasReason =
    isModeAutomatic && !isCueRevealed && (mode !== "full" || previousMode !== "full");

  function openWordHelp(group: WordGroup): void {
    controller.pause();
    setSelection({ cue, group, isAnswerHidden });
  }

  return (
    <Card
      testID="current-subtitle"
      style={[styles.card, isInGap && { borderColor: colors.primary }]}
    >
      {isInGap ? <GapCountdown cue={cue} /> : <CueHeader cueIndex={cueIndex} />}
      <FadeIn key={cueIndex} style={isCompact ? styles.compactLines : styles.lines}>
        <CueWords cue={cue} maskedWords={maskedWords} onSelect={openWordHelp} />
        {mode === "full" && !isAnswerHidden && cue.pattern !== null && (
          <PatternLabel pattern={cue.pattern} />
        )}
        {(mode === "full" || isAnswerHidden) && (
          <AppText
            variant={isCompact ? "body" : "bodyLarge"}
            color={isAnswerHidden ? "text" : "textSecondary"}
          >
            {cue.ko}
          </AppText>
        )}
      </FadeIn>
      {hasReason && (
        <CueFootnote icon="subtitles-outline" text={t(`player.subtitles.reasons.${mode}`)} />
      )}
      {hasVisibleWords && <WordHelpHint isFirstStep={cue.stepIndex === 0} />}
      {selection !== null && <WordHelpSheet {...selection} onDismiss={() => setSelection(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  lines: { gap: 6 },
  compactLines: { gap: 4 },
});
