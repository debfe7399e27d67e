import { afterEach, beforeEach, describe, expect, jest, test } from "@jest/globals";
import { EMPTY_RECORDS } from "@/src/lib/schemas/records";
import { createFakeStorage } from "@/test/fakes/fake-storage";
import { FIXTURE_RECORDS } from "@/test/fixtures/backup";
import {
  buildEpisodeProgress,
  buildFavorite,
  buildQuizAttempt,
  buildReviewCard,
  buildSettings,
  TIMESTAMP,
  TODAY,
} from "@/test/fixtures/records";
import {
  createFixtureStorage,
  launchPersistence,
  loadAfterRelaunch,
  waitForWrites,
} from "@/test/support/storage";
import { loadRecords } from "./load-records";
import { WRITE_RETRY_DELAY_MS } from "./persistence";
import { JOURNAL_KEY } from "./storage-format";

const DAY_LOGS_KEY = "records.dayLogs";
const NEW_DAY_LOGS = [{ date: TODAY, studySeconds: 75 }];
const INVALID_VALUE = '{"schemaVersion":1,"data":[{"da';

const RESTORED_RECORDS = {
  episodeProgress: [buildEpisodeProgress()],
  favorites: [buildFavorite()],
  reviewCards: [buildReviewCard()],
  quizAttempts: [buildQuizAttempt()],
  labStats: { bestScore: 6, practiceCount: 3 },
  verbResults: [{ sentenceId: "ser_yo", last: "recalled", at: TIMESTAMP }],
  dayLogs: [{ date: "2026-12-24", studySeconds: 300 }],
  settings: buildSettings({ goalMinutes: 30 }),
};

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

describe("saving", () => {
  test("a change writes only its own collection", async () => {
    const storage = createFixtureStorage();
    const { store } = await launchPersistence(storage);
    store.setState({ dayLogs: NEW_DAY_LOGS });
    await waitForWrites();
    expect(storage.writtenKeys).toEqual([DAY_LOGS_KEY]);
  });

  test("no write starts while another is in progress", async () => {
    const storage = createFixtureStorage();
    const { store } = await launchPersistence(storage);
    storage.getWriteOutcome = () => "hang";
    store.setState({ dayLogs: NEW_DAY_LOGS });
    await waitForWrites();
    store.setState({ favorites: [] });
    await waitForWrites();
    expect(storage.writtenKeys).toEqual([DAY_LOGS_KEY]);
  });

  test("a failed write is retried until it succeeds", async () => {
    const storage = createFixtureStorage();
    const { store } = await launchPersistence(storage);
    storage.getWriteOutcome = (_key, writeIndex) => (writeIndex < 2 ? "reject" : "apply");
    store.setState({ dayLogs: NEW_DAY_LOGS });
    await jest.advanceTimersByTimeAsync(2 * WRITE_RETRY_DELAY_MS);
    expect((await loadAfterRelaunch(storage)).dayLogs).toEqual(NEW_DAY_LOGS);
  });

  test("no retry runs after stopRetries", async () => {
    const storage = createFixtureStorage();
    const { store, stopRetries } = await launchPersistence(storage);
    storage.getWriteOutcome = () => "reject";
    store.setState({ dayLogs: NEW_DAY_LOGS });
    stopRetries();
    await jest.advanceTimersByTimeAsync(2 * WRITE_RETRY_DELAY_MS);
    expect(storage.writtenKeys).toHaveLength(1);
  });

  test("a key that keeps failing does not block the others", async () => {
    const storage = createFixtureStorage();
    const { store } = await launchPersistence(storage);
    storage.getWriteOutcome = (key) => (key === "records.favorites" ? "reject" : "apply");
    store.setState({ favorites: [], dayLogs: NEW_DAY_LOGS });
    await waitForWrites();
    expect((await loadAfterRelaunch(storage)).dayLogs).toEqual(NEW_DAY_LOGS);
  });

  test("a value that Android could not read back is never written", async () => {
    const storage = createFixtureStorage();
    const { store, statusStore } = await launchPersistence(storage);
    store.setState({ favorites: [buildFavorite({ refId: "가".repeat(700_000) })] });
    await waitForWrites();
    expect(storage.writtenKeys).toEqual([]);
    expect(statusStore.getState().hasWriteFailure).toBe(true);
  });
});

