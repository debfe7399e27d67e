import { readFileSync } from "node:fs";
import { describe, expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { COLLECTION_NAMES, recordsSchema } from "@/src/lib/schemas/records";
import { buildBackupText, encodeText, FIXTURE_RECORDS } from "@/test/fixtures/backup";
import {
  buildEpisodeProgress,
  buildFavorite,
  buildReviewCard,
  TIMESTAMP,
} from "@/test/fixtures/records";
import { recordsArbitrary } from "@/test/fixtures/records-arbitrary";
import { getBackupRecords, MAX_BACKUP_BYTES, parseBackup, serializeBackup } from "./backup";

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };
const BACKUP_TEXT = buildBackupText();
const INDENTED_TEXT = JSON.stringify(JSON.parse(BACKUP_TEXT), null, "\t");

function parseText(text: string) {
  return parseBackup(encodeText(text));
}

function getRestoredRecords(text: string) {
  const result = parseText(text);
  if (!result.success) throw new Error(`The backup was refused with reason ${result.reason}`);
  return getBackupRecords(result.backup);
}

describe("a valid file", () => {
  test("a version 1 backup restores", () => {
    const text = readFileSync("test/fixtures/version-1/backup.json", "utf8");
    expect(getRestoredRecords(text)).toMatchObject(FIXTURE_RECORDS);
  });

  test.each([
    ["a byte order mark", `\uFEFF${BACKUP_TEXT}`],
    ["CRLF line endings", INDENTED_TEXT.replaceAll("\n", "\r\n")],
    ["blank lines around it", `\n\n${BACKUP_TEXT}\n\n`],
    ["timestamps in Seoul time", BACKUP_TEXT.replaceAll("T11:30:00.000Z", "T20:30:00+09:00")],
    ["a space between date and time", BACKUP_TEXT.replaceAll("T11:", " 11:")],
    ["an unknown field", buildBackupText({ isUnlocked: true })],
  ])("a backup with %s restores the same records", (_name, text) => {
    expect(getRestoredRecords(text)).toEqual(FIXTURE_RECORDS);
  });

  test("a backup without the optional settings restores with their defaults", () => {
    const settings = {
      goalMinutes: 20,
      reminderOn: false,
      reminderTime: "21:00",
      lastEpisodeId: null,
      schemaVersion: 1,
    };
    expect(getRestoredRecords(buildBackupText({ settings })).settings).toEqual({
      ...settings,
      playbackRate: 1,
      recallOn: true,
      autoSubtitlesOn: true,
      screenOffListeningOn: false,
    });
  });

  test("a file above the storage limit restores if merging its segments makes it fit", () => {
    const watchedSegments = Array.from({ length: 80_000 }, (_, index) => [
      index / 1333,
      (index + 1) / 1333,
    ]);
    const text = buildBackupText({ episodeProgress: [buildEpisodeProgress({ watchedSegments })] });
    expect(text.length).toBeGreaterThan(2_000_000);
    expect(getRestoredRecords(text).episodeProgress[0].watchedSegments).toEqual([[0, 60.02]]);
  });

  test("any records survive the round trip", () => {
    const property = fc.property(recordsArbitrary, (records) => {
      expect(getRestoredRecords(serializeBackup(records, new Date(TIMESTAMP)))).toEqual(records);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
  });
});

describe("a refused file", () => {
  test.each([
    ["an empty file", "empty", ""],
    ["a file of white space", "empty", "\uFEFF \r\n"],
    ["a text file", "notJson", "장보기 목록\n우유"],
    ["a saved web page", "notJson", "<!doctype html><title>Sign in</title>"],
    ["a backup with typographic quotes", "notJson", BACKUP_TEXT.replaceAll('"', "”")],
    ["a JSON array", "foreign", "[1, 2]"],
    ["JSON null", "foreign", "null"],
    ["another app's version 1", "foreign", '{"schemaVersion":1,"settings":{},"favorites":[]}'],
    ["another app's version 7", "foreign", '{"schemaVersion":7,"notes":[]}'],
    ["a version 2 backup", "newerVersion", buildBackupText({ schemaVersion: 2 })],
    ["a restructured version 2", "newerVersion", '{"schemaVersion":2,"exportedAt":0,"tables":{}}'],
    ["a backup without a version", "invalidHeader", buildBackupText({ schemaVersion: undefined })],
    ["a backup with an invalid date", "invalidHeader", buildBackupText({ exportedAt: "어제" })],
  ])("%s is refused as %s", (_name, reason, text) => {
    expect(parseText(text)).toEqual({ success: false, reason });
  });

  test("a backup saved as UTF-16 is refused as notUtf8", () => {
    const bytes = encodeText(`\uFEFF${BACKUP_TEXT}`, "utf16le");
    expect(parseBackup(bytes)).toEqual({ success: false, reason: "notUtf8" });
  });

  test("a file above 10 MB is refused as fileTooLarge", () => {
    const bytes = new Uint8Array(MAX_BACKUP_BYTES + 1);
    expect(parseBackup(bytes)).toEqual({ success: false, reason: "fileTooLarge" });
  });

  test("a backup cut at any length is refused as truncated", () => {
    const lengths = Array.from({ length: BACKUP_TEXT.length - 1 }, (_, index) => index + 1);
    const reasons = lengths.map((length) => parseText(BACKUP_TEXT.slice(0, length)).reason);
    expect(new Set(reasons)).toEqual(new Set(["truncated"]));
  });

  test.each(COLLECTION_NAMES)("a backup without %s names that collection", (collectionName) => {
    const result = parseText(buildBackupText({ [collectionName]: undefined }));
    expect(result).toEqual({ success: false, reason: "invalidCollection", collectionName });
  });

  test.each([
    ["a card in box 6", "reviewCards", [buildReviewCard({ box: 6 })]],
    [
      "two cards with one id",
      "reviewCards",
      ["a", "b"].map((refId) => buildReviewCard({ id: "1", refId })),
    ],
    [
      "a position that overflows when rounded",
      "episodeProgress",
      [buildEpisodeProgress({ watchedSegments: [[0, Number.MAX_VALUE]] })],
    ],
    ["February 30", "dayLogs", [{ date: "2027-02-30", studySeconds: 60 }]],
    [
      "a reversed segment",
      "episodeProgress",
      [buildEpisodeProgress({ watchedSegments: [[9, 3]] })],
    ],
  ])("%s is reported as damage in %s", (_name, collectionName, rows) => {
    const result = parseText(buildBackupText({ [collectionName]: rows }));
    expect(result).toEqual({ success: false, reason: "invalidCollection", collectionName });
  });

  test("200,000 rows are refused as recordsTooLarge before they are validated", () => {
    const text = buildBackupText({ dayLogs: Array(200_000).fill({}) });
    expect(parseText(text)).toEqual({ success: false, reason: "recordsTooLarge" });
  });

  test("collections that each fit but whose journal exceeds the limit in bytes are refused", () => {
    const longId = "가".repeat(400_000);
    const text = buildBackupText({
      favorites: [buildFavorite({ refId: longId })],
      episodeProgress: [buildEpisodeProgress({ episodeId: longId })],
    });
    expect(parseText(text)).toEqual({ success: false, reason: "recordsTooLarge" });
  });
});

describe("a mutated file", () => {
  function isRefusedOrLoadable(bytes: Uint8Array) {
    const result = parseBackup(bytes);
    if (!result.success) return true;
    return recordsSchema.safeParse(JSON.parse(JSON.stringify(result.backup))).success;
  }

  /** Replaces the value at `targetIndex` in the order in which JSON.stringify visits values. */
  function replaceValue(targetIndex: number, replacement: unknown) {
    let valueIndex = -1;
    return JSON.stringify(JSON.parse(BACKUP_TEXT), (_key, value) => {
      valueIndex += 1;
      return valueIndex === targetIndex ? replacement : value;
    });
  }

  test("a backup with spliced bytes is refused, or loads again once stored", () => {
    const splice = fc.tuple(fc.nat(BACKUP_TEXT.length), fc.nat(8), fc.uint8Array({ maxLength: 3 }));
    const property = fc.property(splice, ([startIndex, deleteCount, insertedBytes]) => {
      const bytes = [...encodeText(BACKUP_TEXT)];
      bytes.splice(startIndex, deleteCount, ...insertedBytes);
      expect(isRefusedOrLoadable(Uint8Array.from(bytes))).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("a backup with any one value replaced is refused, or loads again once stored", () => {
    const valueCount = BACKUP_TEXT.match(/[,[{]/g).length;
    const replacement = fc.oneof(fc.jsonValue(), fc.constantFrom(Number.MAX_VALUE, 0.001, -1, ""));
    const property = fc.property(fc.nat(valueCount), replacement, (index, value) => {
      expect(isRefusedOrLoadable(encodeText(replaceValue(index, value)))).toBe(true);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 1000 });
  });
});
