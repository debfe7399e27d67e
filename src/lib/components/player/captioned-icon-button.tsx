import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon, { type IconName } from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { MIN_TOUCH_SIZE, type ColorName } from "@/src/lib/theme";
import { MAX_CONTROL_FONT_SCALE } from "./player-option";

type Props = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  label?: string;
  isDisabled?: boolean;
  onPress: () => void;
};

/** An icon above its title, at either end of the transport controls. */
export default function CaptionedIconButton({
  icon,
  iconColor,
  title,
  label = title,
  isDisabled = false,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={26} color={iconColor} />
      <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 64,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.4 },
});
