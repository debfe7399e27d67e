import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { catalog } from "@/src/lib/data/catalog";
import { getEpisodeTimeline } from "@/src/lib/data/timelines";
import { getLineStart } from "@/src/lib/rules/timeline-position";
import type { Task } from "@/src/lib/schemas/timeline";
import { fakeVideo } from "@/test/fakes/fake-expo-video";
import { advanceTime } from "@/test/support/app";
import { REVEAL_LABEL } from "@/test/support/labels";
import { openPlayer, playUntil, seekTo, watchToEnd } from "@/test/support/player";
import { getControl, getText, pressControl, queryAllText, queryText } from "@/test/support/queries";

const episode = catalog.episodes.getById("short_001");
const recallCue = getEpisodeTimeline(episode).cues.find(({ gap }) => gap?.task === "recall")!;
const lessonTimeline = getEpisodeTimeline(catalog.episodes.getById("nine_001"));

async function openLessonStep(task: Task) {
  const app = await openPlayer("nine_001");
  await seekTo(Math.ceil(lessonTimeline.steps.find((step) => step.task === task)!.startSec));
  return app;
}

test("the recall step pauses before the answer and shows its Korean", async () => {
  await openPlayer(episode.id);
  await playUntil(Infinity);

  expect(fakeVideo.getPlayer().currentTime).toBeLessThan(recallCue.startSec);
  expect(getText(recallCue.ko)).toBeOnTheScreen();
});

test("the recall step hides the answer from all text and labels, the transcript included", async () => {
  await openPlayer(episode.id);
  await playUntil(Infinity);
  await pressControl("전체 대본");
  await pressControl("처음부터 보기");

  const lastWord = new RegExp(recallCue.words.at(-1)!.text.replace(/\P{L}/gu, ""));
  expect([...queryAllText(lastWord), ...screen.queryAllByLabelText(lastWord)]).toEqual([]);
});

test("revealing the answer plays it at once", async () => {
  await openPlayer(episode.id);
  await playUntil(Infinity);
  await pressControl(REVEAL_LABEL);
  await advanceTime(200);

  expect(fakeVideo.getPlayer().currentTime).toBeCloseTo(recallCue.startSec + 0.1);
  expect(getText(recallCue.words.at(-1)!.text)).toBeOnTheScreen();
});

test("an episode watched with its recall step reads 100%", async () => {
  await openPlayer(episode.id);
  await watchToEnd();

  expect(getText("에피소드 완료! 100% 들었어요")).toBeOnTheScreen();
});

test("with recall off, the gap counts down without pausing", async () => {
  await openPlayer(episode.id);
  await pressControl("말하기 연습");
  await playUntil(recallCue.startSec - 1.5);

  expect(getText("2초")).toBeOnTheScreen();
});

test("a seek to a recall line does not pause", async () => {
  await openPlayer(episode.id);
  await seekTo(Math.floor(getLineStart(recallCue) - 0.5));
  await pressControl("다음 문장");
  await advanceTime(1000);

  expect(getText("지금 말해 보세요")).toBeOnTheScreen();
  expect(fakeVideo.getPlayer().playing).toBe(true);
});

test("the recall step announces the meaning to say", async () => {
  await openPlayer(episode.id);
  await playUntil(Infinity);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining(recallCue.ko),
  );
});

test("revealing the answer shows it although subtitles are hidden", async () => {
  await openPlayer(episode.id);
  await pressControl("전체 자막");
  await pressControl("스페인어만");
  await playUntil(Infinity);
  await pressControl(REVEAL_LABEL);

  expect(getText(recallCue.words.at(-1)!.text)).toBeOnTheScreen();
});

test("the first episode with a 5 s recall step logs the 60 s that start a streak", async () => {
  const app = await openPlayer(episode.id);
  await playUntil(Infinity);
  await advanceTime(5000);
  await watchToEnd();

  expect((await app.readRecords()).dayLogs[0].studySeconds).toBeGreaterThanOrEqual(60);
});

test("an abandoned recall step counts as 60 s of study time", async () => {
  const app = await openPlayer(episode.id);
  await playUntil(Infinity);
  await advanceTime(120_000);

  const playedSec = Math.floor(fakeVideo.getPlayer().currentTime);
  expect((await app.readRecords()).dayLogs[0].studySeconds).toBe(playedSec + 60);
});

test("a pattern drill's note does not quote the masked words during the gap", async () => {
  const cue = lessonTimeline.cues.find(
    ({ gap, es }) => gap?.task === "substitute" && es.includes("usted"),
  )!;
  await openPlayer("nine_001");
  await seekTo(Math.ceil(getLineStart(cue)));
  expect(queryText(/usted/)).toBeNull();

  await playUntil(cue.startSec);
  expect(getText(lessonTimeline.steps[cue.stepIndex].noteKo!)).toBeOnTheScreen();
});

test("adding the current expression twice makes one card", async () => {
  const app = await openPlayer(episode.id);
  await playUntil(Infinity);
  await pressControl("복습에 담기");
  await pressControl("복습에 담기");

  expect(getText("이미 복습에 담겨 있어요")).toBeOnTheScreen();
  expect((await app.readRecords()).reviewCards).toMatchObject([{ refId: recallCue.expressionId }]);
});

test("adding an expression names its meaning", async () => {
  await openPlayer(episode.id);
  await pressControl("복습에 담기");

  const { ko } = catalog.expressions.getById(episode.expressionIds[0]);
  expect(getText(`복습에 담았어요 ${ko}`)).toBeOnTheScreen();
});

test("a verb drill adds its verb sentence to review", async () => {
  const app = await openLessonStep("conjugate");
  await pressControl("복습에 담기");

  const [{ refId }] = (await app.readRecords()).reviewCards;
  const cue = lessonTimeline.cues.find(({ gap }) => gap?.task === "conjugate")!;
  expect(catalog.verbSentences.getById(refId).sentenceEs).toBe(cue.es);
});

test("a sound drill has nothing to add to review", async () => {
  await openLessonStep("contrast");

  expect(getControl("복습에 담기")).toBeDisabled();
});
