import { expect, jest, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { catalog } from "@/src/lib/data/catalog";
import { getPathSteps } from "@/src/lib/data/course-path";
import { isStepLocked } from "@/src/lib/rules/course-outline";
import { fakeVideo } from "@/test/fakes/fake-expo-video";
import { buildSettings, TODAY } from "@/test/fixtures/records";
import { setAppState } from "@/test/support/app";
import { openPlayer, playUntil, watchToEnd } from "@/test/support/player";
import { getControl, getText, pressControl } from "@/test/support/queries";

const SCREEN_OFF_ON = { records: { settings: buildSettings({ screenOffListeningOn: true }) } };

async function openAndLockScreen(episodeId = "short_001") {
  const app = await openPlayer(episodeId, SCREEN_OFF_ON);
  await setAppState("background");
  return app;
}

/** Advances only the native player: no JavaScript timer fires, as on a locked Android phone. */
async function advanceNativePlayback(durationSec: number) {
  await act(async () => {
    for (let tick = 0; tick < durationSec * 10; tick++) {
      jest.setSystemTime(Date.now() + 100);
      fakeVideo.getPlayer().advanceTick();
    }
  });
}

test("by default, backgrounding pauses playback", async () => {
  await openPlayer("short_001");
  await setAppState("background");

  expect(fakeVideo.getPlayer()).toMatchObject({ playing: false, staysActiveInBackground: false });
});

test("the Player's sheet says that screen-off listening is not study time", async () => {
  await openPlayer("short_001");
  await pressControl("화면 끄고 듣기, 꺼짐");

  expect(getText(/학습 시간에 들어가지 않아요/)).toBeOnTheScreen();
});

test("the Player's switch turns on background playback with lock-screen controls", async () => {
  await openPlayer("short_001");
  await pressControl("화면 끄고 듣기, 꺼짐");
  await pressControl("화면을 꺼도 계속 재생");

  expect(fakeVideo.getPlayer()).toMatchObject({
    staysActiveInBackground: true,
    showNowPlayingNotification: true,
    audioMixingMode: "doNotMix",
  });
});

test("with the screen locked, a recall gap does not pause", async () => {
  await openAndLockScreen();
  await advanceNativePlayback(45);

  expect(fakeVideo.getPlayer()).toMatchObject({ playing: true, currentTime: 45 });
});

test("time updates render nothing until the app returns to the foreground", async () => {
  await openAndLockScreen();
  await advanceNativePlayback(20);
  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 0 });

  await setAppState("active");
  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 20 });
});

test("progress keeps saving without JavaScript timers", async () => {
  const app = await openAndLockScreen();
  await advanceNativePlayback(25);

  const [progress] = (await app.readRecords()).episodeProgress;
  expect(progress.watchedSegments).toEqual([[0, expect.closeTo(20, 0)]]);
});

test("only foreground playback is study time", async () => {
  const app = await openPlayer("short_001", SCREEN_OFF_ON);
  await playUntil(5.2);
  await setAppState("background");
  await playUntil(40);

  expect((await app.readRecords()).dayLogs).toEqual([{ date: TODAY, studySeconds: 5 }]);
});

test("a lock-screen seek is not watching", async () => {
  const app = await openAndLockScreen();
  const player = fakeVideo.getPlayer();
  await advanceNativePlayback(5);
  act(() => void (player.currentTime = 15));
  await advanceNativePlayback(5);
  await act(async () => player.pause());

  const [progress] = (await app.readRecords()).episodeProgress;
  expect(progress.watchedSegments).toEqual([
    [0, 5],
    [expect.closeTo(15, 0), 20],
  ]);
});

test("a lock-screen seek during a long pause is not watching", async () => {
  const app = await openAndLockScreen();
  const player = fakeVideo.getPlayer();
  await advanceNativePlayback(5);
  act(() => player.pause());
  jest.setSystemTime(Date.now() + 60_000);
  act(() => player.emit("timeUpdate", { currentTime: 15 }));
  await setAppState("active");

  expect((await app.readRecords()).episodeProgress).toMatchObject([
    { watchedSegments: [[0, 5]], lastPositionSec: 15 },
  ]);
});

test("the next episode starts on the same player, with its title on the lock screen", async () => {
  const { video, titleKo } = catalog.episodes.getById("short_002");
  await openAndLockScreen();
  await advanceNativePlayback(65);

  expect(fakeVideo.players).toMatchObject([
    { playing: true, source: { uri: video, metadata: { title: titleKo } } },
  ]);
});

test("each episode keeps its own progress across an advance", async () => {
  const app = await openAndLockScreen();
  await advanceNativePlayback(65);
  await setAppState("active");

  expect((await app.readRecords()).episodeProgress).toMatchObject([
    { episodeId: "short_001", watchedSegments: [[0, 60]], completed: true },
    { episodeId: "short_002", watchedSegments: [[0, expect.closeTo(5, 0)]] },
  ]);
});

test("unlocking the screen shows the episode that is playing", async () => {
  await openAndLockScreen();
  await advanceNativePlayback(65);
  await setAppState("active");

  expect(screen.getByLabelText(catalog.episodes.getById("short_002").titleKo)).toBeOnTheScreen();
});

test("playback stops after the last free episode, which offers the purchase", async () => {
  const lastFreeStep = getPathSteps(false).findLast(
    (step) => step.kind === "episode" && !isStepLocked(step, false),
  );
  await openAndLockScreen(lastFreeStep!.id);
  await watchToEnd();
  await setAppState("active");

  expect(fakeVideo.getPlayer().playing).toBe(false);
  expect(getControl(/전체 코스 열기$/)).toBeOnTheScreen();
});

test("playback stops after the last episode of the course", async () => {
  await openPlayer(getPathSteps(true).at(-1)!.id, { ...SCREEN_OFF_ON, isUnlocked: true });
  await setAppState("background");
  await watchToEnd();
  await setAppState("active");

  expect(getText("코스의 마지막 에피소드예요")).toBeOnTheScreen();
});
