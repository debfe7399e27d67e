import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle } from "react-native-progress";
import Icon from "@/src/lib/components/icon";
import { useColors } from "@/src/lib/contexts/colors-context";
import { isGoalMet } from "@/src/lib/rules/study-time";

type Props = { studySeconds: number; goalMinutes: number };

export default function GoalRing({ studySeconds, goalMinutes }: Props): ReactNode {
  const colors = useColors();
  const isMet = isGoalMet(studySeconds, goalMinutes);
  return (
    <View aria-hidden style={styles.ring}>
      <Circle
        animated={false}
        progress={Math.min(studySeconds / (goalMinutes * 60), 1)}
        size={40}
        thickness={6}
        borderWidth={0}
        strokeCap={studySeconds > 0 ? "round" : "butt"}
        color={isMet ? colors.success : colors.primary}
        unfilledColor={colors.border}
      />
      {isMet && (
        <View style={styles.check}>
          <Icon name="check-bold" size={18} color="success" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center", marginRight: 2 },
  check: { position: "absolute" },
});
