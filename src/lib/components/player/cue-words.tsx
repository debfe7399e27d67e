import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPANISH_LANGUAGE_TAG } from "@/src/lib/components/app-text";
import Touchable from "@/src/lib/components/touchable";
import { usePlayback, useTimeline } from "@/src/lib/contexts/playback-context";
import { useIsCompactHeight } from "@/src/lib/hooks/use-is-compact-height";
import {
  formatMaskedText,
  getAnswerWords,
  groupWordsByGloss,
  isAnswerRevealed,
  type WordGroup,
} from "@/src/lib/rules/subtitles";
import type { Cue, CueWord } from "@/src/lib/schemas/timeline";
import { MIN_TOUCH_SIZE, TEXT_STYLES } from "@/src/lib/theme";
import SpokenWord from "./spoken-word";

type Props = { cue: Cue; maskedWords: CueWord[]; onSelect: (group: WordGroup) => void };

/** The Spanish of `cue`. Each visible word or fixed phrase is a button. */
export default function CueWords({ cue, maskedWords, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const variant = useIsCompactHeight() ? "title" : "headline";
  const step = useTimeline().steps[cue.stepIndex];
  const isQuestionAnswerShown = usePlayback(({ positionSec }) =>
    isAnswerRevealed(step, positionSec),
  );
  const answerWords = isQuestionAnswerShown ? getAnswerWords(cue, step) : [];
  // Later siblings are hit-tested first, so a top slop would take taps from the row above.
  const hitSlop = { bottom: MIN_TOUCH_SIZE - TEXT_STYLES[variant].lineHeight };

  function renderWord(word: CueWord): ReactNode {
    return (
      <SpokenWord
        key={cue.words.indexOf(word)}
        word={word}
        variant={variant}
        isMasked={maskedWords.includes(word)}
        isStressMarked={cue.isSlow}
        isAnswer={answerWords.includes(word)}
      />
    );
  }

  function renderGroup(group: WordGroup, index: number): ReactNode {
    const { words, gloss } = group;
    if (words.some((word) => maskedWords.includes(word))) {
      const label = formatMaskedText(words, maskedWords, t("player.subtitles.maskedWord"));
      return (
        <View key={index} accessible role="img" aria-label={label} style={styles.group}>
          {words.map(renderWord)}
        </View>
      );
    }
    return (
      <Touchable
        key={index}
        label={gloss.es}
        accessibilityLanguage={SPANISH_LANGUAGE_TAG}
        accessibilityHint={t("player.wordHelp.open")}
        hitSlop={hitSlop}
        onPress={() => onSelect(group)}
        style={styles.group}
      >
        {words.map(renderWord)}
      </Touchable>
    );
  }

  if (maskedWords.length === cue.words.length) {
    return (
      <View accessible role="img" aria-label={t("player.subtitles.hiddenLine")} style={styles.line}>
        {cue.words.map(renderWord)}
      </View>
    );
  }
  return <View style={styles.line}>{groupWordsByGloss(cue).map(renderGroup)}</View>;
}

const styles = StyleSheet.create({
  // The negative margin aligns the text, not the padding of its highlight, with the card's content.
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginHorizontal: -3 },
  group: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
});
