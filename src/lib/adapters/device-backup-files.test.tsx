import { beforeEach, expect, jest, test } from "@jest/globals";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { TextDecoder as ExpoTextDecoder } from "expo/src/winter/TextDecoder";
import { pickBackup } from "@/src/lib/data/actions/backup";
import { buildBackupText, encodeText, FIXTURE_RECORDS } from "@/test/fixtures/backup";
import { deviceBackupFiles } from "./device-backup-files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const SHARED_FILE = { name: "backup.json", mimeType: "application/json", text: '{"ko":"백업"}' };
const INDENTED_TEXT = JSON.stringify(JSON.parse(buildBackupText()), null, 2);

/** Makes the picker return `bytes` as a renamed document with a generic type and no size. */
function setPickedDocument(bytes: Uint8Array) {
  const file = new File(Paths.cache, "picked.txt");
  file.create({ overwrite: true });
  file.write(bytes);
  const asset = { uri: file.uri, name: "백업 (1).txt", mimeType: "application/octet-stream" };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => {
  jest.clearAllMocks();
});

test("the share sheet receives a local file that outlives the call", async () => {
  await deviceBackupFiles.shareFile(SHARED_FILE);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/.*\/backup\.json$/), {
    mimeType: "application/json",
  });
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe(SHARED_FILE.text);
});

test("sharing under the same name again replaces the file's text", async () => {
  await deviceBackupFiles.shareFile(SHARED_FILE);
  await deviceBackupFiles.shareFile({ ...SHARED_FILE, text: "{}" });
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe("{}");
});

test("the picker offers files of every type", async () => {
  setPickedDocument(encodeText("{}"));
  await deviceBackupFiles.pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
});

test("a cancelled picker returns null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceBackupFiles.pickFile()).toBeNull();
});

test("the size is known although the provider reports none", async () => {
  setPickedDocument(encodeText("백업"));
  expect((await deviceBackupFiles.pickFile()).sizeBytes).toBe(6);
});

test("picked files are decoded by Expo's TextDecoder, not by Node's", () => {
  expect(TextDecoder).toBe(ExpoTextDecoder);
});

test.each([
  ["unchanged content", INDENTED_TEXT],
  ["CRLF line endings", INDENTED_TEXT.replaceAll("\n", "\r\n")],
  ["a byte order mark", `\uFEFF${INDENTED_TEXT}`],
])("a renamed backup with %s restores its three cards", async (_name, text) => {
  setPickedDocument(encodeText(text));
  const result = await pickBackup(deviceBackupFiles);
  expect(result.backup.reviewCards).toEqual(FIXTURE_RECORDS.reviewCards);
});

test("a backup saved as UTF-16 is refused as notUtf8", async () => {
  setPickedDocument(encodeText(`\uFEFF${INDENTED_TEXT}`, "utf16le"));
  expect(await pickBackup(deviceBackupFiles)).toEqual({ success: false, reason: "notUtf8" });
});
