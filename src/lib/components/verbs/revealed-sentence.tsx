import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useColors } from "@/src/lib/contexts/colors-context";
import { splitAroundForm } from "@/src/lib/rules/verb-sentence";
import type { VerbSentence } from "@/src/lib/schemas/content";
import type { TextVariant } from "@/src/lib/theme";

type Props = { sentence: VerbSentence; variant: TextVariant };

/** The sentence with its verb form coloured, and the ending or irregular stem underlined. */
export default function RevealedSentence({ sentence, variant }: Props): ReactNode {
  const colors = useColors();
  const { prefix, suffix } = splitAroundForm(sentence);
  return (
    <AppText variant={variant} isSpanish>
      {prefix}
      {sentence.formParts.map(({ text, isPattern }, index) => (
        <Text key={index} style={[{ color: colors.primaryText }, isPattern && styles.marked]}>
          {text}
        </Text>
      ))}
      {suffix}
    </AppText>
  );
}

const styles = StyleSheet.create({
  marked: { textDecorationLine: "underline" },
});
