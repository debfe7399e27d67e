import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import Card from "@/src/lib/components/card";
import FadeIn from "@/src/lib/components/fade-in";
import { usePlaybackController } from "@/src/lib/contexts/playback-context";
import { playHaptic } from "@/src/lib/haptics";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import { useIsCompactHeight } from "@/src/lib/hooks/use-is-compact-height";
import { useSubtitleState } from "@/src/lib/hooks/use-subtitle-state";
import { formatMaskedText, getMaskedWords } from "@/src/lib/rules/subtitles";
import { SPACING } from "@/src/lib/theme";
import WordMask from "./word-mask";

/** Shows the Korean meaning while playback waits for the learner to say the Spanish. */
export default function RecallPanel(): ReactNode {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const variant = useIsCompactHeight() ? "title" : "headline";
  const subtitleState = useSubtitleState();
  const { cue, step } = subtitleState;
  const maskedWords = getMaskedWords(cue, step, subtitleState);
  useAnnouncement(t("player.recall.announcement", { meaning: cue.ko }));

  function revealAnswer(): void {
    playHaptic("selection");
    controller.playAnswer(cue);
  }

  return (
    <FadeIn style={styles.panel}>
      <Card style={styles.card}>
        <ScrollView contentContainerStyle={styles.prompt}>
          <AppText variant="caption" color="primaryText" isBold isCentered>
            {t("player.recall.instruction")}
          </AppText>
          <AppText role="heading" variant={variant} isCentered>
            {cue.ko}
          </AppText>
          <View
            accessible
            role="img"
            aria-label={formatMaskedText(cue.words, maskedWords, t("player.subtitles.maskedWord"))}
            style={styles.words}
          >
            {cue.words.map((word, index) =>
              maskedWords.includes(word) ? (
                <WordMask key={index} word={word} variant={variant} />
              ) : (
                <AppText
                  key={index}
                  variant={variant}
                  color={word.isPattern ? "primaryText" : "text"}
                  isSpanish
                  style={styles.hint}
                >
                  {word.text}
                </AppText>
              ),
            )}
          </View>
          <AppText variant="caption" color="textTertiary" isCentered>
            {t("player.recall.note")}
          </AppText>
        </ScrollView>
        <Button title={t("player.recall.reveal")} icon="volume-high" onPress={revealAnswer} />
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingHorizontal: SPACING.screenMargin, paddingVertical: 10 },
  card: { flex: 1, gap: 8, paddingVertical: 12 },
  prompt: { flexGrow: 1, justifyContent: "center", gap: 6 },
  words: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center" },
  hint: { marginHorizontal: 3 },
});
