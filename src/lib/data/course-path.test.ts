import { expect, test } from "@jest/globals";
import { isStepLocked, type PathStep } from "@/src/lib/rules/course-outline";
import { catalog } from "./catalog";
import {
  findNextEpisode,
  findStepAfter,
  getCourseOutline,
  getPathSteps,
  getStepRoute,
} from "./course-path";

function getIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}

function getBlueprints(steps: PathStep[]) {
  return steps.map((step) => (step.kind === "episode" ? step.episode.blueprint : step.kind));
}

test("the path holds every episode and mission exactly once", () => {
  const contentSteps = getPathSteps(true).filter((step) => step.kind !== "quiz");
  const expected = getIds([...catalog.episodes.getAll(), ...catalog.missions.getAll()]);
  expect(getIds(contentSteps).sort()).toEqual(expected.sort());
});

test("a topic has two rounds of shorts, lesson and speed episodes before its mission", () => {
  expect(getIds(getCourseOutline().topics[0].steps)).toEqual([
    ...["short_001", "short_002", "short_003", "nine_001", "speed_001", "speed_002", "speed_003"],
    ...["short_004", "short_005", "nine_002", "speed_004", "speed_005"],
    "mission_01",
  ]);
});

test("a unit closes with its five ③ lessons, its review and both quizzes", () => {
  const steps = getPathSteps(true);
  const ids = getIds(steps);
  const closingSteps = steps.slice(ids.indexOf("mission_05") + 1, ids.indexOf("short_026"));
  expect(getBlueprints(closingSteps)).toEqual([
    ...Array(5).fill("listen"),
    "unitReview",
    "quiz",
    "quiz",
  ]);
});

test("the four rehearsals come last", () => {
  expect(getBlueprints(getPathSteps(true).slice(-4))).toEqual(Array(4).fill("rehearsal"));
});

test("without the purchase, the free ③ lessons and both quizzes precede the first locked step", () => {
  const steps = getPathSteps(false);
  const lockedIndex = steps.findIndex((step) => isStepLocked(step, false));
  expect(getIds(steps.slice(lockedIndex - 6, lockedIndex + 1))).toEqual([
    "mission_03",
    "nine_011",
    "nine_012",
    "nine_013",
    "lab_quiz_1",
    "verb_quiz_1",
    "short_016",
  ]);
});

test.each([
  ["speed_005", true, "mission_01"],
  ["mission_03", true, "short_016"],
  ["mission_03", false, "nine_011"],
  ["nine_100", true, undefined],
  ["unknown", true, undefined],
])("the step after %s with isUnlocked %s is %s", (stepId, isUnlocked, expected) => {
  expect(findStepAfter(stepId, isUnlocked, new Set())?.id).toBe(expected);
});

test("completed steps are skipped", () => {
  const completedStepIds = new Set(["lab_quiz_1", "verb_quiz_1"]);
  expect(findStepAfter("nine_016", true, completedStepIds)?.id).toBe("short_026");
});

test("a finished course continues with the step that directly follows", () => {
  const completedStepIds = new Set(getIds(getPathSteps(true)));
  expect(findStepAfter("short_001", true, completedStepIds)?.id).toBe("short_002");
});

test("the next episode skips a mission", () => {
  expect(findNextEpisode("speed_005", false)?.id).toBe("short_006");
});

test("the last free episode has no next episode without the purchase", () => {
  expect(findNextEpisode("nine_013", false)).toBeUndefined();
});

test.each([
  ["short_001", "/player/short_001"],
  ["mission_01", "/missions/mission_01"],
  ["lab_quiz_1", "/lab/quiz"],
  ["verb_quiz_6", "/verbs/quiz"],
  ["short_016", "/unlock"],
  ["mission_04", "/unlock"],
])("without the purchase, %s opens %s", (stepId, expected) => {
  const step = getPathSteps(false).find(({ id }) => id === stepId)!;
  expect(getStepRoute(step, false)).toBe(expected);
});
