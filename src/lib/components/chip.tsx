import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";
import { MIN_TOUCH_SIZE, RADII } from "@/src/lib/theme";
import AppText, { SPANISH_LANGUAGE_TAG } from "./app-text";
import Icon, { type IconName } from "./icon";
import Touchable from "./touchable";

type Props = {
  title: string;
  /** The accessibility label, if `title` is not enough. */
  label?: string;
  isSelected: boolean;
  isSpanish?: boolean;
  onPress: () => void;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
};

export default function Chip({
  title,
  label = title,
  isSelected,
  isSpanish = false,
  onPress,
  leadingIcon,
  trailingIcon,
}: Props): ReactNode {
  const colors = useColors();
  const contentColor = isSelected ? "surface" : "textSecondary";
  const colorStyle = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      label={label}
      accessibilityLanguage={isSpanish ? SPANISH_LANGUAGE_TAG : undefined}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, colorStyle]}>
        {leadingIcon !== undefined && <Icon name={leadingIcon} size={18} color={contentColor} />}
        <AppText color={contentColor} isBold={isSelected}>
          {title}
        </AppText>
        {trailingIcon !== undefined && <Icon name={trailingIcon} size={18} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
});
