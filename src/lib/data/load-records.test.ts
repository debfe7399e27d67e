import { describe, expect, test } from "@jest/globals";
import { COLLECTION_NAMES, EMPTY_RECORDS } from "@/src/lib/schemas/records";
import { createFakeStorage } from "@/test/fakes/fake-storage";
import { FIXTURE_RECORDS } from "@/test/fixtures/backup";
import { buildSettings } from "@/test/fixtures/records";
import { createFixtureStorage } from "@/test/support/storage";
import { loadRecords } from "./load-records";
import {
  getCollectionKey,
  JOURNAL_KEY,
  NewerSchemaError,
  serializeEnvelope,
} from "./storage-format";

const NEWER_VALUE = '{"schemaVersion":2,"rows":{}}';

test("a fresh install loads empty records and reports no failure", async () => {
  expect(await loadRecords(createFakeStorage())).toMatchObject({
    records: EMPTY_RECORDS,
    unreadableCollections: [],
    invalidCollections: [],
  });
});

test("version 1 stored values load", async () => {
  const { records } = await loadRecords(createFixtureStorage());
  expect(records).toMatchObject(FIXTURE_RECORDS);
});

describe.each(COLLECTION_NAMES)("the key of %s", (name) => {
  const key = getCollectionKey(name);
  const records = { ...FIXTURE_RECORDS, [name]: EMPTY_RECORDS[name] };

  test.each(['{"schemaVersion":1,"da', "", serializeEnvelope(42)])(
    "holding %j, it alone falls back to empty",
    async (storedValue) => {
      const loaded = await loadRecords(createFixtureStorage({ [key]: storedValue }));
      expect(loaded).toMatchObject({ records, invalidCollections: [name] });
    },
  );

  test("when unreadable, it alone falls back to empty", async () => {
    const storage = createFixtureStorage();
    storage.unreadableKeys.add(key);
    expect(await loadRecords(storage)).toMatchObject({ records, unreadableCollections: [name] });
  });

  test("holding a newer version, it stops the load", async () => {
    const storage = createFixtureStorage({ [key]: NEWER_VALUE });
    await expect(loadRecords(storage)).rejects.toThrow(NewerSchemaError);
  });
});

test("an invalid row does not discard the valid rows", async () => {
  const rows = [null, ...FIXTURE_RECORDS.dayLogs, { date: "어제", studySeconds: 60 }];
  const storage = createFixtureStorage({ "records.dayLogs": serializeEnvelope(rows) });
  expect((await loadRecords(storage)).records).toEqual(FIXTURE_RECORDS);
});

test.each([
  ["a newer journal", { [JOURNAL_KEY]: NEWER_VALUE }],
  [
    "a newer version inside the settings",
    { "records.settings": serializeEnvelope(buildSettings({ schemaVersion: 2 })) },
  ],
  [
    "a newer key under a current journal",
    { [JOURNAL_KEY]: serializeEnvelope(EMPTY_RECORDS), "records.dayLogs": NEWER_VALUE },
  ],
])("%s stops the load", async (_name, values) => {
  await expect(loadRecords(createFixtureStorage(values))).rejects.toThrow(NewerSchemaError);
});
