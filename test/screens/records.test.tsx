import { describe, expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { WRITE_RETRY_DELAY_MS } from "@/src/lib/data/persistence";
import { MAX_BACKUP_BYTES } from "@/src/lib/rules/backup";
import { EMPTY_RECORDS } from "@/src/lib/schemas/records";
import { buildBackupText, FIXTURE_RECORDS } from "@/test/fixtures/backup";
import { buildReviewCard } from "@/test/fixtures/records";
import { advanceTime, createFakeServices, launchApp, navigateTo } from "@/test/support/app";
import { getControl, getText, pressControl, queryText } from "@/test/support/queries";
import { resetRecords } from "@/test/support/settings";

const INVALID_BACKUP_TITLE = "올바른 백업 파일이 아니에요";
const UPDATE_TITLE = "앱을 업데이트해 주세요";
const WRITE_FAILURE_TITLE = "기록을 저장하지 못했어요";

function launchSettings(options = {}) {
  return launchApp("/settings", { records: FIXTURE_RECORDS, ...options });
}

async function pickText(app, text: string) {
  app.services.backupFiles.setPickedText(text);
  await pressControl("백업 파일로 복원하기");
}

describe("backup and restore", () => {
  test("acceptance 11: back up, reset and restore returns progress, cards and streak", async () => {
    const app = await launchSettings();
    await pressControl("백업 파일 만들기");
    await resetRecords();
    expect(await app.readRecords()).toEqual(EMPTY_RECORDS);
    await pickText(app, app.services.backupFiles.sharedFiles[0].text);
    await pressControl("복원하기");
    expect(await app.readRecords()).toEqual(FIXTURE_RECORDS);
    await navigateTo("/");
    expect(screen.getByLabelText(/연속 학습.*3일/)).toBeOnTheScreen();
  });

  test("acceptance 12: a text file shows an error and leaves the data unchanged", async () => {
    const app = await launchSettings();
    await pickText(app, "장보기 목록\n우유");
    expect(getText(INVALID_BACKUP_TITLE)).toBeOnTheScreen();
    expect(getText(/JSON 형식이 아니에요/)).toBeOnTheScreen();
    expect(await app.readRecords()).toEqual(FIXTURE_RECORDS);
  });

  test.each([
    ["a newer backup", UPDATE_TITLE, buildBackupText({ schemaVersion: 2 })],
    ["another app's JSON", INVALID_BACKUP_TITLE, '{"schemaVersion":1,"habits":[]}'],
    ["a damaged backup", /‘복습 카드’ 부분/, buildBackupText({ reviewCards: [{}] })],
  ])("%s shows %s and writes nothing", async (_name, expectedText, text) => {
    const app = await launchSettings();
    await pickText(app, text);
    expect(getText(expectedText)).toBeOnTheScreen();
    expect(app.services.storage.writtenKeys).toEqual([]);
    expect((await app.readRecords()).reviewCards).toHaveLength(3);
  });

  test("a file above 10 MB is refused without being read", async () => {
    const { services } = await launchSettings();
    const readBytes = jest.fn();
    services.backupFiles.pickedFile = { sizeBytes: MAX_BACKUP_BYTES + 1, readBytes };
    await pressControl("백업 파일로 복원하기");
    expect(getText(/10MB보다 커요/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test("a file that cannot be read says so", async () => {
    const { services } = await launchSettings();
    jest.spyOn(services.backupFiles, "pickFile").mockRejectedValue(new Error("Copy failed"));
    await pressControl("백업 파일로 복원하기");
    expect(getText(/파일을 읽지 못했어요/)).toBeOnTheScreen();
  });

  test("a cancelled picker shows no error", async () => {
    const { services } = await launchSettings();
    const pickFile = jest.spyOn(services.backupFiles, "pickFile");
    await pressControl("백업 파일로 복원하기");
    expect(pickFile).toHaveBeenCalledTimes(1);
    expect(queryText(INVALID_BACKUP_TITLE)).toBeNull();
  });

  test("the confirmation shows the export date and compares the last study dates", async () => {
    const app = await launchSettings();
    const exportedAt = new Date("2027-01-02T21:05").toISOString();
    await pickText(app, buildBackupText({ exportedAt, dayLogs: [] }));
    expect(getText("2027.01.02 오후 9:05 백업")).toBeOnTheScreen();
    expect(screen.getByLabelText("마지막 학습, 지금 2027.01.08, 백업 파일 없음")).toBeOnTheScreen();
  });

  test("the confirmation counts neither duplicate nor unknown rows", async () => {
    const app = await launchSettings();
    const reviewCards = [
      buildReviewCard(),
      buildReviewCard(),
      buildReviewCard({ refId: "unknown" }),
    ];
    await pickText(app, buildBackupText({ reviewCards }));
    expect(screen.getByLabelText("복습 카드, 지금 3장, 백업 파일 1장")).toBeOnTheScreen();
  });

  test("cancelling the confirmation writes nothing", async () => {
    const app = await launchSettings();
    await pickText(app, buildBackupText({ reviewCards: [] }));
    await pressControl("취소");
    expect(app.services.storage.writtenKeys).toEqual([]);
  });

  test("a restore schedules the backup's reminders", async () => {
    const app = await launchApp("/settings");
    await pickText(app, buildBackupText());
    await pressControl("복원하기");
    expect(app.services.reminders.schedule[0].date).toEqual(new Date("2027-01-10T07:30"));
  });

  test("a restore on a phone without notification permission turns reminders off", async () => {
    const app = await launchApp("/settings");
    app.services.reminders.permission = "denied";
    await pickText(app, buildBackupText());
    await pressControl("복원하기");
    expect(getText("알림 권한이 꺼져 있어요")).toBeOnTheScreen();
    expect((await app.readRecords()).settings.reminderOn).toBe(false);
  });

  test("a double tap opens one share sheet", async () => {
    const { services } = await launchSettings();
    fireEvent.press(getControl("백업 파일 만들기"));
    await pressControl("백업 파일 만들기");
    expect(services.backupFiles.sharedFiles).toHaveLength(1);
  });

  test("a failed share is shown", async () => {
    const { services } = await launchSettings();
    jest.spyOn(services.backupFiles, "shareFile").mockRejectedValue(new Error("Disk full"));
    await pressControl("백업 파일 만들기");
    expect(getText("백업 파일을 공유하지 못했어요")).toBeOnTheScreen();
  });
});

describe("reset", () => {
  test("a reset keeps the purchase", async () => {
    const app = await launchSettings({ isUnlocked: true });
    await resetRecords();
    await app.relaunch("/settings");
    expect(getText("구매 완료")).toBeOnTheScreen();
  });

  test("a reset cancels the reminders", async () => {
    const { services } = await launchSettings();
    expect(services.reminders.schedule).not.toEqual([]);
    await resetRecords();
    expect(services.reminders.schedule).toEqual([]);
  });

  test("the second tap of a double tap does not confirm a reset", async () => {
    const app = await launchSettings();
    await pressControl("학습 기록 초기화");
    await advanceTime(80);
    await pressControl("모두 지우기");
    expect(await app.readRecords()).toEqual(FIXTURE_RECORDS);
  });

  test("a reset that cannot be written says that the records are unchanged", async () => {
    const app = await launchSettings();
    app.services.storage.getWriteOutcome = () => "reject";
    await resetRecords();
    expect(getText(/지금 기록을 그대로 뒀어요/)).toBeOnTheScreen();
  });
});

describe("storage problems", () => {
  test("newer stored records show the update screen and are not written", async () => {
    const services = createFakeServices({ records: FIXTURE_RECORDS });
    services.storage.values.set("records.settings", '{"schemaVersion":2,"data":{}}');
    await launchApp("/settings", { services });
    expect(getText(UPDATE_TITLE)).toBeOnTheScreen();
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test("a corrupt collection is named at launch", async () => {
    const services = createFakeServices({ records: FIXTURE_RECORDS });
    services.storage.values.set("records.reviewCards", "[{");
    await launchApp("/settings", { services });
    expect(getText("불러오지 못한 기록이 있어요")).toBeOnTheScreen();
    expect(getText("복습 카드")).toBeOnTheScreen();
  });

  test("Settings warns that a backup would lack an unreadable collection", async () => {
    const services = createFakeServices({ records: FIXTURE_RECORDS });
    services.storage.unreadableKeys.add("records.dayLogs");
    await launchApp("/settings", { services });
    await pressControl("확인");
    expect(getText(/백업에서 빠질 수 있어요/)).toBeOnTheScreen();
  });

  test("a failed write is shown until a retry succeeds", async () => {
    const app = await launchSettings();
    app.services.storage.getWriteOutcome = () => "reject";
    await pressControl("하루 목표 늘리기");
    expect(getText(WRITE_FAILURE_TITLE)).toBeOnTheScreen();
    app.services.storage.getWriteOutcome = () => "apply";
    await advanceTime(WRITE_RETRY_DELAY_MS);
    expect(queryText(WRITE_FAILURE_TITLE)).toBeNull();
  });

  test("the banner's button retries a failed write at once", async () => {
    const app = await launchSettings();
    app.services.storage.getWriteOutcome = (_key, index) => (index === 0 ? "reject" : "apply");
    await pressControl("하루 목표 늘리기");
    await pressControl("지금 저장하기");
    expect((await app.readRecords()).settings.goalMinutes).toBe(20);
  });
});
