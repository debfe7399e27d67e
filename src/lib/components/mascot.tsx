import { useEffect, useState, type FC, type ReactNode } from "react";
import { Animated, StyleSheet } from "react-native";
import type { SvgProps } from "react-native-svg";
import CelebratingMascot from "@/assets/svgs/mascot-celebrating.svg";
import ListeningMascot from "@/assets/svgs/mascot-listening.svg";
import PuzzledMascot from "@/assets/svgs/mascot-puzzled.svg";
import SleepingMascot from "@/assets/svgs/mascot-sleeping.svg";
import { useIsMotionReduced } from "@/src/lib/contexts/reduced-motion-context";

export type MascotPose = "listening" | "celebrating" | "sleeping" | "puzzled";

const ILLUSTRATIONS: Record<MascotPose, FC<SvgProps>> = {
  listening: ListeningMascot,
  celebrating: CelebratingMascot,
  sleeping: SleepingMascot,
  puzzled: PuzzledMascot,
};

function startPoseAnimation(pose: MascotPose, scale: Animated.Value): void {
  if (pose === "celebrating") {
    scale.setValue(0.8);
    Animated.spring(scale, {
      toValue: 1,
      friction: 6,
      tension: 120,
      useNativeDriver: true,
    }).start();
  } else if (pose === "sleeping") {
    const steps = [1.02, 1].map((toValue) =>
      Animated.timing(scale, { toValue, duration: 1200, useNativeDriver: true }),
    );
    Animated.loop(Animated.sequence(steps), { iterations: 12 }).start();
  }
}

type Props = { pose: MascotPose; size: number };

export default function Mascot({ pose, size }: Props): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!isMotionReduced) startPoseAnimation(pose, scale);
    return () => scale.setValue(1);
  }, [pose, scale, isMotionReduced]);

  const Illustration = ILLUSTRATIONS[pose];
  const transform = pose === "sleeping" ? [{ scaleY: scale }] : [{ scale }];
  return (
    <Animated.View aria-hidden style={[styles.mascot, { transform }]}>
      <Illustration width={size} height={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mascot: { transformOrigin: "bottom" },
});
