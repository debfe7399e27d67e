import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";
import { CONTAINER_COLORS, RADII, type ColorPair } from "@/src/lib/theme";
import AppText from "./app-text";
import Icon, { type IconName } from "./icon";

type NoteVariant = "success" | "warning" | "error";

const NOTE_STYLES: Record<NoteVariant, ColorPair & { icon: IconName }> = {
  success: { icon: "shield-check-outline", ...CONTAINER_COLORS.success },
  warning: { icon: "alert-outline", ...CONTAINER_COLORS.accent },
  error: { icon: "alert-circle-outline", ...CONTAINER_COLORS.error },
};

type Props = { variant: NoteVariant; title?: string; message: string };

export default function Note({ variant, title, message }: Props): ReactNode {
  const colors = useColors();
  const { icon, fill, content } = NOTE_STYLES[variant];
  return (
    <View style={[styles.note, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={18} color={content} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="caption" color={content} isBold>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={title === undefined ? content : "textSecondary"}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: 8, padding: 12, borderRadius: RADII.thumbnail },
  text: { flex: 1, gap: 2 },
});
