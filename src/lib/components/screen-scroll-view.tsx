import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { useEndPadding } from "@/src/lib/hooks/use-end-padding";
import { SPACING } from "@/src/lib/theme";

type Props = ScrollViewProps & {
  ref?: Ref<ScrollView>;
  /** Pass true if the view reaches the bottom of the window. */
  coversBottomInset?: boolean;
};

/** The scrolling body of a screen, with the screen margin and the gap between cards. */
export default function ScreenScrollView({
  coversBottomInset = false,
  contentContainerStyle,
  ...scrollProps
}: Props): ReactNode {
  const endPadding = useEndPadding();
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[
        styles.content,
        contentContainerStyle,
        coversBottomInset && endPadding,
      ]}
    />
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
