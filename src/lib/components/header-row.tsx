import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** The row that every header is laid out in. Icon buttons at its ends align with the screen margin. */
export default function HeaderRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", paddingHorizontal: 6 },
});
