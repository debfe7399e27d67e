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
import { openPlayer, playUntil, seekTo } from "@/test/support/player";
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
const question = steps.at(-1)!.question!;
const WORD_HINT = "뜻 보기";
const WORD_HELP_HINT = "단어를 누르면 뜻을 볼 수 있어요";

test("a step shows its instruction and its note", async () => {
  await openPlayer(episode.id);

  expect(getText("대화를 들어 보세요")).toBeOnTheScreen();
  expect(getText(steps[0].noteKo!)).toBeOnTheScreen();
});

test("the toggle removes the Korean, then the Spanish, from the subtitle and the transcript", async () => {
  await openPlayer(episode.id);
  expect(getText(cues[0].ko)).toBeOnTheScreen();

  await pressControl("전체 자막");
  expect([queryText(cues[0].ko), queryText(cues[1].ko)]).toEqual([null, null]);
  expect(getText(cues[1].es)).toBeOnTheScreen();

  await pressControl("스페인어만");
  expect([...screen.queryAllByHintText(WORD_HINT), ...queryAllText(cues[1].es)]).toEqual([]);
});

test("a step moves the toggle and says why", async () => {
  await openPlayer(episode.id);
  await seekTo(50);

  expect(getControl("자막 숨김")).toBeOnTheScreen();
  expect(getText("귀로만 들어 보도록 자막을 숨겼어요")).toBeOnTheScreen();
});

test("the learner's subtitle choice holds in later steps", async () => {
  await openPlayer(episode.id);
  await pressControl("전체 자막");
  await seekTo(50);

  expect(getControl("스페인어만")).toBeOnTheScreen();
});

test("with automatic subtitles off, no step moves the toggle", async () => {
  const settings = buildSettings({ autoSubtitlesOn: false });
  await openPlayer(episode.id, { records: { settings } });
  await seekTo(50);

  expect(getControl("전체 자막")).toBeOnTheScreen();
});

test("a listening question shows its answer after the dialogue", async () => {
  await openPlayer(episode.id);
  await seekTo(50);
  expect(getText(question.ko)).toBeOnTheScreen();
  expect(queryText(question.answerKo)).toBeNull();

  await playUntil(question.revealSec!);
  expect(getText(question.answerKo)).toBeOnTheScreen();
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
  await pressControl(cues[2].es);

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

test("opening the chapter list pauses playback until a chapter is chosen", async () => {
  await openPlayer("nine_001");
  await pressControl(/^목차/);
  expect(fakeVideo.getPlayer().playing).toBe(false);

  await pressControl(/, 0:00부터$/);
  expect(fakeVideo.getPlayer().playing).toBe(true);
});

test.each([
  ["a subtitle word", cues[0].glosses[0].es],
  ["a transcript row", cues[1].es],
])("a screen reader gets %s as Spanish", async (_name, label) => {
  await openPlayer(episode.id);

  expect(getControl(label)).toHaveProp("accessibilityLanguage", "es-MX");
});

test("a word's touch target does not extend over the row above", async () => {
  await openPlayer(episode.id);

  expect(getControl(cues[0].glosses[0].es).props.hitSlop).toEqual({ bottom: expect.any(Number) });
});

test("a new learner's episode opens with the word help hint", async () => {
  await openPlayer(episode.id);

  expect(getText(WORD_HELP_HINT)).toBeOnTheScreen();
});

test("after the first step, the word help hint shows only while paused", async () => {
  await openPlayer(episode.id);
  await playUntil(steps[1].startSec);
  expect(queryText(WORD_HELP_HINT)).toBeNull();

  await pressControl("일시정지");
  expect(getText(WORD_HELP_HINT)).toBeOnTheScreen();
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
  fireEvent.press(screen.queryAllByHintText(WORD_HINT)[0]);
  expect(fakeVideo.getPlayer().playing).toBe(false);

  await pressControl("이어서 듣기");
  expect(fakeVideo.getPlayer().playing).toBe(true);
});

test("a fixed phrase is explained as one unit, with its stress", async () => {
  const cue = cues.find(({ es }) => es.includes("por favor"))!;
  const gloss = cue.glosses.find(({ es }) => es === "por favor")!;
  await openPlayer(episode.id);
  await playUntil(cue.startSec);
  await pressControl("por favor");

  expect(getText(gloss.ko)).toBeOnTheScreen();
  expect(getText("vor에 힘을 줘요")).toBeOnTheScreen();
});

test("word help shows the dictionary form of an inflected word", async () => {
  await openPlayer(episode.id);
  await pressControl("está");

  expect(getText("estar")).toBeOnTheScreen();
});

test("word help omits a dictionary form that repeats the word", async () => {
  await openPlayer(episode.id);
  await pressControl("Buenos días");

  expect(queryText("기본형")).toBeNull();
});
