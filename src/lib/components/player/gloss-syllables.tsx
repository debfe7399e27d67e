import { Fragment, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useColors } from "@/src/lib/contexts/colors-context";
import { getStressIndex, splitSyllables } from "@/src/lib/rules/syllables";
import { FONT_FAMILIES } from "@/src/lib/theme";

function WordSyllables({ word }: { word: string }): ReactNode {
  const colors = useColors();
  const syllables = splitSyllables(word);
  const stressIndex = syllables.length > 1 ? getStressIndex(word) : null;
  return (
    <AppText variant="display" isSpanish aria-label={word}>
      {syllables.map((syllable, index) => (
        <Fragment key={index}>
          {index > 0 && <Text style={[styles.separator, { color: colors.outline }]}>·</Text>}
          <Text style={index === stressIndex && [styles.stressed, { color: colors.primaryText }]}>
            {syllable}
          </Text>
        </Fragment>
      ))}
    </AppText>
  );
}

type Props = { text: string };

/** A word or phrase in syllables. Each word of two or more syllables has its stress marked. */
export default function GlossSyllables({ text }: Props): ReactNode {
  return (
    <View style={styles.words}>
      {text.split(" ").map((word, index) => (
        <WordSyllables key={index} word={word} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 12 },
  separator: { fontFamily: FONT_FAMILIES.medium },
  stressed: { textDecorationLine: "underline" },
});
