import { useEffect, useState, type ReactNode } from "react";
import { Animated, type ViewProps } from "react-native";
import { useIsMotionReduced } from "@/src/lib/contexts/reduced-motion-context";
import { DURATIONS_MS, EASING } from "@/src/lib/theme";

type Props = ViewProps & {
  /** The vertical offset in dp from which the view slides into place. */
  offsetY?: number;
};

/** Fades in when mounted. Change its `key` to run the animation again. */
export default function FadeIn({ offsetY = 0, style, ...viewProps }: Props): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(0));
  const fullDuration = offsetY === 0 ? DURATIONS_MS.fade : DURATIONS_MS.slide;
  const duration = isMotionReduced ? DURATIONS_MS.reducedMotion : fullDuration;

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration,
      easing: EASING,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity, duration]);

  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : offsetY, 0],
  });
  return <Animated.View {...viewProps} style={[style, { opacity, transform: [{ translateY }] }]} />;
}
