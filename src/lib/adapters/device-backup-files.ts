import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { BackupFileAccess } from "@/src/lib/services";

export const deviceBackupFiles: BackupFileAccess = {
  async shareFile({ name, mimeType, text }) {
    // The file stays in the cache, since the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // No type filter: document providers may label JSON as application/octet-stream.
    const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (result.canceled) return null;
    // The size is that of the cached copy, because an Android provider may report none.
    const file = new File(result.assets[0].uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
