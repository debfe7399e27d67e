import { test } from "@playwright/test";
import { openApp } from "@/dev/chromium/open-app";
import { captureState } from "./capture";

test("licences", async ({ page }) => {
  await openApp(page, "/licenses");
  await captureState(page, "licenses-list");
  await page.getByRole("button", { name: /Pretendard/ }).click();
  await page.getByRole("heading", { name: "Pretendard" }).waitFor();
  await captureState(page, "licenses-text");
});
