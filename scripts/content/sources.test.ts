import { readFileSync } from "node:fs";
import { expect, test } from "@jest/globals";
import { checkCourse } from "@/scripts/media/checks/check-course";
import { checkSharedLines } from "@/scripts/media/checks/check-duplicates";
import { findBannedPhrases } from "@/scripts/media/checks/check-text";
import { SEGMENT_DIRECTORY } from "@/scripts/media/directories";
import { loadCourse } from "@/scripts/media/sources/course";
import { loadOutline } from "@/scripts/media/sources/outline";
import { listVerbSentences } from "@/scripts/media/sources/practice-lines";
import { listTopicLines } from "@/scripts/media/sources/topic-lines";
import { buildSegmentScripts, hashSegmentScript } from "@/scripts/media/video/encode-segments";
import { getEpisodeTimeline } from "@/src/lib/data/timelines";
import { episodeSchema } from "@/src/lib/schemas/content";
import { readCollection } from "./collections";

const course = { ...loadCourse(), outline: loadOutline() };

function readCuesBySegmentId() {
  return Object.fromEntries(
    readCollection("episodes", episodeSchema)
      .map(getEpisodeTimeline)
      .flatMap(({ steps, cues }) =>
        steps.map(
          ({ segmentId }, index) =>
            [segmentId, cues.filter((cue) => cue.stepIndex === index)] as const,
        ),
      ),
  );
}

test("every topic has its own scene", () => {
  expect(new Set(course.topics.map((topic) => topic.scene)).size).toBe(course.topics.length);
});

test("the scripts and the art pass every authoring check", () => {
  expect(checkCourse(course)).toEqual([]);
});

test("two dialogues share at most two lines", () => {
  expect(course.topics.flatMap((topic) => checkSharedLines(course, topic))).toEqual([]);
});

test("no line has a word that is used only in Spain", () => {
  const lines = [...course.topics.flatMap(listTopicLines), ...listVerbSentences(course)];
  expect(lines.flatMap((line) => findBannedPhrases(line.es))).toEqual([]);
});

test("the media segments are encoded from the current scripts and art", () => {
  const manifest = readFileSync(`${SEGMENT_DIRECTORY}/manifest.json`, "utf8");
  const outdatedScripts = buildSegmentScripts(course).filter(
    (script) => !manifest.includes(hashSegmentScript(script)),
  );
  expect(outdatedScripts.map(({ id }) => id)).toEqual([]);
});

test("the cues have the current translations and glosses", () => {
  const cuesBySegmentId = readCuesBySegmentId();
  const outdatedScripts = buildSegmentScripts(course).filter(({ id, lines }) => {
    const expected = lines.map(({ caption }) => [
      caption.ko,
      caption.glossIndices.map((index) => caption.glosses[index]),
    ]);
    const actual = cuesBySegmentId[id].map((cue) => [
      cue.ko,
      cue.words.map((word) => cue.glosses[word.glossIndex]),
    ]);
    return JSON.stringify(actual) !== JSON.stringify(expected);
  });
  expect(outdatedScripts.map(({ id }) => id)).toEqual([]);
});
