import { expect, type Page } from "@playwright/test";
import { pressButton } from "@/dev/chromium/controls";
import { openApp } from "@/dev/chromium/open-app";
import { pauseAt, pressAtPosition } from "@/dev/chromium/player";
import type { EpisodeProgress } from "@/src/lib/schemas/records";
import { buildEpisodeProgress, buildSettings } from "@/test/fixtures/records";
import { test } from "./fixtures";

const FAST_RATE = 1.5;
const SLOW_RATE = 0.25;

async function openShort(page: Page, episodeProgress: EpisodeProgress[] = []) {
  const settings = buildSettings({ recallOn: false, playbackRate: FAST_RATE });
  await openApp(page, "/player/short_001", { records: { settings, episodeProgress } });
}

async function seekTo(page: Page, positionSec: number) {
  const seekBar = page.getByRole("slider", { name: "재생 위치" });
  const { width, height } = (await seekBar.boundingBox())!;
  await seekBar.click({ position: { x: (width * positionSec) / 60, y: height / 2 } });
}

async function resumePlayback(page: Page) {
  await pressButton(page, "재생");
}

async function setRateAtPosition(page: Page, rate: number, positionSec: number) {
  await page.waitForFunction(
    (target) => {
      const video = document.querySelector("video");
      if (video === null || video.currentTime < target.positionSec) return false;
      video.playbackRate = target.rate;
      return true;
    },
    { rate, positionSec },
    { timeout: 60_000 },
  );
}

/** Plays the last second slowly, so that a late animation frame barely overshoots `positionSec`. */
async function pressExactlyAt(page: Page, label: string, positionSec: number) {
  await setRateAtPosition(page, SLOW_RATE, positionSec - 1);
  await pressAtPosition(page, label, positionSec);
}

test("acceptance 5: watching 0-30 s and 50-60 s reads 67% and is not completed", async ({
  page,
}) => {
  await openShort(page);
  await pressExactlyAt(page, "일시정지", 30);
  await setRateAtPosition(page, FAST_RATE, 30);
  await seekTo(page, 50);
  await resumePlayback(page);

  await expect(page.getByText(/% 들었어요/)).toHaveText("67% 들었어요. 90% 이상 들으면 완료돼요");
});

test("acceptance 6: watching the skipped 30-50 s reads 100% and is completed", async ({ page }) => {
  await openShort(page, [
    buildEpisodeProgress({
      watchedSegments: [
        [0, 30],
        [50, 60],
      ],
      lastPositionSec: 60,
    }),
  ]);
  await seekTo(page, 30);
  await pauseAt(page, 50);
  await seekTo(page, 59);
  await resumePlayback(page);

  await expect(page.getByText(/% 들었어요/)).toHaveText("에피소드 완료! 100% 들었어요");
});

test("acceptance 7: an episode left at 42 s resumes at 42 s", async ({ page }) => {
  await openShort(page);
  await seekTo(page, 38);
  await pressExactlyAt(page, "뒤로", 42);
  await page.getByRole("tab", { name: "홈" }).waitFor();
  await page.goto("/player/short_001");
  await pauseAt(page, 43);

  const startSec = await page
    .locator("video")
    .evaluate((video: HTMLVideoElement) => video.played.start(0));
  expect(startSec).toBeCloseTo(42, 0);
});

test("a corrupt video file shows the could-not-be-played message", async ({ page }) => {
  await page.route(/short_001\.mp4/, (route) => route.fulfill({ body: "corrupt" }));
  await openShort(page);

  await expect(page.getByText("이 레슨을 재생할 수 없어요")).toBeVisible();
});

test("the video keeps its shape in a desktop window", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page, "/player/short_001");
  const { width, height } = (await page.locator("video").boundingBox())!;

  expect(width / height).toBeCloseTo(16 / 9, 1);
});
