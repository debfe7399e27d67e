import { expect } from "@playwright/test";
import { getButton, pressButton } from "@/dev/chromium/controls";
import { openApp } from "@/dev/chromium/open-app";
import { FAKE_PRICE } from "@/dev/fake-entitlements";
import { test } from "./fixtures";

const LOCKED_EPISODE_URL = "/player/short_150";

test("a purchase opens a locked episode, also after a reload", async ({ page }) => {
  await openApp(page, LOCKED_EPISODE_URL);
  await pressButton(page, `${FAKE_PRICE}에 전체 코스 열기`);
  await page.getByRole("heading", { name: "전체 코스가 열렸어요" }).waitFor();
  await page.goto(LOCKED_EPISODE_URL);

  await expect(getButton(page, "일시정지")).toBeVisible();
});
