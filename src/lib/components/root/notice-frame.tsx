import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { usePersistence } from "@/src/lib/contexts/records-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { useReminderSync, type ReminderSync } from "@/src/lib/hooks/use-reminder-sync";
import { useStorageStatus } from "@/src/lib/hooks/use-storage-status";
import { appendErrorLog } from "@/src/lib/logger";
import LoadFailureDialog from "./load-failure-dialog";
import NoticeBanner, { type Notice } from "./notice-banner";

function useWriteFailureNotice(): Notice | null {
  const { t } = useTranslation();
  const { flushChanges } = usePersistence();
  const hasWriteFailure = useStorageStatus((status) => status.hasWriteFailure);
  if (!hasWriteFailure) return null;
  return {
    variant: "error",
    title: t("records.writeFailure.title"),
    message: t("records.writeFailure.message"),
    action: { title: t("records.writeFailure.retry"), onPress: () => void flushChanges() },
  };
}

/** Returns the guidance once a missing permission has turned the reminders off. */
function useReminderNotice({ isGuidanceVisible, dismissGuidance }: ReminderSync): Notice | null {
  const { t } = useTranslation();
  const { reminders } = useServices();
  if (!isGuidanceVisible) return null;
  return {
    variant: "warning",
    title: t("reminders.permission.title"),
    message: t("reminders.permission.message"),
    action: {
      title: t("reminders.permission.openSettings"),
      onPress: () => void reminders.openSystemSettings().catch(appendErrorLog),
    },
    onDismiss: dismissGuidance,
  };
}

/**
 * Keeps the reminders reconciled, and shows storage and reminder problems above every screen. Those
 * that can arise while a dialog is open are banners, because iOS presents one modal at a time.
 */
export default function NoticeFrame({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const writeFailureNotice = useWriteFailureNotice();
  const reminderSync = useReminderSync();
  const reminderNotice = useReminderNotice(reminderSync);
  const notice = writeFailureNotice ?? reminderNotice;
  return (
    <View style={styles.frame}>
      {notice !== null && <NoticeBanner {...notice} />}
      <SafeAreaInsetsContext value={notice === null ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
      <LoadFailureDialog />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
