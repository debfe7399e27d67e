import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle } from "react-native-progress";
import { useColors } from "@/src/lib/contexts/colors-context";
import { isGoalMet } from "@/src/lib/rules/study-time";
import Icon from "./icon";

/** Above this ratio the round caps meet, and the ring looks complete. */
const MAX_UNMET_RATIO = 0.9;

type Props = { studySeconds: number; goalMinutes: number; size?: number };

export default function GoalRing({ studySeconds, goalMinutes, size = 40 }: Props): ReactNode {
  const colors = useColors();
  const isMet = isGoalMet(studySeconds, goalMinutes);
  return (
    <View aria-hidden style={styles.ring}>
      <Circle
        animated={false}
        progress={isMet ? 1 : Math.min(studySeconds / (goalMinutes * 60), MAX_UNMET_RATIO)}
        size={size}
        thickness={size * 0.15}
        borderWidth={0}
        strokeCap={studySeconds > 0 ? "round" : "butt"}
        color={isMet ? colors.success : colors.primary}
        unfilledColor={colors.border}
      />
      {isMet && (
        <View style={styles.check}>
          <Icon name="check-bold" size={size * 0.45} color="success" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center", marginRight: 2 },
  check: { position: "absolute" },
});
