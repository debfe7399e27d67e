import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";
import { useIsMotionReduced } from "@/src/lib/contexts/reduced-motion-context";
import { useTimingAnimation } from "@/src/lib/hooks/use-timing-animation";
import { DURATIONS_MS, RADII } from "@/src/lib/theme";
import Icon from "./icon";

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_MAX_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

type Props = { isOn: boolean };

/** Draws a switch. The row around it is the control. */
export default function SwitchIndicator({ isOn }: Props): ReactNode {
  const colors = useColors();
  const durationMs = useIsMotionReduced() ? 0 : DURATIONS_MS.fade;
  const offsetX = isOn ? THUMB_MAX_OFFSET : 0;
  const translateX = useTimingAnimation({ toValue: offsetX, durationMs });

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.onPrimary, transform: [{ translateX }] }]}
      >
        {isOn && <Icon name="check-bold" size={14} color="primary" />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADII.full },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
  },
});
