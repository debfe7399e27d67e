import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Bar } from "react-native-progress";
import { useColors } from "@/src/lib/contexts/colors-context";
import { useIsMotionReduced } from "@/src/lib/contexts/reduced-motion-context";
import { EASING, type ColorName } from "@/src/lib/theme";

const ANIMATION_CONFIG = { duration: 300, easing: EASING };

type Props = {
  /** From 0 to 1. */
  ratio: number;
  color?: ColorName;
  height?: number;
  isRounded?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A decorative bar. The text beside it states the value. */
export default function ProgressBar({
  ratio,
  color = "primary",
  height = 4,
  isRounded = true,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Bar
      aria-hidden
      progress={ratio}
      width={null}
      height={height}
      borderWidth={0}
      borderRadius={isRounded ? height / 2 : 0}
      color={colors[color]}
      unfilledColor={colors.border}
      animated={!isMotionReduced}
      animationType="timing"
      animationConfig={ANIMATION_CONFIG}
      useNativeDriver
      style={style}
    />
  );
}
