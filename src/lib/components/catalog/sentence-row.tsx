import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText, { SPANISH_LANGUAGE_TAG } from "@/src/lib/components/app-text";
import ClipIconButton from "@/src/lib/components/clip-icon-button";
import Touchable from "@/src/lib/components/touchable";
import type { Expression, ExpressionExample } from "@/src/lib/schemas/content";
import { SPACING } from "@/src/lib/theme";
import MatchedExample from "./matched-example";
import PatternText from "./pattern-text";

type Props = PropsWithChildren<{
  sentence: Pick<Expression, "es" | "ko" | "parts" | "audio">;
  matchedExample?: ExpressionExample;
  onPress: () => void;
}>;

/** A Spanish sentence above its meaning, followed by `children` and a play button. */
export default function SentenceRow({
  sentence,
  matchedExample,
  onPress,
  children,
}: Props): ReactNode {
  const { es, ko, parts, audio } = sentence;
  return (
    <View style={styles.row}>
      <Touchable
        label={matchedExample === undefined ? es : `${es} ${matchedExample.es}`}
        accessibilityLanguage={SPANISH_LANGUAGE_TAG}
        accessibilityHint={matchedExample === undefined ? ko : `${ko} ${matchedExample.ko}`}
        onPress={onPress}
        style={styles.link}
      >
        <PatternText parts={parts} variant="subtitle" />
        <AppText color="textSecondary">{ko}</AppText>
        {matchedExample !== undefined && <MatchedExample example={matchedExample} />}
      </Touchable>
      {children}
      <ClipIconButton path={audio} variant="neutral" text={es} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: SPACING.cardPadding,
  },
  link: { flex: 1, paddingRight: 4, paddingVertical: 11 },
});
