import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import FadeIn from "@/src/lib/components/fade-in";
import Icon from "@/src/lib/components/icon";
import PatternLabel from "@/src/lib/components/pattern-label";
import { useColors } from "@/src/lib/contexts/colors-context";
import { usePlaybackController, useTimeline } from "@/src/lib/contexts/playback-context";
import { useIsCompactHeight } from "@/src/lib/hooks/use-is-compact-height";
import { useSubtitleState } from "@/src/lib/hooks/use-subtitle-state";
import { getMaskedWords, isGapAnswer, type WordGroup } from "@/src/lib/rules/subtitles";
import type { SubtitleMode } from "@/src/lib/schemas/timeline";
import CueHeader from "./cue-header";
import CueWords from "./cue-words";
import GapCountdown from "./gap-countdown";
import WordHelpSheet, { type WordSelection } from "./word-help-sheet";

function SubtitleReason({ mode }: { mode: SubtitleMode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.reason}>
      <Icon name="subtitles-outline" size={16} color="textTertiary" />
      <AppText variant="caption" color="textTertiary" style={styles.reasonText}>
        {t(`player.subtitles.reasons.${mode}`)}
      </AppText>
    </View>
  );
}

/** The current subtitle. */
export default function CueCard(): ReactNode {
  const colors = useColors();
  const controller = usePlaybackController();
  const isCompact = useIsCompactHeight();
  const { steps } = useTimeline();
  const subtitleState = useSubtitleState();
  const [selection, setSelection] = useState<WordSelection | null>(null);
  const { cue, cueIndex, step, mode, isModeAutomatic, isInGap } = subtitleState;
  const isAnswerHidden = isInGap && isGapAnswer(cue);
  const previousMode = cue.stepIndex === 0 ? "full" : steps[cue.stepIndex - 1].subtitleMode;
  const hasReason = isModeAutomatic && (mode !== "full" || previousMode !== "full");

  function openWordHelp(group: WordGroup): void {
    controller.pause();
    setSelection({ cue, group, isAnswerHidden });
  }

  return (
    <Card style={[styles.card, isInGap && { borderColor: colors.primary }]}>
      {isInGap ? <GapCountdown cue={cue} /> : <CueHeader cueIndex={cueIndex} />}
      <FadeIn key={cueIndex} style={isCompact ? styles.compactLines : styles.lines}>
        <CueWords
          cue={cue}
          maskedWords={getMaskedWords(cue, step, subtitleState)}
          onSelect={openWordHelp}
        />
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
      {hasReason && <SubtitleReason mode={mode} />}
      {selection !== null && <WordHelpSheet {...selection} onDismiss={() => setSelection(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  lines: { gap: 6 },
  compactLines: { gap: 4 },
  reason: { flexDirection: "row", alignItems: "center", gap: 6 },
  reasonText: { flex: 1 },
});
