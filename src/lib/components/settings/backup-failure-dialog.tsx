import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Dialog from "@/src/lib/components/dialog";
import Note from "@/src/lib/components/note";
import { i18n } from "@/src/lib/i18n";
import type { BackupFailure } from "@/src/lib/rules/backup";

function formatCause(failure: BackupFailure): string {
  if (failure.reason !== "invalidCollection") {
    return i18n.t(`backup.failure.reasons.${failure.reason}`);
  }
  const collection = i18n.t(`records.collections.${failure.collectionName}`);
  return i18n.t("backup.failure.reasons.invalidCollection", { collection });
}

type Props = { failure: BackupFailure; onClose: () => void };

export default function BackupFailureDialog({ failure, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const isNewerVersion = failure.reason === "newerVersion";
  return (
    <Dialog
      pose="puzzled"
      title={t(isNewerVersion ? "records.updateRequired.title" : "backup.failure.title")}
      message={formatCause(failure)}
      dismissTitle={t("common.confirm")}
      onDismiss={onClose}
    >
      <Note variant="success" message={t("backup.failure.unchanged")} />
    </Dialog>
  );
}
