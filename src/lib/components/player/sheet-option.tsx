import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import { RADII } from "@/src/lib/theme";

type Props = {
  /** A timecode or a playback rate. */
  value: string;
  title: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
};

export default function SheetOption({
  value,
  title,
  label,
  isSelected,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={[styles.option, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <AppText color={isSelected ? "primaryText" : "textSecondary"} isBold style={styles.value}>
        {value}
      </AppText>
      <AppText color={isSelected ? "primaryText" : "text"} isBold={isSelected} style={styles.title}>
        {title}
      </AppText>
      {isSelected && <Icon name="check" size={20} color="primaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  value: { minWidth: 48, fontVariant: ["tabular-nums"] },
  title: { flex: 1 },
});
