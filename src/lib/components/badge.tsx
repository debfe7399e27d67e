import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";
import { CONTAINER_COLORS, RADII, type ColorPair } from "@/src/lib/theme";
import AppText from "./app-text";
import Icon, { type IconName } from "./icon";

type BadgeVariant = "casual" | "polite" | "neutral" | "primary" | "success" | "error";

const BADGE_COLORS: Record<BadgeVariant, ColorPair> = {
  casual: CONTAINER_COLORS.accent,
  polite: CONTAINER_COLORS.info,
  neutral: { fill: "surfaceVariant", content: "textSecondary" },
  primary: CONTAINER_COLORS.primary,
  success: CONTAINER_COLORS.success,
  error: CONTAINER_COLORS.error,
};

type Props = { title: string; variant?: BadgeVariant; icon?: IconName };

export default function Badge({ title, variant = "neutral", icon }: Props): ReactNode {
  const colors = useColors();
  const { fill, content } = BADGE_COLORS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon !== undefined && <Icon name={icon} size={14} color={content} />}
      <AppText variant="label" color={content} isBold>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 8,
    borderRadius: RADII.badge,
  },
});
