import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "./app-text";
import BottomPanel from "./bottom-panel";
import CloseButton from "./close-button";
import FadeIn from "./fade-in";
import Overlay from "./overlay";

type Props = PropsWithChildren<{ title: string; onDismiss: () => void }>;

/** A modal bottom sheet, open for as long as it is mounted. Long content needs its own scroll view. */
export default function Sheet({ title, onDismiss, children }: Props): ReactNode {
  return (
    <Overlay onDismiss={onDismiss} style={styles.overlay}>
      <FadeIn offsetY={32} style={styles.sheet}>
        <BottomPanel isRounded style={styles.panel}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <CloseButton onPress={onDismiss} />
          </View>
          {children}
        </BottomPanel>
      </FadeIn>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end" },
  sheet: { maxHeight: "84%" },
  panel: { flexShrink: 1, paddingTop: 12 },
  header: { flexDirection: "row", alignItems: "center", marginRight: -8, paddingLeft: 4 },
  title: { flex: 1 },
});
