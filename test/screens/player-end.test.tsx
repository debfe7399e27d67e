import { expect, test } from "@jest/globals";
import { catalog } from "@/src/lib/data/catalog";
import { fakeAudio } from "@/test/fakes/fake-expo-audio";
import { fakeVideo } from "@/test/fakes/fake-expo-video";
import { buildEpisodeProgress, TODAY } from "@/test/fixtures/records";
import { openPlayer, playUntil, seekTo, watchToEnd } from "@/test/support/player";
import { getText, pressControl } from "@/test/support/queries";

test("the end panel adds all of the episode's expressions to review", async () => {
  const app = await openPlayer("nine_001");
  await seekTo(600);
  await watchToEnd();
  await pressControl("모두 복습에 담기");

  const cardIds = (await app.readRecords()).reviewCards.map(({ refId }) => refId);
  expect(cardIds).toEqual(catalog.episodes.getById("nine_001").expressionIds);
});

test("replaying the episode stops the end panel's clip", async () => {
  await openPlayer("short_001");
  await watchToEnd();
  await pressControl("듣기");
  expect(fakeAudio.getPlayingPaths()).toEqual([catalog.expressions.getById("expr_01_1").audio]);

  await pressControl("다시 듣기");
  expect(fakeAudio.getPlayingPaths()).toEqual([]);
});

test("the end panel skips a completed episode", async () => {
  const episodeProgress = [buildEpisodeProgress({ episodeId: "short_002", completed: true })];
  const app = await openPlayer("short_001", { records: { episodeProgress } });
  await watchToEnd();
  await pressControl("다음 에피소드");

  expect(app.getPathname()).toBe("/player/short_003");
});

test("the next episode replaces the finished one and releases its player", async () => {
  const app = await openPlayer("short_001");
  await watchToEnd();
  await pressControl("다음 에피소드");

  expect(app.getPathname()).toBe("/player/short_002");
  expect(fakeVideo.players[0]).toMatchObject({ isReleased: true, listeners: [] });
});

test("the last episode of a topic leads to its mission", async () => {
  const app = await openPlayer("speed_005");
  await watchToEnd();
  await pressControl("미션 시작하기");

  expect(app.getPathname()).toBe("/missions/mission_01");
});

test.each([
  [0, /초만 더 들으면 연속 학습에 들어가요$/],
  [300, "오늘 목표까지 5분 남았어요"],
  [590, "오늘 목표를 채웠어요!"],
])("after %i s of earlier study, the end panel says %s", async (studySeconds, expectedText) => {
  const dayLogs = [{ date: TODAY, studySeconds }];
  await openPlayer("short_001", {
    records: { episodeProgress: [buildEpisodeProgress()], dayLogs },
  });
  await playUntil(59);
  await watchToEnd();

  expect(getText(expectedText)).toBeOnTheScreen();
});
