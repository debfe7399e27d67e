import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Dialog from "@/src/lib/components/dialog";
import { useRecordsStore } from "@/src/lib/contexts/records-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { shareBackup } from "@/src/lib/data/actions/backup";
import { useExclusiveTask } from "@/src/lib/hooks/use-exclusive-task";
import LinkRow from "./link-row";

/** Shows no success message, because the share sheet does not report a cancellation. */
export default function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const { backupFiles } = useServices();
  const store = useRecordsStore();
  const [hasFailed, setHasFailed] = useState(false);
  const { isPending, runTask } = useExclusiveTask(
    () => shareBackup(store, backupFiles),
    () => setHasFailed(true),
  );
  return (
    <>
      <LinkRow
        icon="tray-arrow-up"
        title={t("backup.share.title")}
        caption={t("backup.share.caption")}
        isLoading={isPending}
        onPress={runTask}
      />
      {hasFailed && (
        <Dialog
          pose="puzzled"
          title={t("backup.share.failedTitle")}
          message={t("backup.share.failedMessage")}
          dismissTitle={t("common.confirm")}
          onDismiss={() => setHasFailed(false)}
        />
      )}
    </>
  );
}
