import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Icon, { type IconName } from "@/src/lib/components/icon";
import { useColors } from "@/src/lib/contexts/colors-context";
import { usePlayback, usePlaybackController } from "@/src/lib/contexts/playback-context";
import { useRecords, useRecordsStore } from "@/src/lib/contexts/records-context";
import { updateSettings } from "@/src/lib/data/actions/settings";
import { useSubtitleMode } from "@/src/lib/hooks/use-subtitle-state";
import { getNextSubtitleMode, SUBTITLE_MODES } from "@/src/lib/rules/subtitles";
import type { SubtitleMode } from "@/src/lib/schemas/timeline";
import PlayerOption from "./player-option";
import RateOption from "./rate-option";

const SUBTITLE_ICONS: Record<SubtitleMode, IconName> = {
  full: "subtitles",
  spanish: "subtitles-outline",
  hidden: "eye-off-outline",
};

function RepeatOption(): ReactNode {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const isOn = usePlayback((state) => state.isRepeatingLine);
  return (
    <PlayerOption
      title={t("player.repeatLine")}
      isOn={isOn}
      onPress={() => controller.setIsRepeatingLine(!isOn)}
    >
      <Icon name="repeat-once" size={22} color={isOn ? "primaryText" : "textSecondary"} />
    </PlayerOption>
  );
}

function SubtitleOption(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const controller = usePlaybackController();
  const { mode } = useSubtitleMode();
  return (
    <PlayerOption
      title={t(`player.subtitles.modes.${mode}`)}
      hint={t("player.subtitles.hint")}
      onPress={() => controller.selectSubtitleMode(getNextSubtitleMode(mode))}
    >
      <Icon name={SUBTITLE_ICONS[mode]} size={22} />
      <View style={styles.dots}>
        {SUBTITLE_MODES.map((dotMode) => (
          <View
            key={dotMode}
            style={[
              styles.dot,
              { backgroundColor: dotMode === mode ? colors.primary : colors.border },
            ]}
          />
        ))}
      </View>
    </PlayerOption>
  );
}

function RecallOption(): ReactNode {
  const { t } = useTranslation();
  const store = useRecordsStore();
  const isOn = useRecords(({ settings }) => settings.recallOn);
  return (
    <PlayerOption
      title={t("player.recall.toggle")}
      isOn={isOn}
      onPress={() => updateSettings(store, { recallOn: !isOn })}
    >
      <Icon name="account-voice" size={22} color={isOn ? "primaryText" : "textSecondary"} />
    </PlayerOption>
  );
}

export default function PlayerOptions(): ReactNode {
  return (
    <View style={styles.row}>
      <RepeatOption />
      <SubtitleOption />
      <RateOption />
      <RecallOption />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  dots: { gap: 2 },
  dot: { width: 5, height: 5, borderRadius: 3 },
});
