import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useIsLargeFont } from "@/src/lib/hooks/use-is-large-font";
import AppText from "./app-text";
import BackButton from "./back-button";
import HeaderRow from "./header-row";

type Props = PropsWithChildren<{ title: string; caption?: string }>;

/** A back button and a title, followed by a caption or by `children`. A large font omits the caption. */
export default function StackHeader({ title, caption, children }: Props): ReactNode {
  const isLargeFont = useIsLargeFont();
  return (
    <HeaderRow>
      <BackButton />
      <AppText role="heading" variant="subtitle" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {caption !== undefined && !isLargeFont && (
        <AppText variant="caption" color="textTertiary" numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
      )}
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: 2 },
  caption: { maxWidth: "50%", marginLeft: 8, marginRight: 12 },
});
