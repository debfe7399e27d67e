import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import Dialog from "@/src/lib/components/dialog";
import type { MascotPose } from "@/src/lib/components/mascot";
import Note from "@/src/lib/components/note";
import { usePersistence } from "@/src/lib/contexts/records-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { useExclusiveTask } from "@/src/lib/hooks/use-exclusive-task";
import type { Records } from "@/src/lib/schemas/records";

type Props = PropsWithChildren<{
  operation: "restore" | "reset";
  records: Records;
  pose?: MascotPose;
  /** Runs the confirmation unless it is the second half of a double tap on the opening control. */
  runGuarded?: (action: () => void) => void;
  onClose: () => void;
}>;

/** Asks for confirmation, then replaces all records with `records`. */
export default function ReplaceRecordsDialog({
  operation,
  records,
  pose,
  runGuarded = (action) => action(),
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const persistence = usePersistence();
  const showToast = useShowToast();
  const [hasFailed, setHasFailed] = useState(false);

  async function replaceRecords(): Promise<void> {
    await persistence.replaceRecords(records);
    onClose();
    showToast(t(`backup.${operation}.done`));
  }

  function showFailure(): void {
    setHasFailed(true);
    AccessibilityInfo.announceForAccessibility(t("backup.replaceFailed"));
  }

  const { isPending, runTask } = useExclusiveTask(replaceRecords, showFailure);

  return (
    <Dialog
      pose={pose}
      title={t(`backup.${operation}.confirmTitle`)}
      message={t(`backup.${operation}.confirmMessage`)}
      dismissTitle={t("common.cancel")}
      onDismiss={onClose}
      action={{
        title: t(`backup.${operation}.confirm`),
        onPress: () => runGuarded(runTask),
        isDestructive: operation === "reset",
      }}
      isPending={isPending}
    >
      {hasFailed && <Note variant="error" message={t("backup.replaceFailed")} />}
      {children}
    </Dialog>
  );
}
