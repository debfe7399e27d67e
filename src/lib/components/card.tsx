import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";
import { RADII, SPACING } from "@/src/lib/theme";

/** Returns the fill, border and padding of a card, for a `Touchable` that looks like one. */
export function useCardStyle(): StyleProp<ViewStyle> {
  const colors = useColors();
  return [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }];
}

type Props = ViewProps & { hasPadding?: boolean };

export default function Card({ hasPadding = true, style, ...viewProps }: Props): ReactNode {
  const cardStyle = useCardStyle();
  return <View {...viewProps} style={[cardStyle, !hasPadding && styles.withoutPadding, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.cardPadding,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: "hidden",
  },
  withoutPadding: { padding: 0 },
});
