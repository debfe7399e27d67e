import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon from "@/src/lib/components/icon";
import ProgressBar from "@/src/lib/components/progress-bar";

type Props = { percent: number; isCompleted: boolean; statusText: string };

export default function EpisodeProgressLine({
  percent,
  isCompleted,
  statusText,
}: Props): ReactNode {
  return (
    <View style={styles.line}>
      <ProgressBar
        ratio={percent / 100}
        color={isCompleted ? "success" : "primary"}
        style={styles.bar}
      />
      <View style={styles.status}>
        {isCompleted && <Icon name="check-circle" size={14} color="success" />}
        <AppText variant="label" color={isCompleted ? "success" : "textTertiary"} isBold>
          {statusText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  bar: { flex: 1 },
  status: { minWidth: 38, flexDirection: "row", alignItems: "center", gap: 2 },
});
