import { test } from "@playwright/test";
import { openApp } from "@/dev/chromium/open-app";
import { captureState } from "./capture";

test("not found", async ({ page }) => {
  await openApp(page, "/no/such/route");
  await captureState(page, "error-not-found");
});

test("error boundary", async ({ page }) => {
  await openApp(page, "/licenses");
  // The preview's own error toast is no part of the app.
  await page.addStyleTag({ content: "#error-toast, #error-overlay { display: none }" });
  await page.evaluate(() => ErrorUtils.getGlobalHandler()(new Error("Sample error"), true));
  await page.getByText("문제가 생겼어요").waitFor();
  await captureState(page, "error-boundary");
});
