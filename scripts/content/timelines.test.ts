import { expect, test } from "@jest/globals";
import { readEditLists } from "@/scripts/media/assembly/edit-lists";
import { containsPhrase } from "@/scripts/media/sources/spanish-text";
import { convertSecToFrames } from "@/scripts/media/video/format";
import { catalog } from "@/src/lib/data/catalog";
import { getEpisodeTimeline } from "@/src/lib/data/timelines";
import { isGapAnswer } from "@/src/lib/rules/subtitles";
import { characterSchema, episodeSchema } from "@/src/lib/schemas/content";
import { readCollection } from "./collections";

const episodes = readCollection("episodes", episodeSchema).map((episode) => {
  const timeline = getEpisodeTimeline(episode);
  return { ...episode, ...timeline, endSec: timeline.steps[timeline.steps.length - 1].endSec };
});

function findInvalidIds(isValid: (episode: (typeof episodes)[number]) => boolean) {
  return episodes.filter((episode) => !isValid(episode)).map(({ id }) => id);
}

function isAscending(values: number[]) {
  return values.slice(1).every((value, index) => value >= values[index]);
}

test("steps are contiguous from the start of their episode", () => {
  expect(
    findInvalidIds(({ steps }) =>
      steps.every((step, index) => step.startSec === (index === 0 ? 0 : steps[index - 1].endSec)),
    ),
  ).toEqual([]);
});

test("steps end within 0.5 s of durationSec", () => {
  expect(
    findInvalidIds(({ endSec, durationSec }) => Math.abs(endSec - durationSec) <= 0.5),
  ).toEqual([]);
});

test("steps match the edit lists that the videos are assembled from", () => {
  const editLists = episodes.map(({ id, steps }) => [
    id,
    steps.map((step) => [step.segmentId, convertSecToFrames(step.endSec - step.startSec)]),
  ]);
  expect(Object.fromEntries(editLists)).toEqual(readEditLists());
});

test("the first short lasts 60 s to within one frame", () => {
  expect(Math.abs(episodes[0].endSec - 60)).toBeLessThan(0.128);
});

test("gaps, cues and words are ordered and do not overlap", () => {
  expect(
    findInvalidIds(({ cues }) =>
      isAscending(
        cues.flatMap((cue) => [
          cue.gap?.startSec ?? cue.startSec,
          ...cue.words.flatMap((word) => [word.startSec, word.endSec]),
        ]),
      ),
    ),
  ).toEqual([]);
});

test("every cue is inside its step", () => {
  expect(
    findInvalidIds(({ cues, steps }) =>
      cues.every(({ startSec, endSec, stepIndex }) =>
        isAscending([steps[stepIndex].startSec, startSec, endSec, steps[stepIndex].endSec]),
      ),
    ),
  ).toEqual([]);
});

test("no silence is longer than 5 s", () => {
  expect(
    findInvalidIds(({ cues, endSec }) => {
      const silenceStarts = [0, ...cues.map((cue) => cue.endSec)];
      const silenceEnds = [...cues.map((cue) => cue.startSec), endSec];
      return silenceEnds.every((silenceEnd, index) => silenceEnd - silenceStarts[index] <= 5);
    }),
  ).toEqual([]);
});

test("every word of every cue has a gloss", () => {
  const unglossedWords = episodes
    .flatMap((episode) => episode.cues)
    .flatMap(({ words, glosses }) =>
      words.filter(
        ({ text, glossIndex }) =>
          !containsPhrase(glosses[glossIndex].es, text) || glosses[glossIndex].ko === "",
      ),
    );
  expect(unglossedWords).toEqual([]);
});

test("every speaker is a character", () => {
  const characterIds = readCollection("characters", characterSchema).map(({ id }) => id);
  expect(
    findInvalidIds(({ cues }) => cues.every((cue) => characterIds.includes(cue.speakerId))),
  ).toEqual([]);
});

test("every expression of an episode is heard in it", () => {
  expect(
    findInvalidIds(({ cues, expressionIds }) =>
      expressionIds.every((id) => cues.some((cue) => cue.expressionId === id)),
    ),
  ).toEqual([]);
});

test("a question is on screen for 2 s before its dialogue starts", () => {
  expect(
    findInvalidIds(({ cues, steps }) =>
      cues.every(
        ({ startSec, stepIndex }) =>
          steps[stepIndex].question === null || startSec - steps[stepIndex].startSec >= 2,
      ),
    ),
  ).toEqual([]);
});

test("every answer is on screen for 2 s, in its step or in the next one", () => {
  expect(
    findInvalidIds(({ steps }) =>
      steps.every(
        (step, index) =>
          step.question === null ||
          steps
            .slice(index, index + 2)
            .some(
              ({ question, endSec }) =>
                question?.ko === step.question?.ko && endSec - (question?.revealSec ?? endSec) >= 2,
            ),
      ),
    ),
  ).toEqual([]);
});

test("the Spanish of every answer is in a cue of its step", () => {
  expect(
    findInvalidIds(({ cues, steps }) =>
      steps.every(
        ({ question }, index) =>
          question === null ||
          cues.some((cue) => cue.stepIndex === index && cue.es.includes(question.answerEs)),
      ),
    ),
  ).toEqual([]);
});

test("no two episodes have the same segment list", () => {
  const segmentLists = episodes.map(({ steps }) => steps.map((step) => step.segmentId).join());
  expect(new Set(segmentLists).size).toBe(episodes.length);
});

test("a segment plays at most three times in an episode", () => {
  expect(
    findInvalidIds(({ steps }) =>
      steps.every(
        ({ segmentId }) => steps.filter((step) => step.segmentId === segmentId).length <= 3,
      ),
    ),
  ).toEqual([]);
});

test("a lesson has at least 300 s of different segments", () => {
  expect(
    findInvalidIds(({ type, steps }) => {
      const durationsSec = new Map(
        steps.map((step) => [step.segmentId, step.endSec - step.startSec]),
      );
      return (
        type !== "nine" || [...durationsSec.values()].reduce((total, value) => total + value) >= 300
      );
    }),
  ).toEqual([]);
});

test("lessons, and only lessons, have chapters from their start", () => {
  expect(
    findInvalidIds(({ type, chapters }) => (type === "nine") === (chapters.at(0)?.startSec === 0)),
  ).toEqual([]);
});

test("the first lesson hides no sentence of the topic that it previews", () => {
  const { cues } = getEpisodeTimeline(catalog.episodes.getById("nine_001"));
  const hiddenIds = cues.filter(isGapAnswer).flatMap(({ expressionId }) => expressionId ?? []);
  expect(new Set(hiddenIds)).toEqual(new Set(["expr_01_1", "expr_01_2", "expr_01_3"]));
});
