import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "@/src/lib/theme";

/** Holds the buttons below a screen's scrolling body. */
export default function ScreenFooter({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.footer, style]} />;
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: SPACING.screenMargin, paddingTop: 8, paddingBottom: 12 },
});
