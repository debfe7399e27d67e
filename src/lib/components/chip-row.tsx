import type { PropsWithChildren, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/src/lib/theme";

type Props = PropsWithChildren<{ ref?: Ref<ScrollView> }>;

/** A horizontally scrolling row of chips. */
export default function ChipRow({ ref, children }: Props): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: SPACING.screenMargin },
});
