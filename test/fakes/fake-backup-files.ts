import type { BackupFileAccess, PickedFile } from "@/src/lib/services";

export function createFakeBackupFiles() {
  const fake = {
    sharedFiles: [] as Parameters<BackupFileAccess["shareFile"]>[0][],
    /** What the next `pickFile` returns; `null` is a cancelled picker. */
    pickedFile: null as PickedFile | null,
    setPickedText(text: string) {
      const bytes = new Uint8Array(Buffer.from(text));
      fake.pickedFile = { sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    async shareFile(file: Parameters<BackupFileAccess["shareFile"]>[0]) {
      fake.sharedFiles.push(file);
    },
    pickFile: async () => fake.pickedFile,
  };
  return fake;
}
