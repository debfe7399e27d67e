import { expect, type Page } from "@playwright/test";
import { getButton, pressButton } from "@/dev/chromium/controls";
import { openApp } from "@/dev/chromium/open-app";
import { pauseAt } from "@/dev/chromium/player";
import { catalog } from "@/src/lib/data/catalog";
import { getEpisodeTimeline } from "@/src/lib/data/timelines";
import { getCueIndex } from "@/src/lib/rules/timeline-position";
import type { Cue } from "@/src/lib/schemas/timeline";
import { buildSettings } from "@/test/fixtures/records";
import { test } from "./fixtures";

/** Chromium opens at most six connections to one host. */
const BATCH_SIZE = 5;
const PLAYER_EPISODE_IDS = [
  ...["short_001", "short_076", "short_146"],
  ...["speed_001", "speed_075", "speed_150"],
  ...["nine_001", "nine_050", "nine_100"],
];

/** Runs in the page. Plays the asset at `assetPath` until its position advances or it fails. */
async function probeVideo(assetPath: string) {
  const video = document.createElement("video");
  video.src = `/assets/?unstable_path=${encodeURIComponent(`./../${assetPath}`)}`;
  await new Promise((resolve) => {
    video.ontimeupdate = () => video.currentTime > 0 && resolve(undefined);
    video.onerror = resolve;
    video.play().catch(resolve);
  });
  const result = {
    assetPath,
    error: video.error?.message ?? null,
    hasAdvanced: video.currentTime > 0,
    hasDecodedVideo: Reflect.get(video, "webkitVideoDecodedByteCount") > 0,
    hasDecodedAudio: Reflect.get(video, "webkitAudioDecodedByteCount") > 0,
  };
  // Releases the decoders and the connection.
  video.removeAttribute("src");
  video.load();
  return result;
}

/** A subtitle is a row of buttons, one for each gloss, with no space characters between words. */
async function expectSubtitle(page: Page, { es, words, glosses }: Cue) {
  const firstButton = getButton(page, glosses[words[0].glossIndex].es);
  await expect(firstButton.locator("..")).toHaveText(es.replaceAll(" ", ""));
}

test("each of the 400 episodes loads and advances with decoded video and audio", async ({
  page,
}) => {
  const assetPaths = catalog.episodes.getAll().map(({ video }) => video);
  // Any page of the preview's origin can play its assets.
  await page.goto("/status");

  const results = [];
  for (let index = 0; index < assetPaths.length; index += BATCH_SIZE) {
    const batch = assetPaths.slice(index, index + BATCH_SIZE);
    results.push(
      ...(await Promise.all(batch.map((assetPath) => page.evaluate(probeVideo, assetPath)))),
    );
  }

  const expected = { error: null, hasAdvanced: true, hasDecodedVideo: true, hasDecodedAudio: true };
  expect(results).toHaveLength(400);
  expect(results).toEqual(assetPaths.map((assetPath) => ({ assetPath, ...expected })));
});

for (const episodeId of PLAYER_EPISODE_IDS) {
  test(`the Player shows the subtitle that the timeline of ${episodeId} gives`, async ({
    page,
  }) => {
    const timeline = getEpisodeTimeline(catalog.episodes.getById(episodeId));
    const settings = buildSettings({ autoSubtitlesOn: false, playbackRate: 1.5 });
    await openApp(page, `/player/${episodeId}`, { records: { settings }, isUnlocked: true });

    for (const { startSec } of timeline.cues.slice(0, 2)) {
      await pauseAt(page, startSec);
      // A slow machine pauses late, so the expected cue follows from the actual position.
      const positionSec = await page
        .locator("video")
        .evaluate((video: HTMLVideoElement) => video.currentTime);

      await expectSubtitle(page, timeline.cues[getCueIndex(timeline, positionSec)]);
      await pressButton(page, "재생");
    }
  });
}
