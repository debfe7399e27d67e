import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import Card from "@/src/lib/components/card";
import Icon from "@/src/lib/components/icon";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import { catalog } from "@/src/lib/data/catalog";
import { playHaptic } from "@/src/lib/haptics";
import { useClipPlayer } from "@/src/lib/hooks/use-clip-player";
import { useGradeVerbSentence } from "@/src/lib/hooks/use-grade-verb-sentence";
import { useScrollIntoView } from "@/src/lib/hooks/use-scroll-into-view";
import { useTapGuard } from "@/src/lib/hooks/use-tap-guard";
import type { Verb, VerbSentence } from "@/src/lib/schemas/content";
import type { VerbResult } from "@/src/lib/schemas/records";
import VerbRow, { type VerbRowState } from "./verb-row";

type Props = { verb: Verb };

/** The five sentences of `verb`. They start masked each time the drill is mounted. */
export default function VerbDrill({ verb }: Props): ReactNode {
  const { t } = useTranslation();
  const { playClips, stopClips } = useClipPlayer();
  const gradeVerbSentence = useGradeVerbSentence();
  const { scrollViewProps, scrollIntoView } = useScrollIntoView();
  // Grading collapses a row, which moves the next row's controls under the finger.
  const runGuarded = useTapGuard();
  const [rowStates, setRowStates] = useState<Partial<Record<string, VerbRowState>>>({});
  const sentences = catalog.verbSentences.getAll().filter((sentence) => sentence.verb === verb.id);
  // `verb.noteKo` names forms, so it stays hidden while any of them is masked.
  const areAllRevealed = sentences.every(({ id }) => id in rowStates);

  useEffect(() => stopClips, [stopClips]);

  function revealSentence({ id, audio }: VerbSentence): void {
    playHaptic("selection");
    playClips([audio]);
    setRowStates({ ...rowStates, [id]: "revealed" });
  }

  function gradeSentence({ id }: VerbSentence, grade: VerbResult["last"]): void {
    gradeVerbSentence(id, grade);
    setRowStates({ ...rowStates, [id]: "graded" });
  }

  /** A revealed row grows by its grade buttons, which may end up below the viewport. */
  function handleRowLayout({ id }: VerbSentence, event: LayoutChangeEvent): void {
    if (rowStates[id] === "revealed") scrollIntoView(event.nativeEvent.layout);
  }

  function maskSentences(): void {
    stopClips();
    setRowStates({});
  }

  return (
    <ScreenScrollView {...scrollViewProps}>
      <View style={styles.heading}>
        <AppText role="heading" variant="display" isSpanish>
          {verb.id}
        </AppText>
        <AppText color="textSecondary" style={styles.meaning}>
          {verb.meaningKo}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {verb.isRegular ? t("verbs.regular") : t("verbs.irregular")}
        </AppText>
      </View>
      {sentences.map((sentence) => (
        <View key={sentence.id} onLayout={(event) => handleRowLayout(sentence, event)}>
          <VerbRow
            sentence={sentence}
            state={rowStates[sentence.id] ?? "masked"}
            onReveal={() => runGuarded(() => revealSentence(sentence))}
            onGrade={(grade) => runGuarded(() => gradeSentence(sentence, grade))}
          />
        </View>
      ))}
      <Card style={styles.note}>
        <View style={styles.noteHeading}>
          <Icon name="lightbulb-on-outline" size={20} color="accent" />
          <AppText role="heading" isBold>
            {t("verbs.noteTitle")}
          </AppText>
        </View>
        <AppText color="textSecondary">
          {areAllRevealed ? verb.noteKo : t("verbs.noteHidden")}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {t("verbs.pronounNote")}
        </AppText>
        {areAllRevealed && (
          <Button
            title={t("verbs.maskAgain")}
            icon="eye-off-outline"
            variant="neutral"
            isSmall
            onPress={() => runGuarded(maskSentences)}
          />
        )}
      </Card>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 8,
    paddingHorizontal: 4,
  },
  meaning: { flexGrow: 1 },
  note: { gap: 8 },
  noteHeading: { flexDirection: "row", alignItems: "center", gap: 6 },
});
