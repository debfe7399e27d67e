import type { ReactNode } from "react";
import { Animated, type ViewProps } from "react-native";
import { useIsMotionReduced } from "@/src/lib/contexts/reduced-motion-context";
import { useTimingAnimation } from "@/src/lib/hooks/use-timing-animation";
import { DURATIONS_MS } from "@/src/lib/theme";

type Props = ViewProps & {
  /** The vertical offset in dp from which the view slides into place. */
  offsetY?: number;
};

/** Fades in when mounted. Change its `key` to run the animation again. */
export default function FadeIn({ offsetY = 0, style, ...viewProps }: Props): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const fullDurationMs = offsetY === 0 ? DURATIONS_MS.fade : DURATIONS_MS.slide;
  const durationMs = isMotionReduced ? DURATIONS_MS.reducedMotion : fullDurationMs;
  const opacity = useTimingAnimation({ initialValue: 0, toValue: 1, durationMs });

  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : offsetY, 0],
  });
  return <Animated.View {...viewProps} style={[style, { opacity, transform: [{ translateY }] }]} />;
}
