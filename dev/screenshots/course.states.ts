import { test, type Page } from "@playwright/test";
import { openApp } from "@/dev/chromium/open-app";
import { buildCompletedRecords, buildSampleRecords, getStepsBefore } from "@/dev/sample-records";
import { getCourseOutline } from "@/src/lib/data/course-path";
import type { PathStep } from "@/src/lib/rules/course-outline";
import { formatDateKey } from "@/src/lib/rules/dates";
import type { EpisodeProgress } from "@/src/lib/schemas/records";
import { captureState } from "./capture";

/** Completes `steps` by watching the part of short_001 that takes it from 89% to over 90%. */
async function reachMilestone(page: Page, steps: PathStep[], studySeconds = 0): Promise<void> {
  const now = new Date();
  const records = buildCompletedRecords(steps, now);
  const [firstProgress, ...otherProgress] = records.episodeProgress;
  const episodeProgress: EpisodeProgress[] = [
    { ...firstProgress, watchedSegments: [[0, 53.5]], lastPositionSec: 53.5, completed: false },
    ...otherProgress,
  ];
  const dayLogs = [
    ...buildSampleRecords(now).dayLogs.slice(0, -1),
    { date: formatDateKey(now), studySeconds },
  ];
  await openApp(page, "/", { records: { ...records, episodeProgress, dayLogs }, isUnlocked: true });
  await page.getByRole("button", { name: /^지금 할 학습/ }).click();
  await page.getByText(/^에피소드 완료/).waitFor();
  await page.getByRole("button", { name: "뒤로", exact: true }).click();
  await page.getByRole("button", { name: "좋아요", exact: true }).waitFor();
}

test("course-map", async ({ page }) => {
  await openApp(page, "/course", { records: buildSampleRecords(new Date()) });
  await captureState(page, "course-map");
  await page.getByRole("button", { name: /^동사 퀴즈/ }).scrollIntoViewIfNeeded();
  await captureState(page, "course-map-locked");
  await page
    .getByRole("button", { name: /^여행 리허설/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureState(page, "course-map-rehearsals");
});

test("course-fresh", async ({ page }) => {
  await openApp(page, "/course");
  await captureState(page, "course-map-fresh");
  await page.getByRole("button", { name: /주제 1 / }).click();
  await captureState(page, "course-topic-fresh");
});

test("course-later-unit", async ({ page }) => {
  const records = buildCompletedRecords(getStepsBefore("speed_037"), new Date());
  await openApp(page, "/course", { records, isUnlocked: true });
  await captureState(page, "course-map-later-unit");
  await page.getByRole("button", { name: /주제 8 / }).click();
  await captureState(page, "course-topic");
  await page.getByRole("button", { name: /, 다음$/ }).scrollIntoViewIfNeeded();
  await captureState(page, "course-topic-steps");
});

test("course-finished", async ({ page }) => {
  const records = buildCompletedRecords(getCourseOutline().steps, new Date());
  await openApp(page, "/course", { records, isUnlocked: true });
  await captureState(page, "course-map-finished");
  await page.getByRole("button", { name: /주제 2,/ }).click();
  await captureState(page, "course-topic-finished");
});

test("course-topic-locked", async ({ page }) => {
  await openApp(page, "/course/5");
  await captureState(page, "course-topic-locked");
});

test("milestone-goal", async ({ page }) => {
  await reachMilestone(page, getStepsBefore("short_002"), 599);
  await captureState(page, "milestone-goal");
});

test("milestone-topic", async ({ page }) => {
  await reachMilestone(page, getCourseOutline().topics[0].steps);
  await captureState(page, "milestone-topic");
});

test("milestone-course", async ({ page }) => {
  await reachMilestone(page, getCourseOutline().steps);
  await page.getByRole("button", { name: "좋아요", exact: true }).click();
  await captureState(page, "milestone-course");
});