describe("after a load failure", () => {
  test.each([DAY_LOGS_KEY, JOURNAL_KEY])("an invalid %s moves to a separate key", async (key) => {
    const storage = createFixtureStorage({ [key]: INVALID_VALUE });
    await launchPersistence(storage);
    expect(storage.values.get(`${key}.invalid.${Date.now()}`)).toBe(INVALID_VALUE);
    expect((await loadRecords(storage)).invalidValues.size).toBe(0);
  });

  test("an invalid value stays in its key while its copy cannot be written", async () => {
    const storage = createFixtureStorage({ [DAY_LOGS_KEY]: INVALID_VALUE });
    storage.getWriteOutcome = (key) => (key.includes(".invalid.") ? "reject" : "apply");
    const { store } = await launchPersistence(storage);
    store.setState({ dayLogs: NEW_DAY_LOGS });
    await waitForWrites();
    expect(storage.values.get(DAY_LOGS_KEY)).toBe(INVALID_VALUE);
  });

  test("an unreadable key is not written, while the others are", async () => {
    const storage = createFixtureStorage();
    storage.unreadableKeys.add(DAY_LOGS_KEY);
    const { store } = await launchPersistence(storage);
    store.setState({ favorites: [], dayLogs: NEW_DAY_LOGS });
    await waitForWrites();
    expect(await loadAfterRelaunch(storage)).toEqual({ ...FIXTURE_RECORDS, favorites: [] });
  });

  test("no key is written while the journal is unreadable", async () => {
    const storage = createFixtureStorage();
    storage.unreadableKeys.add(JOURNAL_KEY);
    const { store } = await launchPersistence(storage);
    store.setState({ dayLogs: NEW_DAY_LOGS });
    await waitForWrites();
    expect(storage.writtenKeys).toEqual([]);
  });

  test("a restore replaces an unreadable key too", async () => {
    const storage = createFixtureStorage();
    storage.unreadableKeys.add(DAY_LOGS_KEY);
    const { replaceRecords } = await launchPersistence(storage);
    await replaceRecords(RESTORED_RECORDS);
    expect(await loadAfterRelaunch(storage)).toEqual(RESTORED_RECORDS);
  });
});

describe.each([
  ["restore", RESTORED_RECORDS],
  ["reset", EMPTY_RECORDS],
])("a %s", (_operation, newRecords) => {
  /** The journal, the eight keys, and the journal's removal. */
  const WRITE_COUNT = 10;

  /** Starts the replacement on storage whose writes have `outcome` from `faultIndex` on. */
  async function replaceWithFault(faultIndex, outcome) {
    const storage = createFixtureStorage();
    const { store, replaceRecords } = await launchPersistence(storage);
    storage.getWriteOutcome = (_key, writeIndex) => (writeIndex < faultIndex ? "apply" : outcome);
    const onRejected = jest.fn();
    replaceRecords(newRecords).catch(onRejected);
    await waitForWrites();
    return { storage, store, isRejected: onRejected.mock.calls.length > 0 };
  }

  test("makes ten writes, of which the first and the last are the journal's", async () => {
    const { storage } = await replaceWithFault(Infinity, "apply");
    expect(storage.writtenKeys).toHaveLength(WRITE_COUNT);
    expect([storage.writtenKeys[0], storage.writtenKeys.at(-1)]).toEqual([
      JOURNAL_KEY,
      JOURNAL_KEY,
    ]);
  });

  describe.each([...Array(WRITE_COUNT).keys()])("with a fault at write %i", (faultIndex) => {
    const expectedRecords = faultIndex === 0 ? FIXTURE_RECORDS : newRecords;

    test.each(["hang", "reject", "applyAndReject"])(
      "%s: a relaunch leaves wholly old or wholly new keys",
      async (outcome) => {
        const { storage } = await replaceWithFault(faultIndex, outcome);
        const relaunchedStorage = createFakeStorage(storage.values);
        await launchPersistence(relaunchedStorage);
        expect(relaunchedStorage.values.has(JOURNAL_KEY)).toBe(false);
        expect(await loadAfterRelaunch(relaunchedStorage)).toEqual(expectedRecords);
      },
    );

    test("it rejects only if the records are unchanged", async () => {
      const { store, isRejected } = await replaceWithFault(faultIndex, "reject");
      expect(store.getState()).toEqual(isRejected ? FIXTURE_RECORDS : newRecords);
    });

    test("a change made once storage has recovered survives a relaunch", async () => {
      const { storage, store } = await replaceWithFault(faultIndex, "reject");
      storage.getWriteOutcome = () => "apply";
      store.setState({ dayLogs: NEW_DAY_LOGS });
      await waitForWrites();
      expect(await loadAfterRelaunch(storage)).toEqual({
        ...expectedRecords,
        dayLogs: NEW_DAY_LOGS,
      });
    });

    test("a replay that is killed there too still ends wholly new", async () => {
      const { storage } = await replaceWithFault(1, "hang");
      const replayStorage = createFakeStorage(storage.values);
      replayStorage.getWriteOutcome = (_key, index) => (index < faultIndex ? "apply" : "hang");
      await launchPersistence(replayStorage);
      expect(await loadAfterRelaunch(replayStorage)).toEqual(newRecords);
    });
  });
});
