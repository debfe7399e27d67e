import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import ProgressBar from "@/src/lib/components/progress-bar";
import { usePlayback } from "@/src/lib/contexts/playback-context";
import { useRecords } from "@/src/lib/contexts/records-context";
import { getLineStart } from "@/src/lib/rules/timeline-position";
import type { Cue } from "@/src/lib/schemas/timeline";
import { CUE_HEADER_HEIGHT } from "./cue-header";

type Props = { cue: Cue };

/** Counts down the gap in which the learner says `cue`. */
export default function GapCountdown({ cue }: Props): ReactNode {
  const { t } = useTranslation();
  const rate = useRecords(({ settings }) => settings.playbackRate);
  const gapSec = cue.startSec - getLineStart(cue);
  const remainingSec = usePlayback(({ positionSec }) =>
    Math.min(cue.startSec - positionSec, gapSec),
  );
  return (
    <View style={styles.countdown}>
      <AppText variant="caption" color="primaryText" isBold>
        {t("player.cue.turn")}
      </AppText>
      <ProgressBar ratio={remainingSec / gapSec} style={styles.bar} />
      <AppText role="timer" variant="caption" color="primaryText" isBold style={styles.seconds}>
        {t("common.seconds", { seconds: Math.ceil(remainingSec / rate) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: CUE_HEADER_HEIGHT, flexDirection: "row", alignItems: "center", gap: 10 },
  bar: { flex: 1 },
  seconds: { fontVariant: ["tabular-nums"] },
});
