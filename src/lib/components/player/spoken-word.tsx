import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useColors } from "@/src/lib/contexts/colors-context";
import { usePlayback } from "@/src/lib/contexts/playback-context";
import { getStressIndex, splitSyllables } from "@/src/lib/rules/syllables";
import type { CueWord } from "@/src/lib/schemas/timeline";
import { RADII, type ColorName, type TextVariant } from "@/src/lib/theme";
import WordMask from "./word-mask";

function underlineStressedSyllable(text: string): ReactNode {
  const syllables = splitSyllables(text);
  if (syllables.length === 1) return text;
  const stressIndex = getStressIndex(text);
  return syllables.map((syllable, index) => (
    <Text key={index} style={index === stressIndex && styles.underlined}>
      {syllable}
    </Text>
  ));
}

type Props = {
  word: CueWord;
  variant: TextVariant;
  isMasked: boolean;
  isStressMarked: boolean;
  /** True if the word answers the step's question, and that answer is shown. */
  isAnswer: boolean;
};

/** One word of the subtitle, highlighted while it is spoken. */
export default function SpokenWord({
  word,
  variant,
  isMasked,
  isStressMarked,
  isAnswer,
}: Props): ReactNode {
  const colors = useColors();
  const isSpoken = usePlayback(
    ({ positionSec }) => word.startSec <= positionSec && positionSec < word.endSec,
  );
  if (isMasked) return <WordMask word={word} variant={variant} isHighlighted={isSpoken} />;

  const patternColor: ColorName = word.isPattern ? "primaryText" : "text";
  return (
    <AppText
      variant={variant}
      color={isAnswer ? "success" : patternColor}
      isSpanish
      style={[
        styles.word,
        isSpoken && {
          backgroundColor: isAnswer ? colors.successContainer : colors.primaryContainer,
        },
        isAnswer && styles.underlined,
      ]}
    >
      {isStressMarked ? underlineStressedSyllable(word.text) : word.text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  word: { paddingHorizontal: 3, borderRadius: RADII.badge, overflow: "hidden" },
  underlined: { textDecorationLine: "underline" },
});
