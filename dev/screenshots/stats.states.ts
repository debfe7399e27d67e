import { test } from "@playwright/test";
import { openApp } from "@/dev/chromium/open-app";
import { buildSampleRecords, buildTenYearRecords } from "@/dev/sample-records";
import { captureState } from "./capture";

test("stats-empty", async ({ page }) => {
  await openApp(page, "/stats");
  await captureState(page, "stats-empty");
});

test("stats-in-use", async ({ page }) => {
  await openApp(page, "/stats", { records: buildSampleRecords(new Date()) });
  await captureState(page, "stats-in-use");
});

test("stats-ten-years", async ({ page }) => {
  await openApp(page, "/stats", { records: buildTenYearRecords(new Date()), isUnlocked: true });
  await captureState(page, "stats-ten-years");
});
