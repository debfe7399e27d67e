import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/src/lib/contexts/services-context";
import { pickBackup } from "@/src/lib/data/actions/backup";
import { useExclusiveTask } from "@/src/lib/hooks/use-exclusive-task";
import { getBackupRecords, type BackupResult } from "@/src/lib/rules/backup";
import BackupComparison from "./backup-comparison";
import BackupFailureDialog from "./backup-failure-dialog";
import LinkRow from "./link-row";
import ReplaceRecordsDialog from "./replace-records-dialog";

export default function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const { backupFiles } = useServices();
  const [result, setResult] = useState<BackupResult | null>(null);
  const { isPending, runTask } = useExclusiveTask(() => pickBackup(backupFiles).then(setResult));
  return (
    <>
      <LinkRow
        icon="tray-arrow-down"
        title={t("backup.restore.title")}
        isLoading={isPending}
        onPress={runTask}
      />
      {result?.success === false && (
        <BackupFailureDialog failure={result} onClose={() => setResult(null)} />
      )}
      {result?.success === true && (
        <ReplaceRecordsDialog
          operation="restore"
          records={getBackupRecords(result.backup)}
          onClose={() => setResult(null)}
        >
          <BackupComparison backup={result.backup} />
        </ReplaceRecordsDialog>
      )}
    </>
  );
}
