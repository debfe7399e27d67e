import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/src/lib/theme";
import AppText from "./app-text";

type Props = PropsWithChildren<{ title: string; caption?: string }>;

/** A section title, followed by a caption or by `children`. */
export default function SectionHeader({ title, caption, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textTertiary">
          {caption}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
    marginTop: SPACING.sectionGap - SPACING.cardGap,
    paddingHorizontal: 4,
  },
});
