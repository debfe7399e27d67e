import { expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { catalog } from "@/src/lib/data/catalog";
import { fakeVideo } from "@/test/fakes/fake-expo-video";
import { buildEpisodeProgress, buildSettings, TODAY } from "@/test/fixtures/records";
import { advanceTime, launchApp, navigateTo, setAppState } from "@/test/support/app";
import { openPlayer, playUntil, seekTo, watchToEnd } from "@/test/support/player";
import { getControl, getText, pressControl } from "@/test/support/queries";

const settings = buildSettings({ recallOn: false });
const WITHOUT_RECALL = { records: { settings } };
const LEFT_AT_42 = { records: { episodeProgress: [buildEpisodeProgress()] } };

test("acceptance 5: watching 0-30 s and 50-60 s reads 67% and is not completed", async () => {
  const app = await openPlayer("short_001", WITHOUT_RECALL);
  await playUntil(30);
  await seekTo(50);
  await watchToEnd();

  expect(getText(/^67% 들었어요/)).toBeOnTheScreen();
  expect((await app.readRecords()).episodeProgress).toMatchObject([
    {
      watchedSegments: [
        [0, 30],
        [50, 60],
      ],
      completed: false,
    },
  ]);
});

test("acceptance 6: watching the skipped 30-50 s reads 100% and is completed", async () => {
  const app = await openPlayer("short_001", WITHOUT_RECALL);
  await playUntil(30);
  await seekTo(50);
  await watchToEnd();
  await pressControl("건너뛴 부분 듣기");
  await playUntil(50);
  await seekTo(60);
  await watchToEnd();

  expect(getText("에피소드 완료! 100% 들었어요")).toBeOnTheScreen();
  expect((await app.readRecords()).episodeProgress).toMatchObject([
    { watchedSegments: [[0, 60]], completed: true },
  ]);
});

test("acceptance 7: an episode left at 42 s resumes at 42 s", async () => {
  await openPlayer("short_001", WITHOUT_RECALL);
  await playUntil(42);
  await pressControl("뒤로");
  await navigateTo("/player/short_001");
  await advanceTime(1);

  expect(fakeVideo.players).toMatchObject([
    { isReleased: true },
    { currentTime: 42, playing: true },
  ]);
});

test("the position survives termination in the background", async () => {
  const app = await openPlayer("short_001", WITHOUT_RECALL);
  await playUntil(42);
  await setAppState("background");
  await app.relaunch();

  expect((await app.readRecords()).episodeProgress).toMatchObject([
    { lastPositionSec: 42, watchedSegments: [[0, 42]] },
  ]);
});

test("leaving before the video has loaded keeps the saved position", async () => {
  fakeVideo.loadDelayMs = 5000;
  const app = await launchApp("/player/short_001", LEFT_AT_42);
  await advanceTime(1000);
  await pressControl("뒤로");

  expect((await app.readRecords()).episodeProgress).toEqual([buildEpisodeProgress()]);
});

test("a stale position after the resume seek is not saved", async () => {
  const app = await openPlayer("short_001", LEFT_AT_42);
  fakeVideo.getPlayer().emit("timeUpdate", { currentTime: 0 });
  await pressControl("뒤로");

  expect((await app.readRecords()).episodeProgress).toEqual([buildEpisodeProgress()]);
});

test("the periodic save makes three storage writes", async () => {
  const app = await openPlayer("short_001");
  const setItem = jest.spyOn(app.services.storage, "setItem");
  await advanceTime(19_000);

  expect(setItem).toHaveBeenCalledTimes(3);
});

test("the position is saved after 10 s", async () => {
  const app = await openPlayer("short_001");
  await advanceTime(19_000);

  expect((await app.readRecords()).episodeProgress[0].lastPositionSec).toBeCloseTo(10, 0);
});

test("study time is the elapsed time while playing, not media time", async () => {
  const app = await openPlayer("short_001", {
    records: { settings: { ...settings, playbackRate: 1.5 } },
  });
  await playUntil(18.3);
  await pressControl("일시정지");
  await advanceTime(20_000);

  expect((await app.readRecords()).dayLogs).toEqual([{ date: TODAY, studySeconds: 12 }]);
});

test("a speed chosen while paused applies when playback resumes", async () => {
  await openPlayer("short_001");
  await pressControl("일시정지");
  await pressControl(/^재생 속도/);
  await pressControl("0.75배, 천천히");
  expect(fakeVideo.getPlayer().playing).toBe(false);

  await pressControl("재생");
  expect(fakeVideo.getPlayer()).toMatchObject({ playbackRate: 0.75, preservesPitch: true });
});

test("a screen reader moves the seek bar by 5 s", async () => {
  await openPlayer("short_001", LEFT_AT_42);
  const seekBar = screen.getByRole("adjustable");
  fireEvent(seekBar, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

  expect(seekBar).toHaveAccessibilityValue({ text: "1:00 중 0:37" });
});

test("opening another screen pauses playback", async () => {
  await openPlayer("short_001");
  await navigateTo("/favorites");

  expect(fakeVideo.getPlayer().playing).toBe(false);
});

test("a Player opened above another releases the earlier one", async () => {
  const app = await openPlayer("short_001");
  await pressControl("표현 보기");
  await navigateTo("/player/nine_001");
  await advanceTime(1);
  expect(fakeVideo.players).toMatchObject([{ isReleased: true }, { playing: true }]);

  await pressControl("뒤로");
  expect(app.getPathname()).toBe("/expressions/expr_01_1");
});

test("a video that becomes ready in the background does not start", async () => {
  fakeVideo.loadDelayMs = 500;
  await launchApp("/player/short_001");
  await setAppState("background");
  await advanceTime(1000);

  expect(fakeVideo.getPlayer().playing).toBe(false);
});

test("a corrupt video shows an error, and a retry plays it", async () => {
  fakeVideo.corruptPaths.add(catalog.episodes.getById("short_001").video);
  await openPlayer("short_001");
  expect(getText("이 레슨을 재생할 수 없어요")).toBeOnTheScreen();

  fakeVideo.corruptPaths.clear();
  await pressControl("다시 시도하기");
  await advanceTime(1);
  expect(getControl("일시정지")).toBeOnTheScreen();
});

test("the error screen leads to the library", async () => {
  fakeVideo.corruptPaths.add(catalog.episodes.getById("short_001").video);
  const app = await openPlayer("short_001");
  await pressControl("다른 에피소드 보기");

  expect(app.getPathname()).toBe("/episodes");
});

test("a link to a locked episode opens the Unlock screen and loads no video", async () => {
  const app = await openPlayer("short_016");

  expect(app.getPathname()).toBe("/unlock");
  expect(fakeVideo.players).toEqual([]);
});

test("the star saves the episode as a favorite", async () => {
  const app = await openPlayer("short_001");
  await pressControl("즐겨찾기에 추가");

  expect((await app.readRecords()).favorites).toMatchObject([{ refId: "short_001" }]);
});
