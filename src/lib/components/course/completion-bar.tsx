import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import ProgressBar from "@/src/lib/components/progress-bar";

type Props = { completedCount: number; total: number };

export default function CompletionBar({ completedCount, total }: Props): ReactNode {
  const isCompleted = completedCount === total;
  return (
    <View style={styles.row}>
      <ProgressBar
        ratio={completedCount / total}
        color={isCompleted ? "success" : "primary"}
        height={6}
        style={styles.bar}
      />
      <AppText variant="label" color={isCompleted ? "success" : "textSecondary"} isBold>
        {`${completedCount} / ${total}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  bar: { flex: 1 },
});
