import { existsSync } from "node:fs";
import { expect, test } from "@jest/globals";
import { ASSET_LOADERS } from "@/content/asset-index";
import * as schemas from "@/src/lib/schemas/content";
import { listContentAssetPaths } from "./asset-index";
import { readCollection } from "./collections";

const units = readCollection("units", schemas.unitSchema);
const topics = readCollection("topics", schemas.topicSchema);
const characters = readCollection("characters", schemas.characterSchema);
const expressions = readCollection("expressions", schemas.expressionSchema);
const episodes = readCollection("episodes", schemas.episodeSchema);
const missions = readCollection("missions", schemas.missionSchema);
const pronWords = readCollection("pron-words", schemas.pronWordSchema);
const contrastSets = readCollection("contrast-sets", schemas.contrastSetSchema);
const verbs = readCollection("verbs", schemas.verbSchema);
const verbSentences = readCollection("verb-sentences", schemas.verbSentenceSchema);

type Id = string | number;

function findDuplicates(values: Id[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function getAndroidResourceName(assetPath: string) {
  return assetPath
    .replace(/\.\w+$/, "")
    .toLowerCase()
    .replaceAll("/", "_")
    .replace(/\W/g, "");
}

const EXPECTED_COUNTS: [number, string, { id: Id }[]][] = [
  [6, "units", units],
  [30, "topics", topics],
  [12, "characters", characters],
  [90, "expressions", expressions],
  [150, "shorts", episodes.filter(({ type }) => type === "short")],
  [150, "speed episodes", episodes.filter(({ type }) => type === "speed")],
  [100, "lessons", episodes.filter(({ type }) => type === "nine")],
  [30, "missions", missions],
  [30, "lab words", pronWords],
  [9, "verbs", verbs],
  [45, "verb sentences", verbSentences],
];

test.each(EXPECTED_COUNTS)("the course has %i %s", (expectedCount, _, rows) => {
  expect(rows).toHaveLength(expectedCount);
});

test.each(EXPECTED_COUNTS)("the ids of the %i %s are unique", (_count, _name, rows) => {
  expect(findDuplicates(rows.map(({ id }) => id))).toEqual([]);
});

test.each<[string, Id[], { id: Id }[]]>([
  ["verb of a unit", units.flatMap((unit) => unit.verbIds), verbs],
  ["unit of a topic", topics.map((topic) => topic.unitId), units],
  ["topic of an expression", expressions.map((expression) => expression.topicId), topics],
  ["topic of an episode", episodes.map((episode) => episode.topicId), topics],
  ["expression of an episode", episodes.flatMap((episode) => episode.expressionIds), expressions],
  ["topic of a mission", missions.map((mission) => mission.topicId), topics],
  ["partner of a mission", missions.map((mission) => mission.partnerId), characters],
  ["contrast set of a lab word", pronWords.map((word) => word.contrastSetId), contrastSets],
  ["verb of a sentence", verbSentences.map((sentence) => sentence.verb), verbs],
])("every %s exists", (_, referencedIds, rows) => {
  expect(referencedIds.filter((id) => !rows.some((row) => row.id === id))).toEqual([]);
});

test("every media file exists", () => {
  expect(listContentAssetPaths().filter((assetPath) => !existsSync(assetPath))).toEqual([]);
});

test("the asset index has exactly the media files of the content", () => {
  expect(Object.keys(ASSET_LOADERS)).toEqual(listContentAssetPaths());
});

test("Android resource names are unique", () => {
  expect(findDuplicates(listContentAssetPaths().map(getAndroidResourceName))).toEqual([]);
});

test("episode titles are unique, even without their numbers", () => {
  expect(findDuplicates(episodes.map(({ titleKo }) => titleKo.replace(/^\d+-\d /, "")))).toEqual(
    [],
  );
});

test("every episode is within 15 s of the length of its type", () => {
  const expectedSec = { short: 60, speed: 60, nine: 540 };
  expect(
    episodes.filter(({ type, durationSec }) => Math.abs(durationSec - expectedSec[type]) > 15),
  ).toEqual([]);
});

test("every expression is heard in at least three episodes of at least two types", () => {
  const rareExpressions = expressions.filter(({ id }) => {
    const types = episodes
      .filter(({ expressionIds }) => expressionIds.includes(id))
      .map(({ type }) => type);
    return types.length < 3 || new Set(types).size < 2;
  });
  expect(rareExpressions).toEqual([]);
});
