import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { ART_COLORS, RADII } from "@/src/lib/theme";

type Props = { text: string };

/** Text over the video. Like the picture, it has the same colours in both themes. */
export default function VideoLabel({ text }: Props): ReactNode {
  return (
    <View style={styles.label}>
      <AppText variant="caption" color="onPrimary" isBold isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.full,
    backgroundColor: ART_COLORS.ink,
  },
});
