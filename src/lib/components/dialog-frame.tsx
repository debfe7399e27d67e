import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII } from "@/src/lib/theme";
import { useCardStyle } from "./card";
import FadeIn from "./fade-in";
import Overlay from "./overlay";

type OverlayProps = PropsWithChildren<{ onDismiss: () => void }>;

/** Centres a `DialogCard` in the safe area. */
export function DialogOverlay({ onDismiss, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 };
  return (
    <Overlay onDismiss={onDismiss} style={[styles.overlay, insetStyle]}>
      {children}
    </Overlay>
  );
}

type CardProps = PropsWithChildren<{ style: StyleProp<ViewStyle> }>;

export function DialogCard({ style, children }: CardProps): ReactNode {
  const cardStyle = useCardStyle();
  return (
    <FadeIn offsetY={12} style={[cardStyle, styles.card, style]}>
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", paddingHorizontal: 20 },
  card: { width: "100%", maxWidth: 380, flexShrink: 1, borderRadius: RADII.panel },
});
