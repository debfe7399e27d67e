import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import { playHaptic } from "@/src/lib/haptics";
import { MIN_TOUCH_SIZE, RADII } from "@/src/lib/theme";

type Props<Value> = {
  /** The accessibility label of the group. */
  label: string;
  rows: Value[][];
  selectedValue: Value;
  getTitle: (value: Value) => string;
  /** Returns an option's accessibility label, if its title is not enough. */
  getLabel?: (value: Value) => string;
  onSelect: (value: Value) => void;
};

export default function OptionGrid<Value extends string | number>({
  label,
  rows,
  selectedValue,
  getTitle,
  getLabel = getTitle,
  onSelect,
}: Props<Value>): ReactNode {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.background, borderColor: colors.background };

  function handlePress(value: Value): void {
    playHaptic("selection");
    onSelect(value);
  }

  function renderOption(value: Value): ReactNode {
    const isSelected = value === selectedValue;
    return (
      <Touchable
        key={value}
        role="radio"
        aria-checked={isSelected}
        label={getLabel(value)}
        onPress={() => handlePress(value)}
        style={[styles.option, isSelected ? selectedStyle : unselectedStyle]}
      >
        <AppText color={isSelected ? "primaryText" : "textSecondary"} isBold={isSelected}>
          {getTitle(value)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {rows.map((values) => (
        <View key={values[0]} style={styles.row}>
          {values.map(renderOption)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6 },
  row: { flexDirection: "row", gap: 6 },
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADII.thumbnail,
  },
});
