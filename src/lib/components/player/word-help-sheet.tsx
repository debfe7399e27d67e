import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import PatternText from "@/src/lib/components/catalog/pattern-text";
import Sheet from "@/src/lib/components/sheet";
import { useColors } from "@/src/lib/contexts/colors-context";
import { usePlaybackController } from "@/src/lib/contexts/playback-context";
import type { WordGroup } from "@/src/lib/rules/subtitles";
import { getStressIndex, splitSyllables } from "@/src/lib/rules/syllables";
import { getSpeechStart } from "@/src/lib/rules/timeline-position";
import type { Cue } from "@/src/lib/schemas/timeline";
import { RADII } from "@/src/lib/theme";
import GlossSyllables from "./gloss-syllables";

export type WordSelection = {
  cue: Cue;
  group: WordGroup;
  /** True if part of `cue` is masked, so that the sheet must not quote or play it. */
  isAnswerHidden: boolean;
};

type DetailRowProps = { name: string; children: ReactNode };

function DetailRow({ name, children }: DetailRowProps): ReactNode {
  return (
    <View style={styles.detail}>
      <AppText variant="caption" color="textTertiary" isBold style={styles.detailName}>
        {name}
      </AppText>
      <View style={styles.detailValue}>{children}</View>
    </View>
  );
}

type Props = WordSelection & { onDismiss: () => void };

export default function WordHelpSheet({ cue, group, isAnswerHidden, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const controller = usePlaybackController();
  const { gloss, words } = group;
  const isInflected = gloss.lemma.toLowerCase() !== gloss.es.toLowerCase();
  const stressedSyllables = gloss.es
    .split(" ")
    .filter((word) => splitSyllables(word).length > 1)
    .map((word) => splitSyllables(word)[getStressIndex(word)]);
  const sentenceParts = cue.words.map((word) => ({
    text: `${word.text} `,
    isPattern: words.includes(word),
  }));

  function resumePlayback(): void {
    onDismiss();
    controller.play();
  }

  function replayLine(): void {
    controller.seek(getSpeechStart(cue));
    resumePlayback();
  }

  return (
    <Sheet
      title={t(words.length > 1 ? "player.wordHelp.phraseTitle" : "player.wordHelp.wordTitle")}
      onDismiss={onDismiss}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.definition, { backgroundColor: colors.background }]}>
          <GlossSyllables text={gloss.es} />
          <AppText variant="title" isCentered>
            {gloss.ko}
          </AppText>
        </View>
        {isInflected && (
          <DetailRow name={t("player.wordHelp.lemma")}>
            <AppText isBold isSpanish>
              {gloss.lemma}
            </AppText>
          </DetailRow>
        )}
        <DetailRow name={t("player.wordHelp.stress")}>
          <AppText>
            {stressedSyllables.length === 0
              ? t("player.wordHelp.monosyllabic")
              : t("player.wordHelp.stressedSyllables", { syllables: stressedSyllables.join(", ") })}
          </AppText>
        </DetailRow>
        {!isAnswerHidden && (
          <DetailRow name={t("player.wordHelp.sentence")}>
            <PatternText parts={sentenceParts} isBold />
            <AppText variant="caption" color="textSecondary">
              {cue.ko}
            </AppText>
          </DetailRow>
        )}
      </ScrollView>
      <View style={styles.buttons}>
        {!isAnswerHidden && (
          <Button
            title={t("player.wordHelp.replayLine")}
            variant="neutral"
            onPress={replayLine}
            style={styles.button}
          />
        )}
        <Button
          title={t("player.wordHelp.resume")}
          icon="play"
          onPress={resumePlayback}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingBottom: 10 },
  definition: { alignItems: "center", gap: 6, padding: 18, borderRadius: RADII.card },
  detail: { flexDirection: "row", gap: 12, paddingHorizontal: 4 },
  detailName: { minWidth: 44, paddingTop: 2 },
  detailValue: { flex: 1 },
  buttons: { flexDirection: "row", gap: 8 },
  button: { flex: 1 },
});
