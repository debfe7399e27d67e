import { describe, expect, jest, test } from "@jest/globals";
import { formatDateKey } from "@/src/lib/rules/dates";
import { buildSettings, TODAY } from "@/test/fixtures/records";
import {
  advanceTime,
  createFakeServices,
  foregroundAppAt,
  launchApp,
  setAppState,
} from "@/test/support/app";
import { getControl, getText, pressControl, queryText } from "@/test/support/queries";

const GUIDANCE = /휴대폰 설정에서 알림을 허용/;
const REMINDER_ON_RECORDS = { settings: buildSettings({ reminderOn: true }) };

describe("preferences", () => {
  test("the goal changes in steps of 5 minutes and is saved", async () => {
    const app = await launchApp("/settings");
    await pressControl("하루 목표 늘리기");
    await app.relaunch("/settings");
    expect(getText("15분")).toBeOnTheScreen();
  });

  test.each([
    [5, "하루 목표 줄이기"],
    [60, "하루 목표 늘리기"],
  ])("the goal stops at %i minutes", async (goalMinutes, label) => {
    await launchApp("/settings", { records: { settings: buildSettings({ goalMinutes }) } });
    expect(getControl(label)).toBeDisabled();
  });

  test.each([
    ["자막 자동 전환", { autoSubtitlesOn: false }],
    ["화면 끄고 듣기", { screenOffListeningOn: true }],
  ])("the switch %s saves %j", async (label, expectedChange) => {
    const app = await launchApp("/settings");
    await pressControl(label);
    expect((await app.readRecords()).settings).toEqual(buildSettings(expectedChange));
  });
});

describe("reminders", () => {
  test("acceptance 10: with permission denied, the toggle returns to off with guidance", async () => {
    const { services } = await launchApp("/settings");
    services.reminders.permission = "denied";
    await pressControl("학습 알림");
    expect(getText(GUIDANCE)).toBeOnTheScreen();
    await pressControl("닫기");
    expect(getControl("학습 알림")).not.toBeChecked();
    expect(services.reminders.schedule).toEqual([]);
  });

  test("the guidance links to the system settings", async () => {
    const { services } = await launchApp("/settings");
    const openSystemSettings = jest.spyOn(services.reminders, "openSystemSettings");
    services.reminders.permission = "denied";
    await pressControl("학습 알림");
    await pressControl("설정 열기");
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test("turning the toggle on schedules 60 reminders from today", async () => {
    const { services } = await launchApp("/settings");
    await pressControl("학습 알림");
    expect(services.reminders.schedule).toHaveLength(60);
    expect(services.reminders.schedule[0].date).toEqual(new Date(`${TODAY}T20:00`));
  });

  test("turning the toggle off cancels every reminder", async () => {
    const { services } = await launchApp("/settings", { records: REMINDER_ON_RECORDS });
    expect(services.reminders.schedule).not.toEqual([]);
    await pressControl("학습 알림");
    expect(services.reminders.schedule).toEqual([]);
  });

  test("saving a time in the picker moves the reminders", async () => {
    const { services } = await launchApp("/settings", { records: REMINDER_ON_RECORDS });
    for (const label of ["알림 시간, 오후 8:00", "오전", "7시", "45분", "이 시간으로 저장하기"]) {
      await pressControl(label);
    }
    expect(getControl("알림 시간, 오전 7:45")).toBeOnTheScreen();
    expect(services.reminders.schedule[0].date).toEqual(new Date("2027-01-10T07:45"));
  });

  test.each([
    [599, ["2027-01-11", "2027-01-12", "2027-01-13"]],
    [600, ["2027-01-12", "2027-01-13"]],
  ])(
    "after %i s of study on Monday, reminders before Thursday fall on %j",
    async (studySeconds, expectedDates) => {
      jest.setSystemTime(new Date("2027-01-11T08:00"));
      const dayLogs = [{ date: "2027-01-11", studySeconds: studySeconds - 3 }];
      const { services } = await launchApp("/verbs", {
        records: { ...REMINDER_ON_RECORDS, dayLogs },
      });
      await advanceTime(3000);
      await setAppState("background");
      const dates = services.reminders.schedule.map(({ date }) => formatDateKey(date));
      expect(dates.filter((date) => date < "2027-01-14")).toEqual(expectedDates);
    },
  );

  test("raising a goal that was met brings today's reminder back", async () => {
    const dayLogs = [{ date: TODAY, studySeconds: 600 }];
    const app = await launchApp("/settings", { records: { ...REMINDER_ON_RECORDS, dayLogs } });
    await pressControl("하루 목표 늘리기");
    expect(formatDateKey(app.services.reminders.schedule[0].date)).toBe(TODAY);
  });

  test("foregrounding a month later schedules the next 60 days", async () => {
    const { services } = await launchApp("/settings", { records: REMINDER_ON_RECORDS });
    await foregroundAppAt("2027-02-09T09:00");
    expect(formatDateKey(services.reminders.schedule.at(-1).date)).toBe("2027-04-09");
  });

  test("a revoked permission turns the toggle off, keeps the time and shows the guidance", async () => {
    const settings = buildSettings({ reminderOn: true, reminderTime: "07:30" });
    const app = await launchApp("/settings", { records: { settings } });
    await setAppState("background");
    app.services.reminders.permission = "denied";
    await setAppState("active");
    expect((await app.readRecords()).settings).toEqual({ ...settings, reminderOn: false });
    expect(getText(GUIDANCE)).toBeOnTheScreen();
  });

  test("a launch without permission does not prompt", async () => {
    const services = createFakeServices({ records: REMINDER_ON_RECORDS });
    const requestPermission = jest.spyOn(services.reminders, "requestPermission");
    services.reminders.permission = "denied";
    await launchApp("/settings", { services });
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test("the guidance disappears once reminders are on again", async () => {
    const services = createFakeServices({ records: REMINDER_ON_RECORDS });
    services.reminders.permission = "denied";
    await launchApp("/settings", { services });
    services.reminders.permission = "granted";
    await pressControl("학습 알림");
    expect(queryText(GUIDANCE)).toBeNull();
  });

  test("a scheduling failure is shown", async () => {
    const { services } = await launchApp("/settings");
    jest.spyOn(services.reminders, "replaceSchedule").mockRejectedValue(new Error("Rejected"));
    await pressControl("학습 알림");
    expect(getText("알림을 예약하지 못했어요")).toBeOnTheScreen();
  });
});

describe("purchase and app information", () => {
  test.each([
    ["전체 코스 열기", "/unlock"],
    ["오픈소스 라이선스", "/licenses"],
  ])("the row %s opens %s", async (label, expectedPathname) => {
    const app = await launchApp("/settings");
    await pressControl(label);
    expect(app.getPathname()).toBe(expectedPathname);
  });

  test("restoring an owned purchase shows the purchased state", async () => {
    const { services } = await launchApp("/settings");
    await services.entitlements.purchase();
    await pressControl("구매 복원");
    expect(getText("구매 완료")).toBeOnTheScreen();
  });

  test.each([
    /중남미식 발음의 합성 음성/,
    /원어민 검수는 받지 않았어요/,
    /Mateo Cedillo.*SVOX Pico/,
  ])("the about note says %s", async (expectedText) => {
    await launchApp("/settings");
    expect(getText(expectedText)).toBeOnTheScreen();
  });

  test("the diagnostic log is shared as a text file", async () => {
    const { services } = await launchApp("/settings");
    await pressControl("오류 기록 공유하기");
    expect(services.backupFiles.sharedFiles).toMatchObject([{ mimeType: "text/plain" }]);
  });
});
