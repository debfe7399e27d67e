import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "@/src/lib/theme";

/** Returns the content style of a list that scrolls under the bottom inset and ends clear of it. */
export function useEndPadding(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + SPACING.screenMargin };
}
