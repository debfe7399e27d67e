import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { SPACING } from "@/src/lib/theme";

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

/** The scrolling body of a screen, with the screen margin and the gap between cards. */
export default function ScreenScrollView({
  contentContainerStyle,
  ...scrollProps
}: Props): ReactNode {
  return (
    <ScrollView {...scrollProps} contentContainerStyle={[styles.content, contentContainerStyle]} />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: 4,
    paddingBottom: SPACING.screenMargin,
  },
});
