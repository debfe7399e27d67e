import type { ReactNode } from "react";
import { Animated, StyleSheet } from "react-native";
import FadeIn from "@/src/lib/components/fade-in";
import { useIsMotionReduced } from "@/src/lib/contexts/reduced-motion-context";
import { useTimingAnimation } from "@/src/lib/hooks/use-timing-animation";
import { DURATIONS_MS } from "@/src/lib/theme";

/** The faces swap halfway, where the card is edge-on. */
const PROGRESS_STOPS = [0, 0.5, 0.501, 1];
const FRONT_KEYFRAMES = { opacity: [1, 1, 0, 0], rotateY: ["0deg", "89deg", "89deg", "89deg"] };
const BACK_KEYFRAMES = { opacity: [0, 0, 1, 1], rotateY: ["-89deg", "-89deg", "-89deg", "0deg"] };

type FaceProps = {
  progress: Animated.Value;
  keyframes: typeof FRONT_KEYFRAMES;
  isHidden?: boolean;
  children: ReactNode;
};

function Face({ progress, keyframes, isHidden = false, children }: FaceProps): ReactNode {
  const inputRange = PROGRESS_STOPS;
  const opacity = progress.interpolate({ inputRange, outputRange: keyframes.opacity });
  const rotateY = progress.interpolate({ inputRange, outputRange: keyframes.rotateY });
  return (
    <Animated.View
      aria-hidden={isHidden}
      style={[
        StyleSheet.absoluteFill,
        { opacity, transform: [{ perspective: 1400 }, { rotateY }] },
      ]}
    >
      {children}
    </Animated.View>
  );
}

type Props = { front: ReactNode; back: ReactNode; isFlipped: boolean };

/** Turns from `front` to `back`. Until then `back` is not mounted, so nothing can read it. */
export default function CardFlip({ front, back, isFlipped }: Props): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const toValue = isFlipped ? 1 : 0;
  const progress = useTimingAnimation({ toValue, durationMs: DURATIONS_MS.flip });

  if (isMotionReduced) {
    return (
      <FadeIn key={toValue} style={styles.container}>
        {isFlipped ? back : front}
      </FadeIn>
    );
  }
  return (
    <FadeIn offsetY={8} style={styles.container}>
      <Face progress={progress} keyframes={FRONT_KEYFRAMES} isHidden={isFlipped}>
        {front}
      </Face>
      {isFlipped && (
        <Face progress={progress} keyframes={BACK_KEYFRAMES}>
          {back}
        </Face>
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
