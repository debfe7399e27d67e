import { expect, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { catalog } from "@/src/lib/data/catalog";
import { getEpisodeTimeline } from "@/src/lib/data/timelines";
import { formatTimecode } from "@/src/lib/rules/timecode";
import { getLineStart } from "@/src/lib/rules/timeline-position";
import { LIGHT_COLORS } from "@/src/lib/theme";
import { fakeVideo } from "@/test/fakes/fake-expo-video";
import { buildSettings } from "@/test/fixtures/records";
import { advanceTime } from "@/test/support/app";
import { openPlayer, playUntil, seekTo, watchToEnd } from "@/test/support/player";
import {
  getControl,
  getText,
  pressControl,
  queryAllControls,
  queryAllText,
  queryText,
} from "@/test/support/queries";

const episode = catalog.episodes.getById("short_001");
const { cues, steps } = getEpisodeTimeline(episode);
const recallCue = cues.find(({ gap }) => gap?.task === "recall")!;
const question = steps.at(-1)!.question!;
const WORD_LABEL = /뜻 보기$/;

test("a step shows its instruction and its note", async () => {
  await openPlayer(episode.id);

  expect(getText("대화를 들어 보세요")).toBeOnTheScreen();
  expect(getText(steps[0].noteKo!)).toBeOnTheScreen();
});

test("the toggle removes the Korean, then the Spanish, from the subtitle and the transcript", async () => {
  await openPlayer(episode.id);
  expect(getText(cues[0].ko)).toBeOnTheScreen();

  await pressControl("자막 전체");
  expect([queryText(cues[0].ko), queryText(cues[1].ko)]).toEqual([null, null]);
  expect(getText(cues[1].es)).toBeOnTheScreen();

  await pressControl("스페인어만");
  expect([...queryAllControls(WORD_LABEL), ...queryAllText(cues[1].es)]).toEqual([]);
});

test("a step moves the toggle and says why", async () => {
  await openPlayer(episode.id);
  await seekTo(50);

  expect(getControl("자막 숨김")).toBeOnTheScreen();
  expect(getText("귀로만 들어 보도록 자막을 숨겼어요")).toBeOnTheScreen();
});

test("the learner's subtitle choice holds in later steps", async () => {
  await openPlayer(episode.id);
  await pressControl("자막 전체");
  await seekTo(50);

  expect(getControl("스페인어만")).toBeOnTheScreen();
});

test("with automatic subtitles off, no step moves the toggle", async () => {
  const settings = buildSettings({ autoSubtitlesOn: false });
  await openPlayer(episode.id, { records: { settings } });
  await seekTo(50);

  expect(getControl("자막 전체")).toBeOnTheScreen();
});

test("a listening question shows its answer after the dialogue", async () => {
  await openPlayer(episode.id);
  await seekTo(50);
  expect(getText(question.ko)).toBeOnTheScreen();
  expect(queryText(question.answerKo)).toBeNull();

  await playUntil(question.revealSec!);
  expect(getText(question.answerKo)).toBeOnTheScreen();
});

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
  await pressControl("정답 보고 듣기");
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

test("repeat keeps playback within the current line", async () => {
  await openPlayer(episode.id);
  await playUntil(cues[1].startSec);
  await pressControl("문장 반복");
  await advanceTime(12_000);

  expect(getText(new RegExp(`· 2 / ${cues.length}$`))).toBeOnTheScreen();
});

test("a transcript row seeks to its line", async () => {
  await openPlayer(episode.id);
  await pressControl(`${formatTimecode(getLineStart(cues[2]))}부터 듣기, ${cues[2].es}`);

  expect(fakeVideo.getPlayer().currentTime).toBe(getLineStart(cues[2]));
});

test("a lesson's chapter list seeks to a chapter", async () => {
  const { titleKo, startSec } = getEpisodeTimeline(catalog.episodes.getById("nine_001"))
    .chapters[2];
  await openPlayer("nine_001");
  await pressControl(/^목차/);
  await pressControl(`${titleKo}, ${formatTimecode(startSec)}부터`);

  expect(getControl(`목차, 지금은 ${titleKo}`)).toBeOnTheScreen();
});

test("adding the current expression twice makes one card", async () => {
  const app = await openPlayer(episode.id);
  await playUntil(Infinity);
  await pressControl("복습 담기");
  await pressControl("복습 담기");

  expect(getText("이미 복습에 담겨 있어요")).toBeOnTheScreen();
  expect((await app.readRecords()).reviewCards).toMatchObject([{ refId: recallCue.expressionId }]);
});

test("only the word being spoken is highlighted", async () => {
  const [firstWord, secondWord] = cues[0].words;
  const highlight = { backgroundColor: LIGHT_COLORS.primaryContainer };
  await openPlayer(episode.id);
  await playUntil(secondWord.startSec);

  expect(getText(firstWord.text)).not.toHaveStyle(highlight);
  expect(getText(secondWord.text)).toHaveStyle(highlight);
});

test("a time update within a line renders no control but the seek bar", async () => {
  await openPlayer(episode.id);
  await playUntil(cues[0].startSec);
  const previousProps = queryAllControls(/./).map(({ props }) => props);
  await advanceTime(500);

  const renderedControls = queryAllControls(/./).filter(
    ({ props }) => !previousProps.includes(props),
  );
  expect(renderedControls.map(({ props }) => props["aria-label"])).toEqual(["재생 위치"]);
});

test("tapping a word pauses until the learner continues", async () => {
  await openPlayer(episode.id);
  fireEvent.press(queryAllControls(WORD_LABEL)[0]);
  expect(fakeVideo.getPlayer().playing).toBe(false);

  await pressControl("이어서 듣기");
  expect(fakeVideo.getPlayer().playing).toBe(true);
});

test("a fixed phrase is explained as one unit, with its dictionary form and stress", async () => {
  const cue = cues.find(({ es }) => es.includes("por favor"))!;
  const gloss = cue.glosses.find(({ es }) => es === "por favor")!;
  await openPlayer(episode.id);
  await playUntil(cue.startSec);
  await pressControl("por favor 뜻 보기");

  expect(getText(gloss.ko)).toBeOnTheScreen();
  expect(getText(gloss.lemma)).toBeOnTheScreen();
  expect(getText("vor에 힘을 줘요")).toBeOnTheScreen();
});
