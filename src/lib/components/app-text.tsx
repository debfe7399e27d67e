import { Children, type ReactNode } from "react";
import { Platform, Text, type TextProps } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";
import { insertWordJoiners } from "@/src/lib/rules/word-joiner";
import { FONT_FAMILIES, TEXT_STYLES, type ColorName, type TextVariant } from "@/src/lib/theme";

export const SPANISH_LANGUAGE_TAG = "es-MX";

/** System font scaling stops at this size, so that headings grow less than body text. */
const MAX_SCALED_FONT_SIZE = 34;
const MAX_FONT_SCALE = 2;

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  /** Makes the screen reader use its Spanish voice on iOS. Android has no equivalent. */
  isSpanish?: boolean;
};

/** Android has no counterpart of `lineBreakStrategyIOS="hangul-word"`. */
function getWordWrapProps(children: ReactNode): TextProps {
  if (Platform.OS !== "android") return { children, lineBreakStrategyIOS: "hangul-word" };
  if (typeof children === "string") {
    return { children: insertWordJoiners(children), "aria-label": children };
  }
  return {
    children: Children.map(children, (child) =>
      typeof child === "string" ? insertWordJoiners(child) : child,
    ),
  };
}

export default function AppText({
  variant = "body",
  color = "text",
  isBold = false,
  isCentered = false,
  isSpanish = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];
  const maxFontScale = Math.min(MAX_SCALED_FONT_SIZE / textStyle.fontSize, MAX_FONT_SCALE);
  return (
    <Text
      accessibilityLanguage={isSpanish ? SPANISH_LANGUAGE_TAG : undefined}
      maxFontSizeMultiplier={Math.max(maxFontScale, 1)}
      {...getWordWrapProps(children)}
      {...textProps}
      style={[
        textStyle,
        { color: colors[color] },
        isBold && { fontFamily: FONT_FAMILIES.bold },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
