import { useEffect, useState } from "react";
import { Animated } from "react-native";
import { EASING } from "@/src/lib/theme";

type TimingOptions = { toValue: number; initialValue?: number; durationMs: number };

/** Returns a value that starts at `initialValue` and animates to each new `toValue`. */
export function useTimingAnimation({
  toValue,
  initialValue = toValue,
  durationMs,
}: TimingOptions): Animated.Value {
  const [animatedValue] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const animation = Animated.timing(animatedValue, {
      toValue,
      duration: durationMs,
      easing: EASING,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, toValue, durationMs]);

  return animatedValue;
}
