import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import { playHaptic } from "@/src/lib/haptics";
import { useIsCompactHeight } from "@/src/lib/hooks/use-is-compact-height";
import { RADII } from "@/src/lib/theme";

/** The control panel does not scroll, so its labels grow less than other text. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

type Props = {
  title: string;
  label?: string;
  hint?: string;
  /** Makes the option a switch. */
  isOn?: boolean;
  onPress: () => void;
  /** The icon or value above the title. */
  children: ReactNode;
};

export default function PlayerOption({
  title,
  label = title,
  hint,
  isOn,
  onPress,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const minHeight = useIsCompactHeight() ? 48 : 56;
  const colorStyle =
    isOn === true
      ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
      : { backgroundColor: colors.background, borderColor: colors.background };

  function handlePress(): void {
    playHaptic("selection");
    onPress();
  }

  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      label={label}
      accessibilityHint={hint}
      onPress={handlePress}
      style={[styles.option, colorStyle, { minHeight }]}
    >
      <View style={styles.value}>{children}</View>
      <AppText
        variant="label"
        color={isOn === true ? "primaryText" : "textSecondary"}
        isBold
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: 2,
    borderWidth: 1,
    borderRadius: RADII.thumbnail,
  },
  value: { minHeight: 24, flexDirection: "row", alignItems: "center", gap: 4 },
});
