import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import ListCard from "@/src/lib/components/list-card";
import { ROW_TEXT_INSET } from "@/src/lib/components/settings-row";

type Props = PropsWithChildren<{ title?: string; warning?: ReactNode }>;

export default function SettingsSection({ title, warning, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="caption" color="textTertiary" isBold style={styles.title}>
          {title}
        </AppText>
      )}
      {warning}
      <ListCard dividerStyle={styles.divider}>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { marginTop: 4, paddingHorizontal: 4 },
  divider: { marginLeft: ROW_TEXT_INSET },
});
