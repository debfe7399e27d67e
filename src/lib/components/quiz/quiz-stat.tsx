import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";

type Props = PropsWithChildren<{ title: string }>;

/** A caption above a value, read as one element by a screen reader. */
export default function QuizStat({ title, children }: Props): ReactNode {
  return (
    <View accessible style={styles.stat}>
      <AppText variant="caption" color="textTertiary" isCentered>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1, alignItems: "center" },
});
