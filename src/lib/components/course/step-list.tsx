import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CourseProgress } from "@/src/lib/hooks/use-course-progress";
import type { PathStep } from "@/src/lib/rules/course-outline";
import StepRow from "./step-row";

type Props = { steps: PathStep[]; progress: CourseProgress };

export default function StepList({ steps, progress }: Props): ReactNode {
  return (
    <View style={styles.list}>
      {steps.map((step) => (
        <StepRow key={step.id} step={step} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: 6 },
});
