import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/src/lib/contexts/colors-context";
import { RADII, SPACING } from "@/src/lib/theme";

type Props = ViewProps & { isRounded?: boolean };

/** A surface at the bottom of the window that extends under the bottom inset. */
export default function BottomPanel({ isRounded = false, style, ...viewProps }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      {...viewProps}
      style={[
        styles.panel,
        isRounded && styles.rounded,
        { backgroundColor: colors.surface, borderColor: colors.border },
        { paddingBottom: Math.max(insets.bottom + 6, 12) },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, paddingHorizontal: SPACING.screenMargin, paddingTop: 12, borderTopWidth: 1 },
  rounded: {
    // The side borders lie outside the window, so that only the top edge and corners are drawn.
    marginHorizontal: -1,
    paddingTop: 16,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
  },
});
