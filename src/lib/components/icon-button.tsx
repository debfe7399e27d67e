import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";
import { MIN_TOUCH_SIZE, RADII, type ColorName } from "@/src/lib/theme";
import { BUTTON_COLORS, type ButtonVariant } from "./button";
import Icon, { type IconName } from "./icon";
import Touchable from "./touchable";

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Fills a circle behind the icon. */
  variant?: ButtonVariant;
  /** The icon colour when there is no `variant`. */
  color?: ColorName;
  size?: number;
  iconSize?: number;
  isDisabled?: boolean;
};

export default function IconButton({
  icon,
  label,
  onPress,
  variant,
  color,
  size = MIN_TOUCH_SIZE,
  iconSize,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const variantColors = variant === undefined ? undefined : BUTTON_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        { width: size, height: size },
        variantColors !== undefined && { backgroundColor: colors[variantColors.fill] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={iconSize} color={variantColors?.content ?? color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADII.full },
  disabled: { opacity: 0.4 },
});
