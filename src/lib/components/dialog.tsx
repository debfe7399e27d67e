import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "./app-text";
import Button from "./button";
import { DialogCard, DialogOverlay } from "./dialog-frame";
import Mascot, { type MascotPose } from "./mascot";

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  pose?: MascotPose;
  dismissTitle: string;
  onDismiss: () => void;
  action?: { title: string; onPress: () => void; isDestructive?: boolean };
  /** Shows a spinner on the action and blocks dismissal. */
  isPending?: boolean;
}>;

/** Open for as long as it is mounted. */
export default function Dialog({
  title,
  message,
  pose,
  dismissTitle,
  onDismiss,
  action,
  isPending = false,
  children,
}: Props): ReactNode {
  function handleDismiss(): void {
    if (!isPending) onDismiss();
  }

  return (
    <DialogOverlay onDismiss={handleDismiss}>
      <DialogCard style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {pose !== undefined && (
            <View style={styles.mascot}>
              <Mascot pose={pose} size={112} />
            </View>
          )}
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            title={dismissTitle}
            variant={action === undefined ? "primary" : "neutral"}
            isDisabled={isPending}
            onPress={onDismiss}
            style={styles.button}
          />
          {action !== undefined && (
            <Button
              title={action.title}
              variant={action.isDestructive === true ? "destructive" : "primary"}
              isLoading={isPending}
              onPress={action.onPress}
              style={styles.button}
            />
          )}
        </View>
      </DialogCard>
    </DialogOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: { gap: 20 },
  content: { gap: 8, paddingTop: 8 },
  mascot: { alignItems: "center" },
  buttons: { flexDirection: "row", gap: 8 },
  button: { flex: 1, paddingHorizontal: 8 },
});
