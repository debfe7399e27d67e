import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";
import { CONTAINER_COLORS, MIN_TOUCH_SIZE, RADII, type ColorPair } from "@/src/lib/theme";
import AppText from "./app-text";
import Icon, { type IconName } from "./icon";
import Touchable from "./touchable";

export type ButtonVariant = "primary" | "tonal" | "neutral" | "outlined" | "destructive";

export const BUTTON_COLORS: Record<ButtonVariant | "disabled", ColorPair> = {
  primary: { fill: "primary", content: "onPrimary" },
  tonal: CONTAINER_COLORS.primary,
  neutral: { fill: "surfaceVariant", content: "textSecondary" },
  outlined: { fill: "surface", content: "text" },
  destructive: { fill: "error", content: "surface" },
  disabled: { fill: "surfaceVariant", content: "textTertiary" },
};

export type ButtonProps = {
  title: string;
  /** A second, smaller line. */
  subtitle?: string;
  /** The accessibility label, if the visible text is not enough. */
  label?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  title,
  subtitle,
  label,
  onPress,
  variant = "primary",
  icon,
  isSmall = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, content } = BUTTON_COLORS[isDisabled ? "disabled" : variant];
  return (
    <Touchable
      label={label ?? (subtitle === undefined ? title : `${title}, ${subtitle}`)}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      pressedStyle={variant === "primary" ? { backgroundColor: colors.primaryPressed } : undefined}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[fill] },
        variant === "outlined" && { borderWidth: 1, borderColor: colors.border },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && icon !== undefined && (
        <Icon name={icon} size={isSmall ? 20 : 22} color={content} />
      )}
      <View style={styles.text}>
        <AppText variant={isSmall ? "body" : "subtitle"} color={content} isBold isCentered>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color={content} isCentered>
            {subtitle}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  small: {
    minHeight: MIN_TOUCH_SIZE,
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: RADII.thumbnail,
  },
  text: { flexShrink: 1 },
});
