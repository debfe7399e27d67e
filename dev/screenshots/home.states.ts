import { test } from "@playwright/test";
import { openApp } from "@/dev/chromium/open-app";
import {
  buildCompletedRecords,
  buildSampleRecords,
  buildTenYearRecords,
  getStepsBefore,
} from "@/dev/sample-records";
import type { InitialState } from "@/dev/storage-entries";
import { getCourseOutline } from "@/src/lib/data/course-path";
import { isTopicLocked } from "@/src/lib/rules/access";
import { formatDateKey } from "@/src/lib/rules/dates";
import { captureState, SMALL_VIEWPORT } from "./capture";

function buildStateBefore(stepId: string, now: Date): InitialState {
  const dayLogs = [{ date: formatDateKey(now), studySeconds: 780 }];
  return {
    records: { ...buildCompletedRecords(getStepsBefore(stepId), now), dayLogs },
    isUnlocked: true,
  };
}

const STATE_BUILDERS: Record<string, (now: Date) => InitialState> = {
  "home-fresh": () => ({}),
  "home-resume": (now) => ({ records: { ...buildSampleRecords(now), reviewCards: [] } }),
  "home-due-cards": (now) => ({ records: buildSampleRecords(now) }),
  "home-next-lesson": (now) => buildStateBefore("nine_010", now),
  "home-next-mission": (now) => buildStateBefore("mission_02", now),
  "home-next-quiz": (now) => buildStateBefore("lab_quiz_1", now),
  "home-free-finished": (now) => {
    const freeSteps = getCourseOutline().steps.filter(
      (step) => !isTopicLocked(step.topicId, false),
    );
    return { records: buildCompletedRecords(freeSteps, now) };
  },
  "home-course-finished": (now) => ({
    records: buildCompletedRecords(getCourseOutline().steps, now),
    isUnlocked: true,
  }),
  "home-ten-years": (now) => ({ records: buildTenYearRecords(now), isUnlocked: true }),
};

for (const [name, buildState] of Object.entries(STATE_BUILDERS)) {
  test(name, async ({ page }) => {
    await openApp(page, "/", buildState(new Date()));
    await captureState(page, name);
  });
}

test("home-tiles", async ({ page }) => {
  await openApp(page, "/", { records: buildSampleRecords(new Date()) });
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.getByRole("button", { name: /^복습, / }).scrollIntoViewIfNeeded();
  await captureState(page, "home-tiles");
});
