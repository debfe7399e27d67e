import type { RecordsStore } from "@/src/lib/data/records-store";
import { appendErrorLog } from "@/src/lib/logger";
import {
  getBackupFileName,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  type BackupResult,
} from "@/src/lib/rules/backup";
import type { BackupFileAccess } from "@/src/lib/services";

export function shareBackup(store: RecordsStore, backupFiles: BackupFileAccess): Promise<void> {
  const now = new Date();
  return backupFiles.shareFile({
    name: getBackupFileName(now),
    mimeType: "application/json",
    text: serializeBackup(store.getState(), now),
  });
}

/** Opens the picker and parses the chosen file. Resolves to `null` if the learner cancels. */
export async function pickBackup(backupFiles: BackupFileAccess): Promise<BackupResult | null> {
  try {
    const file = await backupFiles.pickFile();
    if (file === null) return null;
    if (file.sizeBytes > MAX_BACKUP_BYTES) return { success: false, reason: "fileTooLarge" };
    return parseBackup(await file.readBytes());
  } catch (error) {
    appendErrorLog(error);
    return { success: false, reason: "unreadable" };
  }
}
