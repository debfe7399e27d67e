import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";

type Props = { isVertical?: boolean; style?: StyleProp<ViewStyle> };

export default function Divider({ isVertical = false, style }: Props): ReactNode {
  const colors = useColors();
  const orientationStyle = isVertical ? styles.vertical : styles.horizontal;
  return <View style={[orientationStyle, { backgroundColor: colors.border }, style]} />;
}

const styles = StyleSheet.create({
  horizontal: { height: 1 },
  vertical: { width: 1, height: 32, alignSelf: "center" },
});
