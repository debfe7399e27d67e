import type { ReactNode } from "react";
import { Text } from "react-native";
import AppText, { type AppTextProps } from "@/src/lib/components/app-text";
import { useColors } from "@/src/lib/contexts/colors-context";
import type { TextPart } from "@/src/lib/schemas/content";

type Props = Omit<AppTextProps, "children"> & { parts: TextPart[] };

/** Spanish text with its pattern parts in the primary colour. */
export default function PatternText({ parts, ...textProps }: Props): ReactNode {
  const colors = useColors();
  return (
    <AppText isSpanish {...textProps}>
      {parts.map(({ text, isPattern }, index) => (
        <Text key={index} style={isPattern && { color: colors.primaryText }}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}
