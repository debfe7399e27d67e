import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText, { SPANISH_LANGUAGE_TAG } from "@/src/lib/components/app-text";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import { usePlaybackController } from "@/src/lib/contexts/playback-context";
import { catalog } from "@/src/lib/data/catalog";
import { isGapAnswer } from "@/src/lib/rules/subtitles";
import { formatTimecode } from "@/src/lib/rules/timecode";
import { getLineStart } from "@/src/lib/rules/timeline-position";
import type { Cue, SubtitleMode } from "@/src/lib/schemas/timeline";
import { MIN_TOUCH_SIZE, RADII } from "@/src/lib/theme";

type Props = {
  cue: Cue;
  mode: SubtitleMode;
  isCurrent?: boolean;
  /** Called after the seek to `cue`. */
  onSeek?: () => void;
};

function TranscriptRow({ cue, mode, isCurrent = false, onSeek }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const controller = usePlaybackController();
  const timecode = formatTimecode(getLineStart(cue));
  const placeholder = isGapAnswer(cue)
    ? t("player.transcript.gap")
    : t("player.transcript.hiddenLine", { name: catalog.characters.getById(cue.speakerId).nameKo });
  const seekHint = t("player.transcript.seek", { timecode });
  const secondaryColor = isCurrent ? "textSecondary" : "textTertiary";

  function seekToCue(): void {
    controller.seek(getLineStart(cue));
    onSeek?.();
  }

  return (
    <Touchable
      label={mode === "hidden" ? placeholder : cue.es}
      accessibilityLanguage={mode === "hidden" ? undefined : SPANISH_LANGUAGE_TAG}
      accessibilityHint={mode === "full" ? `${cue.ko} ${seekHint}` : seekHint}
      aria-selected={isCurrent}
      onPress={seekToCue}
      style={[styles.row, isCurrent && { backgroundColor: colors.primaryContainer }]}
    >
      <AppText
        variant="caption"
        color={isCurrent ? "primaryText" : "textTertiary"}
        isBold={isCurrent}
        style={[styles.timecode, mode === "full" && styles.besideFirstLine]}
      >
        {timecode}
      </AppText>
      {mode === "hidden" ? (
        <View style={styles.placeholder}>
          <Icon
            name={isGapAnswer(cue) ? "account-voice" : "eye-off-outline"}
            size={16}
            color={secondaryColor}
          />
          <AppText color={secondaryColor}>{placeholder}</AppText>
        </View>
      ) : (
        <View style={styles.text}>
          <AppText color={isCurrent ? "text" : "textSecondary"} isBold isSpanish>
            {cue.es}
          </AppText>
          {mode === "full" && (
            <AppText variant="caption" color={secondaryColor}>
              {cue.ko}
            </AppText>
          )}
        </View>
      )}
    </Touchable>
  );
}

export default memo(TranscriptRow);

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.thumbnail,
  },
  timecode: { fontVariant: ["tabular-nums"] },
  besideFirstLine: { alignSelf: "flex-start", marginTop: 2 },
  text: { flex: 1 },
  placeholder: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6 },
});
