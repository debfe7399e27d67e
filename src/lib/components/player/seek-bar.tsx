import { memo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useColors } from "@/src/lib/contexts/colors-context";
import { usePlayback, usePlaybackController } from "@/src/lib/contexts/playback-context";
import { formatTimecode } from "@/src/lib/rules/timecode";
import { MIN_TOUCH_SIZE, RADII } from "@/src/lib/theme";

const THUMB_SIZE = 22;
const ACCESSIBILITY_STEP_SEC = 5;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

function formatPercent(ratio: number): `${number}%` {
  return `${ratio * 100}%`;
}

type RangeProps = { startRatio: number; endRatio: number };

const WatchedRange = memo(function WatchedRange({ startRatio, endRatio }: RangeProps): ReactNode {
  const style = {
    left: formatPercent(startRatio),
    width: formatPercent(endRatio - startRatio),
    backgroundColor: useColors().primary,
  };
  return <View style={[styles.range, style]} />;
});

/** Draws the watched segments and the position. A drag seeks once, when it ends. */
export default function SeekBar(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const controller = usePlaybackController();
  const durationSec = usePlayback(({ episode }) => episode.durationSec);
  const watchedSegments = usePlayback((state) => state.watchedSegments);
  const playbackSec = usePlayback(({ status, positionSec }) =>
    status === "ended" ? durationSec : Math.min(positionSec, durationSec),
  );
  const [dragSec, setDragSec] = useState<number | null>(null);
  const boundsRef = useRef({ pageX: 0, width: 1 });
  const positionSec = dragSec ?? playbackSec;
  const position = formatTimecode(positionSec);
  const duration = formatTimecode(durationSec);

  function getTouchPosition({ nativeEvent }: GestureResponderEvent): number {
    const ratio = (nativeEvent.pageX - boundsRef.current.pageX) / boundsRef.current.width;
    return Math.round(Math.min(Math.max(ratio, 0), 1) * durationSec);
  }

  function startDrag(event: GestureResponderEvent): void {
    // locationX is reliable only while the finger is inside the view, so later events use pageX.
    boundsRef.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDragSec(getTouchPosition(event));
  }

  function endDrag(event: GestureResponderEvent): void {
    controller.seek(getTouchPosition(event));
    setDragSec(null);
  }

  function adjustPosition({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    controller.seek(positionSec + direction * ACCESSIBILITY_STEP_SEC);
  }

  return (
    <View testID="seek-bar" style={styles.row}>
      <AppText
        aria-hidden
        variant="label"
        color={dragSec === null ? "textSecondary" : "primaryText"}
        isBold
        style={styles.timecode}
      >
        {position}
      </AppText>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t("player.seekBar.label")}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={t("player.seekBar.value", { position, duration })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustPosition}
        onLayout={({ nativeEvent }) => {
          boundsRef.current.width = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={(event) => setDragSec(getTouchPosition(event))}
        onResponderRelease={endDrag}
        onResponderTerminate={() => setDragSec(null)}
        style={styles.target}
      >
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          {watchedSegments.map(([startSec, endSec]) => (
            <WatchedRange
              key={startSec}
              startRatio={startSec / durationSec}
              endRatio={endSec / durationSec}
            />
          ))}
        </View>
        <View
          style={[
            styles.thumb,
            { left: formatPercent(positionSec / durationSec) },
            { backgroundColor: colors.text, borderColor: colors.surface },
            dragSec !== null && styles.draggedThumb,
          ]}
        />
      </View>
      <AppText aria-hidden variant="label" color="textTertiary" style={styles.timecode}>
        {duration}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 14, paddingHorizontal: 4 },
  timecode: { fontVariant: ["tabular-nums"] },
  target: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: "center", pointerEvents: "box-only" },
  track: { height: 6, borderRadius: RADII.full, overflow: "hidden" },
  range: { position: "absolute", height: "100%", borderRadius: RADII.full },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADII.full,
  },
  draggedThumb: { transform: [{ scale: 1.3 }] },
});
