import { test, type Page } from "@playwright/test";
import { subDays } from "date-fns/subDays";
import { pressButton } from "@/dev/chromium/controls";
import { openApp } from "@/dev/chromium/open-app";
import { buildSampleRecords } from "@/dev/sample-records";
import { getCollectionKey } from "@/src/lib/data/storage-format";
import { serializeBackup } from "@/src/lib/rules/backup";
import { EMPTY_RECORDS } from "@/src/lib/schemas/records";
import { captureState } from "./capture";

const REMINDER_SETTINGS = { ...EMPTY_RECORDS.settings, reminderOn: true, reminderTime: "20:30" };

async function pickFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "백업 파일로 복원하기");
  const file = { name: "백업 (1).txt", mimeType: "text/plain", buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
  await page.getByRole("dialog").waitFor();
}

async function setStoredValue(page: Page, key: string, value: string): Promise<void> {
  await page.addInitScript((entry) => localStorage.setItem(entry.key, entry.value), { key, value });
}

test("settings on a fresh install", async ({ page }) => {
  await openApp(page, "/settings");
  await captureState(page, "settings-fresh");
  await page.getByRole("button", { name: "오류 기록 공유하기" }).scrollIntoViewIfNeeded();
  await captureState(page, "settings-about");
});

test("settings in use", async ({ page }) => {
  await openApp(page, "/settings", { records: { settings: REMINDER_SETTINGS }, isUnlocked: true });
  await captureState(page, "settings-reminder");
  await pressButton(page, /^알림 시간/);
  await captureState(page, "settings-time-picker");
  await pressButton(page, "닫기");
  await page.getByText("녹음과 발음 채점은 없어요").scrollIntoViewIfNeeded();
  await captureState(page, "settings-purchased");
});

test("notification permission denied", async ({ page }) => {
  const records = { settings: REMINDER_SETTINGS };
  await openApp(page, "/settings?notifications=denied", { records });
  await captureState(page, "settings-permission-revoked");
  await pressButton(page, "닫기");
  await page.getByRole("switch", { name: "학습 알림" }).click();
  await captureState(page, "settings-permission-denied");
});

test("restore", async ({ page }) => {
  const records = buildSampleRecords(new Date());
  const olderRecords = {
    ...records,
    episodeProgress: records.episodeProgress.slice(0, -6),
    reviewCards: records.reviewCards.slice(0, -3),
    dayLogs: records.dayLogs.slice(0, -4),
  };
  await openApp(page, "/settings", { records });
  await pickFile(page, serializeBackup(olderRecords, subDays(new Date(), 4)));
  await captureState(page, "settings-restore-confirmation");
  await pressButton(page, "취소");
  await pickFile(page, "장보기 목록");
  await captureState(page, "settings-restore-invalid");
  await pressButton(page, "확인");
  await pickFile(page, JSON.stringify({ ...records, schemaVersion: 2 }));
  await captureState(page, "settings-restore-newer");
});

test("failed writes", async ({ page }) => {
  await openApp(page, "/settings");
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Storage is full");
    };
  });
  await pressButton(page, "학습 기록 초기화");
  await captureState(page, "settings-reset-confirmation");
  await pressButton(page, "모두 지우기");
  await captureState(page, "settings-reset-failed");
  await pressButton(page, "취소");
  await pressButton(page, "하루 목표 늘리기");
  await captureState(page, "records-write-failure");
});

test("failed load", async ({ page }) => {
  await setStoredValue(page, getCollectionKey("reviewCards"), "[{");
  await page.addInitScript((unreadableKey) => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = (key) => {
      if (key === unreadableKey) throw new Error(`Failed to read ${key}`);
      return getItem(key);
    };
  }, getCollectionKey("dayLogs"));
  await openApp(page, "/settings");
  await captureState(page, "records-load-failure");
  await pressButton(page, "확인");
  await page
    .getByText("읽지 못한 기록이라 지금 만드는 백업에서 빠질 수 있어요")
    .evaluate((warning) => warning.scrollIntoView({ block: "center" }));
  await captureState(page, "settings-unreadable-records");
});

test("newer stored records", async ({ page }) => {
  await setStoredValue(page, getCollectionKey("settings"), '{"schemaVersion":2}');
  await openApp(page, "/");
  await captureState(page, "records-update-required");
});
