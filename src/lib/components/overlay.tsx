import type { PropsWithChildren, ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";

type Props = PropsWithChildren<{ onDismiss: () => void; style: StyleProp<ViewStyle> }>;

/** A modal over a scrim. The scrim, the Android back button and the escape gesture dismiss it. */
export default function Overlay({ onDismiss, style, children }: Props): ReactNode {
  const colors = useColors();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <View
        // Also prevents view flattening, which would keep the escape gesture from reaching this view.
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={[styles.container, { backgroundColor: colors.scrim }, style]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
