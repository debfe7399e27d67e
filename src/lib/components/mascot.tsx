import { useEffect, useState, type ReactNode } from "react";
import { Animated, Image, StyleSheet } from "react-native";
import celebratingImage from "@/assets/images/mascot-celebrating.png";
import listeningImage from "@/assets/images/mascot-listening.png";
import puzzledImage from "@/assets/images/mascot-puzzled.png";
import sleepingImage from "@/assets/images/mascot-sleeping.png";
import { useIsMotionReduced } from "@/src/lib/contexts/reduced-motion-context";

export type MascotPose = "listening" | "celebrating" | "sleeping" | "puzzled";

const POSE_IMAGES: Record<MascotPose, number> = {
  listening: listeningImage,
  celebrating: celebratingImage,
  sleeping: sleepingImage,
  puzzled: puzzledImage,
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

  const transform = pose === "sleeping" ? [{ scaleY: scale }] : [{ scale }];
  return (
    <Animated.View aria-hidden style={[styles.mascot, { transform }]}>
      <Image
        source={POSE_IMAGES[pose]}
        resizeMethod="resize"
        fadeDuration={0}
        style={{ width: size, height: size }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mascot: { transformOrigin: "bottom" },
});
