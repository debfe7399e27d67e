import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import { getButton, pressAfterGuard, pressButton } from "@/dev/chromium/controls";
import { openApp } from "@/dev/chromium/open-app";
import { buildSampleRecords } from "@/dev/sample-records";
import { EMPTY_RECORDS } from "@/src/lib/schemas/records";
import { test } from "./fixtures";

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
