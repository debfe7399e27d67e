import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { BUTTON_COLORS } from "@/src/lib/components/button";
import Card from "@/src/lib/components/card";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import { useClipPlayer, useIsClipPlaying } from "@/src/lib/hooks/use-clip-player";
import type { PronWord } from "@/src/lib/schemas/content";
import { MIN_TOUCH_SIZE, RADII } from "@/src/lib/theme";
import StressedSpelling from "./stressed-spelling";

/** Above either limit, a card takes a whole row. */
const MAX_HALF_WIDTH_LETTER_COUNT = 5;
const MAX_HALF_WIDTH_FONT_SCALE = 1.15;

type AccentButtonProps = { word: PronWord; accent: "mexico" | "spain" };

/** Narrower than `ClipButton`, so that two fit a half-width card. */
function AccentButton({ word, accent }: AccentButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { playClips } = useClipPlayer();
  const path = accent === "mexico" ? word.audioMx : word.audioEs;
  const isPlaying = useIsClipPlaying(path);
  const idleVariant = accent === "mexico" ? "tonal" : "neutral";
  const { fill, content } = BUTTON_COLORS[isPlaying ? "primary" : idleVariant];
  const title = t(`lab.accents.${accent}`);
  return (
    <Touchable
      label={t("lab.listenInAccent", { spelling: word.spelling, accent: title })}
      onPress={() => playClips([path])}
      style={[styles.button, { backgroundColor: colors[fill] }]}
    >
      <Icon name={isPlaying ? "waveform" : "play"} size={16} color={content} />
      <AppText variant="caption" color={content} isBold>
        {title}
      </AppText>
    </Touchable>
  );
}

type Props = { word: PronWord };

export default function WordCard({ word }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isFullWidth =
    word.spelling.length > MAX_HALF_WIDTH_LETTER_COUNT || fontScale > MAX_HALF_WIDTH_FONT_SCALE;
  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidth]}>
      <View style={styles.text}>
        <View style={styles.heading}>
          <StressedSpelling word={word} />
          <AppText variant="caption" color="textSecondary" isBold>
            {word.meaningKo}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {word.noteKo}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <AccentButton word={word} accent="mexico" />
        <AccentButton word={word} accent="spain" />
      </View>
      <AppText
        variant="label"
        color={word.hasAccentDifference ? "info" : "textTertiary"}
        isBold={word.hasAccentDifference}
        isCentered
      >
        {word.hasAccentDifference ? t("lab.accentsDiffer") : t("lab.accentsMatch")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: "40%", gap: 6, padding: 10 },
  fullWidth: { flexBasis: "100%" },
  text: { flexGrow: 1, gap: 4, paddingHorizontal: 4, paddingBottom: 4 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
  },
  buttons: { flexDirection: "row", gap: 4 },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    borderRadius: RADII.thumbnail,
  },
});
