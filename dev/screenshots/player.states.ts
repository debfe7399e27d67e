import { test, type Page } from "@playwright/test";
import { pressButton } from "@/dev/chromium/controls";
import { openApp } from "@/dev/chromium/open-app";
import { pauseAt } from "@/dev/chromium/player";
import { catalog } from "@/src/lib/data/catalog";
import { getEpisodeTimeline } from "@/src/lib/data/timelines";
import { LAST_FREE_TOPIC_ID } from "@/src/lib/rules/access";
import type { Episode } from "@/src/lib/schemas/content";
import { EMPTY_RECORDS, type EpisodeProgress } from "@/src/lib/schemas/records";
import type { Cue, TimelineStep } from "@/src/lib/schemas/timeline";
import { captureState } from "./capture";

type Line = { episode: Episode; cue: Cue; step: TimelineStep };

function listLines(): Line[] {
  return catalog.episodes.getAll().flatMap((episode) => {
    const { cues, steps } = getEpisodeTimeline(episode);
    return cues.map((cue) => ({ episode, cue, step: steps[cue.stepIndex] }));
  });
}

function findLine(isMatch: (line: Line) => boolean, lines = listLines()): Line {
  const line = lines.find(isMatch);
  if (line === undefined) throw new Error("No line satisfies isMatch");
  return line;
}

function findLongestLine(
  isMatch: (line: Line) => boolean,
  getLength: (line: Line) => number,
): Line {
  const linesByLength = listLines().sort((first, second) => getLength(second) - getLength(first));
  return findLine(isMatch, linesByLength);
}

/** Opens `episode` playing, shortly before `positionSec`. */
async function openPlayer(
  page: Page,
  episode: Episode,
  positionSec: number,
  { isUnlocked = true, skippedRatio = 0, recallOn = true } = {},
): Promise<void> {
  const lastPositionSec = Math.max(Math.min(positionSec - 1, episode.durationSec - 6), 0);
  const progress: EpisodeProgress = {
    episodeId: episode.id,
    watchedSegments: [[0, lastPositionSec * (1 - skippedRatio)]],
    lastPositionSec,
    completed: false,
    updatedAt: new Date().toISOString(),
  };
  await openApp(page, `/player/${episode.id}`, {
    records: { episodeProgress: [progress], settings: { ...EMPTY_RECORDS.settings, recallOn } },
    isUnlocked,
  });
}

async function openPaused(page: Page, episode: Episode, positionSec: number): Promise<void> {
  await openPlayer(page, episode, positionSec, { skippedRatio: 0.3 });
  await pauseAt(page, positionSec);
}

const LINE_GETTERS: Record<string, () => Line> = {
  dialogue: () => findLine(({ cue }) => cue.pattern !== null),
  spanish: () => findLine(({ step }) => step.subtitleMode === "spanish" && step.noteKo !== null),
  question: () =>
    findLongestLine(
      ({ step }) => step.subtitleMode === "hidden",
      ({ cue, step }) => cue.es.length + 2 * (step.question?.ko.length ?? 0),
    ),
  slow: () => findLine(({ cue }) => cue.isSlow),
  longest: () =>
    findLongestLine(
      ({ cue, step }) => step.subtitleMode === "full" && cue.pattern !== null,
      ({ cue, step }) => cue.es.length + cue.ko.length + (step.noteKo?.length ?? 0),
    ),
};

for (const [name, getLine] of Object.entries(LINE_GETTERS)) {
  test(`line: ${name}`, async ({ page }) => {
    const { episode, cue } = getLine();
    await openPaused(page, episode, cue.startSec + 0.1);
    await captureState(page, `player-${name}`);
  });
}

for (const task of ["repeat", "substitute", "conjugate"]) {
  test(`gap: ${task}`, async ({ page }) => {
    const { episode, cue } = findLine((line) => line.cue.gap?.task === task);
    await openPaused(page, episode, cue.startSec - 2);
    await captureState(page, `player-gap-${task}`);
  });
}

test("answer", async ({ page }) => {
  const { episode, step } = findLine(
    (line) => line.step.subtitleMode === "spanish" && line.step.question !== null,
  );
  await openPaused(page, episode, (step.question?.revealSec ?? 0) + 0.2);
  await captureState(page, "player-answer");
});

test("recall", async ({ page }) => {
  const { episode, step } = findLongestLine(
    ({ cue }) => cue.gap?.task === "recall",
    ({ cue }) => cue.es.length + cue.ko.length,
  );
  await openPlayer(page, episode, step.startSec);
  await page.getByRole("button", { name: "정답 보고 듣기" }).waitFor();
  await captureState(page, "player-recall");
});

test("sheets", async ({ page }) => {
  const episode = catalog.episodes.getById("nine_001");
  const cue = getEpisodeTimeline(episode).cues[4];
  await openPaused(page, episode, cue.startSec);
  const buttonNames = {
    "word-help": cue.glosses[0].es,
    transcript: "전체 대본",
    chapters: /^목차/,
    rate: /^재생 속도/,
    "screen-off": /^화면 끄고 듣기/,
  };
  for (const [stateName, buttonName] of Object.entries(buttonNames)) {
    await pressButton(page, buttonName);
    await captureState(page, `player-${stateName}`);
    await pressButton(page, "닫기");
  }
});

async function captureEnd(
  page: Page,
  name: string,
  episode: Episode,
  options?: Parameters<typeof openPlayer>[3],
): Promise<void> {
  await openPlayer(page, episode, episode.durationSec, { ...options, recallOn: false });
  await page.getByRole("heading", { name: /^나온 표현/ }).waitFor();
  await captureState(page, name);
}

test("end: completed", ({ page }) =>
  captureEnd(page, "player-end", catalog.episodes.getById("short_001")));

test("end: incomplete", ({ page }) =>
  captureEnd(page, "player-end-incomplete", catalog.episodes.getById("speed_005"), {
    skippedRatio: 0.4,
  }));

test("end: locked", async ({ page }) => {
  const { episode } = findLine(
    (line) => line.episode.topicId === LAST_FREE_TOPIC_ID && line.episode.blueprint === "listen",
  );
  await captureEnd(page, "player-end-locked", episode, { isUnlocked: false });
});

test("end: course", ({ page }) =>
  captureEnd(page, "player-end-course", catalog.episodes.getById("nine_100")));

test("loading", async ({ page }) => {
  await page.route(/\.mp4/, () => undefined);
  await openApp(page, "/player/short_001");
  await captureState(page, "player-loading");
});

test("error", async ({ page }) => {
  await page.route(/\.mp4/, (route) => route.fulfill({ body: "corrupt" }));
  await openApp(page, "/player/short_001");
  await page.getByRole("button", { name: "다시 시도하기" }).waitFor();
  await captureState(page, "player-error");
});
