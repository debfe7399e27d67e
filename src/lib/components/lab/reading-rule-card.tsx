import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText, { SPANISH_LANGUAGE_TAG } from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import PatternText from "@/src/lib/components/catalog/pattern-text";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import { useClipPlayer, useIsClipPlaying } from "@/src/lib/hooks/use-clip-player";
import type { ReadingRule } from "@/src/lib/schemas/content";
import { RADII } from "@/src/lib/theme";

type ExampleButtonProps = { example: ReadingRule["examples"][number] };

function ExampleButton({ example }: ExampleButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { playClips } = useClipPlayer();
  const isPlaying = useIsClipPlaying(example.audio);
  return (
    <Touchable
      label={example.es}
      accessibilityLanguage={SPANISH_LANGUAGE_TAG}
      accessibilityHint={t("common.listenTo", { text: example.ko })}
      onPress={() => playClips([example.audio])}
      style={[
        styles.example,
        { backgroundColor: isPlaying ? colors.primaryContainer : colors.background },
      ]}
    >
      <View style={styles.exampleText}>
        <PatternText parts={example.parts} variant="subtitle" />
        <AppText variant="caption" color="textSecondary">
          {example.ko}
        </AppText>
      </View>
      <Icon name={isPlaying ? "waveform" : "volume-high"} size={20} color="primaryText" />
    </Touchable>
  );
}

type Props = { rule: ReadingRule };

export default function ReadingRuleCard({ rule }: Props): ReactNode {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={[styles.letters, { backgroundColor: colors.primaryContainer }]}>
          <AppText variant="title" color="primaryText" isSpanish style={styles.lettersText}>
            {rule.letters}
          </AppText>
        </View>
        <AppText role="heading" variant="subtitle" style={styles.title}>
          {rule.titleKo}
        </AppText>
      </View>
      <AppText color="textSecondary">{rule.noteKo}</AppText>
      <View style={styles.examples}>
        {rule.examples.map((example) => (
          <ExampleButton key={example.es} example={example} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: "row", alignItems: "center", gap: 10 },
  letters: {
    minWidth: 40,
    alignItems: "center",
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.thumbnail,
  },
  lettersText: { letterSpacing: 0.8 },
  title: { flex: 1 },
  examples: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  example: {
    minWidth: "48%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.thumbnail,
  },
  exampleText: { flexGrow: 1 },
});
