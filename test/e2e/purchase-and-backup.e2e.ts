import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import { getButton, pressAfterGuard, pressButton } from "@/dev/chromium/controls";
import { openApp } from "@/dev/chromium/open-app";
import { FAKE_PRICE } from "@/dev/fake-entitlements";
import { buildSampleRecords } from "@/dev/sample-records";
import { EMPTY_RECORDS } from "@/src/lib/schemas/records";
import { test } from "./fixtures";

const LOCKED_EPISODE_URL = "/player/short_150";

async function downloadBackup(page: Page) {
  const download = page.waitForEvent("download");
  await pressButton(page, /^백업 파일 만들기/);
  const filePath = await (await download).path();
  return { filePath, content: JSON.parse(await readFile(filePath, "utf8")) };
}

async function resetRecords(page: Page) {
  await pressAfterGuard(getButton(page, "학습 기록 초기화"));
  await pressAfterGuard(getButton(page, "모두 지우기"));
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

async function restoreBackup(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "백업 파일로 복원하기");
  await (await fileChooser).setFiles(filePath);
  await pressAfterGuard(getButton(page, "복원하기"));
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

test("a purchase opens a locked episode, also after a reload", async ({ page }) => {
  await openApp(page, LOCKED_EPISODE_URL);
  await pressButton(page, `${FAKE_PRICE}에 전체 코스 열기`);
  await page.getByRole("heading", { name: "전체 코스가 열렸어요" }).waitFor();
  await page.goto(LOCKED_EPISODE_URL);

  await expect(getButton(page, "일시정지")).toBeVisible();
});

test("a downloaded backup restores every record through the file chooser", async ({ page }) => {
  const records = buildSampleRecords(new Date());
  await openApp(page, "/settings", { records });
  const { filePath } = await downloadBackup(page);
  await resetRecords(page);
  expect((await downloadBackup(page)).content).toMatchObject(EMPTY_RECORDS);

  await restoreBackup(page, filePath);
  await page.reload();

  expect((await downloadBackup(page)).content).toMatchObject(records);
});
