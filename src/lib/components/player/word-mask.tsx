import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";
import type { CueWord } from "@/src/lib/schemas/timeline";
import { RADII, TEXT_STYLES, type TextVariant } from "@/src/lib/theme";

/** The average width of a letter, as a share of the font size. */
const LETTER_WIDTH_RATIO = 0.5;

type Props = { word: CueWord; variant: TextVariant; isHighlighted?: boolean };

/** A box about as wide as `word`. The word is not rendered, so a screen reader cannot reach it. */
export default function WordMask({ word, variant, isHighlighted = false }: Props): ReactNode {
  const colors = useColors();
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const style = {
    width: Math.max(word.text.length, 2) * fontSize * LETTER_WIDTH_RATIO,
    height: lineHeight - 4,
    backgroundColor: isHighlighted ? colors.primaryContainer : colors.background,
    borderColor: isHighlighted ? colors.primary : colors.outline,
  };
  return <View style={[styles.mask, style]} />;
}

const styles = StyleSheet.create({
  mask: {
    marginHorizontal: 3,
    marginVertical: 2,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.badge,
  },
});
