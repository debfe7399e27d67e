import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/src/lib/contexts/colors-context";

export type SafeAreaFrameProps = PropsWithChildren<{
  background?: "background" | "surface";
  /** Pass false if the tab bar, a `BottomPanel` or a list with `useEndPadding` covers the bottom inset. */
  hasBottomInset?: boolean;
}>;

/** Fills the window and keeps its children clear of the system bars. It needs no route. */
export default function SafeAreaFrame({
  background = "background",
  hasBottomInset = true,
  children,
}: SafeAreaFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.frame, insetStyle, { backgroundColor: colors[background] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
