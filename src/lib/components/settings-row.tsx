import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/src/lib/theme";
import AppText from "./app-text";
import Icon, { type IconName } from "./icon";

const ICON_SIZE = 22;
const COLUMN_GAP = 10;

export const ROW_TEXT_INSET = SPACING.cardPadding + ICON_SIZE + COLUMN_GAP;

export type SettingsRowProps = {
  icon: IconName;
  title: string;
  caption?: string;
  isDestructive?: boolean;
};

/** An icon and a title, followed by `children`. */
export default function SettingsRow({
  icon,
  title,
  caption,
  isDestructive = false,
  children,
}: PropsWithChildren<SettingsRowProps>): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={ICON_SIZE} color={isDestructive ? "error" : "textTertiary"} />
      <View style={styles.text}>
        <AppText color={isDestructive ? "error" : "text"} isBold>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textTertiary">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: COLUMN_GAP,
    paddingHorizontal: SPACING.cardPadding,
  },
  text: { flex: 1, paddingVertical: 12 },
});
