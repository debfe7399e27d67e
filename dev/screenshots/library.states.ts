import { test } from "@playwright/test";
import { openApp } from "@/dev/chromium/open-app";
import { buildCompletedRecords } from "@/dev/sample-records";
import { getCourseOutline } from "@/src/lib/data/course-path";
import { buildEpisodeProgress, buildFavorite } from "@/test/fixtures/records";
import { captureState } from "./capture";

const records = {
  episodeProgress: [
    buildEpisodeProgress({ episodeId: "short_001", watchedSegments: [[0, 60]], completed: true }),
    buildEpisodeProgress({ episodeId: "short_002" }),
    buildEpisodeProgress({ episodeId: "nine_001", watchedSegments: [[0, 130]] }),
  ],
  favorites: [
    ...["short_002", "nine_002", "speed_003", "short_021"].map((refId) => buildFavorite({ refId })),
    ...["expr_01_1", "expr_02_2", "expr_03_1"].map((refId) =>
      buildFavorite({ kind: "expression", refId }),
    ),
  ],
};

test("library", async ({ page }) => {
  await openApp(page, "/episodes", { records });
  await captureState(page, "library-shorts");
  await page.getByRole("tab", { name: "9분 레슨" }).click();
  await captureState(page, "library-lessons");
  await page.getByRole("button", { name: "주제 선택" }).click();
  await captureState(page, "library-topics");
  await page.getByRole("button", { name: "사과와 양해", exact: true }).click();
  await page.getByRole("tab", { name: "스피드 듣기" }).click();
  await captureState(page, "library-locked");
  await page.getByRole("button", { name: "즐겨찾기만 보기" }).click();
  await captureState(page, "library-empty");
});

test("library with the longest titles", async ({ page }) => {
  await openApp(page, "/episodes?type=nine", { isUnlocked: true });
  await page.getByRole("button", { name: "주제 선택" }).click();
  await page.getByRole("button", { name: "휴대폰과 인터넷", exact: true }).click();
  await page.getByRole("button", { name: /^휴대폰과 인터넷 ②/ }).waitFor();
  await captureState(page, "library-longest");
});

test("library with every episode completed", async ({ page }) => {
  const completedRecords = buildCompletedRecords(getCourseOutline().steps, new Date());
  await openApp(page, "/episodes?type=speed", { records: completedRecords, isUnlocked: true });
  await captureState(page, "library-speed");
  await page.getByRole("button", { name: "미완료만 보기" }).click();
  await captureState(page, "library-all-completed");
});

test("favorites", async ({ page }) => {
  await openApp(page, "/favorites", { records });
  await captureState(page, "favorites-episodes");
  await page.getByRole("tab", { name: "표현" }).click();
  await captureState(page, "favorites-expressions");
});

test("favorites without items", async ({ page }) => {
  await openApp(page, "/favorites");
  await captureState(page, "favorites-empty");
  await page.getByRole("tab", { name: "표현" }).click();
  await captureState(page, "favorites-empty-expressions");
});
