import { getDocumentAsync } from "expo-document-picker";
import type { BackupFileAccess } from "@/src/lib/services";

/** Downloads in place of the share sheet, and reads the file that the browser's picker returns. */
export const browserBackupFiles: BackupFileAccess = {
  shareFile({ name, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
    const file = assets?.[0].file;
    if (file === undefined) return null;
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
