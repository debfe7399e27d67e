import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon from "@/src/lib/components/icon";
import type { ExpressionExample } from "@/src/lib/schemas/content";
import PatternText from "./pattern-text";

type Props = { example: ExpressionExample; isLocked?: boolean };

/** The example through which search found an expression. If `isLocked`, it omits the Spanish. */
export default function MatchedExample({ example, isLocked = false }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="subdirectory-arrow-right" size={18} color="textTertiary" />
      <View style={styles.text}>
        {!isLocked && <PatternText parts={example.parts} isBold />}
        <AppText variant="caption" color="textSecondary">
          {example.ko}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4, marginTop: 4 },
  text: { flex: 1 },
});
