import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import CloseButton from "@/src/lib/components/close-button";
import { useColors } from "@/src/lib/contexts/colors-context";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import { CONTAINER_COLORS, SPACING, type ColorPair } from "@/src/lib/theme";

export type Notice = {
  variant: "error" | "warning";
  title: string;
  message: string;
  action: { title: string; onPress: () => void };
  onDismiss?: () => void;
};

const BANNER_COLORS: Record<Notice["variant"], ColorPair> = {
  error: CONTAINER_COLORS.error,
  warning: CONTAINER_COLORS.accent,
};

/** A strip at the top of the window that extends under the status bar. */
export default function NoticeBanner({
  variant,
  title,
  message,
  action,
  onDismiss,
}: Notice): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { fill, content } = BANNER_COLORS[variant];

  useAnnouncement(title);

  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: colors[fill], paddingTop: insets.top + 8 }]}
    >
      <View style={styles.text}>
        <AppText color={content} isBold>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      <Button
        variant="outlined"
        isSmall
        title={action.title}
        onPress={action.onPress}
        style={styles.action}
      />
      {onDismiss !== undefined && (
        <View style={styles.close}>
          <CloseButton onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.screenMargin,
    paddingBottom: 12,
  },
  text: { flex: 1, gap: 2, marginRight: 12 },
  action: { maxWidth: "34%" },
  close: { marginRight: -12 },
});
