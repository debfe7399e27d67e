import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon, { type IconName } from "@/src/lib/components/icon";
import { ART_COLORS, RADII } from "@/src/lib/theme";

type Props = { text: string; icon?: IconName };

/** Text over the video. Like the picture, it has the same colours in both themes. */
export default function VideoLabel({ text, icon }: Props): ReactNode {
  return (
    <View style={styles.label}>
      {icon !== undefined && <Icon name={icon} size={16} color="onPrimary" />}
      <AppText variant="caption" color="onPrimary" isBold isCentered style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.full,
    backgroundColor: ART_COLORS.ink,
  },
  text: { flexShrink: 1 },
});
