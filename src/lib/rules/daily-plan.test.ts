import { expect, test } from "@jest/globals";
import { buildCompletedRecords, getStepsBefore } from "@/dev/sample-records";
import { getPathSteps } from "@/src/lib/data/course-path";
import { EMPTY_RECORDS, type EpisodeProgress, type Records } from "@/src/lib/schemas/records";
import { buildEpisodeProgress, buildSettings, TODAY } from "@/test/fixtures/records";
import { isTopicLocked } from "./access";
import { getCompletedStepIds } from "./course-progress";
import { buildDailyPlan, type PlanItem } from "./daily-plan";

const NOW = new Date(`${TODAY}T09:00:00`);

function buildPlan(overrides: Partial<Records>, { isUnlocked = true, dueCardCount = 0 } = {}) {
  const records = { ...EMPTY_RECORDS, ...overrides };
  const pathSteps = getPathSteps(isUnlocked);
  const completedStepIds = getCompletedStepIds(pathSteps, records);
  return buildDailyPlan({ records, isUnlocked, pathSteps, completedStepIds }, dueCardCount, TODAY);
}

function buildLastPlayedRecords(overrides: Partial<EpisodeProgress>) {
  const progress = buildEpisodeProgress({ lastPositionSec: 20, ...overrides });
  return {
    episodeProgress: [progress],
    settings: buildSettings({ lastEpisodeId: progress.episodeId }),
  };
}

function getStepIds(items: PlanItem[]) {
  return items.map(({ step }) => step.id);
}

function sumEpisodeSeconds(items: PlanItem[]) {
  return items.reduce(
    (total, { step }) => total + (step.kind === "episode" ? step.episode.durationSec : 0),
    0,
  );
}

test.each([5, 10, 15, 25])(
  "the plan ends with the step that fills a goal of %i minutes",
  (goalMinutes) => {
    const items = buildPlan({ settings: buildSettings({ goalMinutes }) });
    expect(sumEpisodeSeconds(items)).toBeGreaterThanOrEqual(goalMinutes * 60);
    expect(sumEpisodeSeconds(items.slice(0, -1))).toBeLessThan(goalMinutes * 60);
  },
);

test("a faster playback rate needs more episodes to fill the goal", () => {
  expect(
    sumEpisodeSeconds(buildPlan({ settings: buildSettings({ playbackRate: 1.5 }) })),
  ).toBeGreaterThanOrEqual(900);
});

test("due cards take a share of the goal", () => {
  expect(buildPlan({}, { dueCardCount: 100 }).length).toBeLessThan(buildPlan({}).length);
});

test("the plan still offers three steps after the goal is met", () => {
  const items = buildPlan({ dayLogs: [{ date: TODAY, studySeconds: 600 }] });
  expect(getStepIds(items)).toEqual(["short_001", "short_002", "short_003"]);
});

test("the plan skips a step that was completed out of order", () => {
  const items = buildPlan({
    episodeProgress: [buildEpisodeProgress({ episodeId: "short_002", completed: true })],
  });
  expect(getStepIds(items).slice(0, 2)).toEqual(["short_001", "short_003"]);
});

test("the interrupted last episode moves to the front", () => {
  const items = buildPlan(buildLastPlayedRecords({ episodeId: "short_002" }));
  expect(getStepIds(items)).toEqual(["short_002", "short_001", "short_003", "nine_001"]);
});

test("an episode that was watched to its end is not resumed", () => {
  const items = buildPlan(buildLastPlayedRecords({ completed: true, lastPositionSec: 60 }));
  expect(getStepIds(items)).not.toContain("short_001");
});

test("a completed episode that was left during its last tenth is not resumed", () => {
  const items = buildPlan(
    buildLastPlayedRecords({ episodeId: "nine_001", completed: true, lastPositionSec: 510 }),
  );
  expect(getStepIds(items)).not.toContain("nine_001");
});

test("an interrupted replay follows the next step", () => {
  const items = buildPlan(buildLastPlayedRecords({ completed: true }));
  expect(getStepIds(items).slice(0, 3)).toEqual(["short_002", "short_001", "short_003"]);
});

test.each(["short_999", "short_016"])(
  "the unknown or locked episode %s is not resumed",
  (episodeId) => {
    const items = buildPlan(buildLastPlayedRecords({ episodeId }), { isUnlocked: false });
    expect(getStepIds(items)).not.toContain(episodeId);
  },
);

test("after the free steps, the plan offers the purchase once and then free replays", () => {
  const freeSteps = getPathSteps(false).filter((step) => !isTopicLocked(step.topicId, false));
  const items = buildPlan(buildCompletedRecords(freeSteps, NOW), { isUnlocked: false });
  expect(items.map(({ kind }) => kind)).toEqual(["unlock", "replay", "replay", "replay", "replay"]);
});

test("after the purchase, topic 4 follows topic 3", () => {
  expect(buildPlan(buildCompletedRecords(getStepsBefore("short_016"), NOW))[0].step.id).toBe(
    "short_016",
  );
});

test("after the course, the plan starts with the least recently played episode", () => {
  const records = buildCompletedRecords(getPathSteps(true), NOW);
  const oldestProgress = records.episodeProgress[20];
  oldestProgress.updatedAt = "2026-01-01T00:00:00.000Z";
  expect(buildPlan(records)[0]).toMatchObject({
    kind: "replay",
    step: { id: oldestProgress.episodeId },
  });
});

test("a replay that was left during its last tenth has the position at which it resumes", () => {
  const records = buildCompletedRecords(getPathSteps(true), NOW);
  const progress = records.episodeProgress.find(({ episodeId }) => episodeId === "nine_001")!;
  progress.updatedAt = "2026-01-01T00:00:00.000Z";
  progress.lastPositionSec = 490;
  expect(buildPlan(records)[0]).toMatchObject({ step: { id: "nine_001" }, positionSec: 490 });
});
