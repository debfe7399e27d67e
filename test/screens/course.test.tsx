import { describe, expect, test } from "@jest/globals";
import { buildCompletedRecords, buildSampleRecords, getStepsBefore } from "@/dev/sample-records";
import { catalog } from "@/src/lib/data/catalog";
import { getCourseOutline } from "@/src/lib/data/course-path";
import { isTopicLocked } from "@/src/lib/rules/access";
import { serializeBackup } from "@/src/lib/rules/backup";
import { TODAY } from "@/test/fixtures/records";
import { advanceTime, foregroundAppAt, launchApp, navigateTo } from "@/test/support/app";
import { NEXT_STEP_LABEL, NOT_FOUND_TITLE } from "@/test/support/labels";
import { playUntil, watchToEnd } from "@/test/support/player";
import {
  getControl,
  getText,
  pressControl,
  queryAllControls,
  queryText,
} from "@/test/support/queries";
import { finishMission } from "@/test/support/quiz";
import { resetRecords } from "@/test/support/settings";

const GOAL_TITLE = "오늘 목표를 채웠어요!";
const DISMISS_LABEL = "좋아요";

const { steps, topics } = getCourseOutline();

/** Waits for the tap guard and the milestone delay as well. */
async function pressAndWait(label: string | RegExp) {
  await pressControl(label);
  await advanceTime(600);
}

async function finishFirstMission() {
  const mission = catalog.missions.getById("mission_01");
  await finishMission(mission, mission.turns.length);
  await advanceTime(600);
}

describe("the guided path", () => {
  test("the first Spanish is one tap from Home", async () => {
    const app = await launchApp();
    await pressControl(NEXT_STEP_LABEL);
    expect(app.getPathname()).toBe("/player/short_001");
  });

  test("the suggested step alone leads from a fresh install through topic 1's mission", async () => {
    const app = await launchApp();
    for (const step of getStepsBefore("mission_01")) {
      await pressControl(NEXT_STEP_LABEL);
      expect(app.getPathname()).toBe(`/player/${step.id}`);
      await watchToEnd();
      await pressAndWait("뒤로");
      if (queryText(GOAL_TITLE) !== null) await pressControl(DISMISS_LABEL);
    }
    await pressAndWait(NEXT_STEP_LABEL);
    await finishFirstMission();
    await pressAndWait("이어서 공부하기");
    expect(getText("‘인사’ 완료!")).toBeOnTheScreen();
    await pressControl(DISMISS_LABEL);
    expect(getControl(NEXT_STEP_LABEL)).toHaveAccessibleName(/02-1/);
  });

  test("it leads to Unlock once the free steps are completed", async () => {
    const freeSteps = steps.filter((step) => !isTopicLocked(step.topicId, false));
    const app = await launchApp("/", { records: buildCompletedRecords(freeSteps, new Date()) });
    await pressControl(NEXT_STEP_LABEL);
    expect(app.getPathname()).toBe("/unlock");
  });

  test("it offers a replay once the course is finished", async () => {
    await launchApp("/", { records: buildCompletedRecords(steps, new Date()), isUnlocked: true });
    expect(getControl(NEXT_STEP_LABEL)).toHaveAccessibleName(/다시 듣기/);
  });
});

describe("the course map", () => {
  test("opens from Home with six units, 30 topics and four rehearsals", async () => {
    await launchApp();
    await pressControl("코스 지도");
    expect(queryAllControls(/^\d단원 [^:]+$/)).toHaveLength(6);
    expect(queryAllControls(/, 주제 \d+/)).toHaveLength(30);
    expect(queryAllControls(/^여행 리허설/)).toHaveLength(4);
  });

  test("tells completed, current and locked topics apart", async () => {
    await launchApp("/course", { records: buildSampleRecords(new Date()) });
    expect(getControl(/주제 2, 완료$/)).toBeOnTheScreen();
    expect(getControl(/주제 3 · 지금 여기, 학습 13개 중 7개 완료$/)).toBeOnTheScreen();
    expect(getControl(/주제 4, 구매하면 열려요$/)).toBeOnTheScreen();
  });

  test("shows the closing steps of a unit when it is expanded", async () => {
    await launchApp("/course");
    await pressControl(/^2단원/);
    expect(getControl(/^2단원 복습/)).toBeOnTheScreen();
  });

  test("says when the course is finished", async () => {
    await launchApp("/course", {
      records: buildCompletedRecords(steps, new Date()),
      isUnlocked: true,
    });
    expect(getText("코스를 끝까지 모두 마쳤어요!")).toBeOnTheScreen();
  });
});

describe("a topic page", () => {
  test("lists the topic's expressions, 13 episodes and mission", async () => {
    await launchApp("/course/2");
    expect(getText(catalog.expressions.getById("expr_02_1").es)).toBeOnTheScreen();
    expect(queryAllControls(/, \d분/)).toHaveLength(13);
    expect(getControl(/대화 미션$/)).toBeOnTheScreen();
  });

  test("starts a topic ahead of the suggested order", async () => {
    const app = await launchApp("/course/3");
    await pressControl(/^학습 시작하기/);
    expect(app.getPathname()).toBe("/player/short_011");
  });

  test("continues with the next topic once it is finished", async () => {
    await launchApp("/course/1", { records: buildCompletedRecords(topics[0].steps, new Date()) });
    const headline = catalog.episodes.getById("short_006").titleKo.replace("02-1 ", "");
    expect(getControl(`이어서 공부하기, ${headline}`)).toBeOnTheScreen();
  });

  test("opens Unlock from a step of a locked topic", async () => {
    const app = await launchApp("/course/4");
    await pressControl(/대화 미션, 구매하면 열려요$/);
    expect(app.getPathname()).toBe("/unlock");
  });

  test("is not found for an unknown id", async () => {
    await launchApp("/course/31");
    expect(getText(NOT_FOUND_TITLE)).toBeOnTheScreen();
  });
});

describe("milestones", () => {
  async function meetGoalInPlayer() {
    await launchApp("/", { records: { dayLogs: [{ date: TODAY, studySeconds: 595 }] } });
    await pressControl(NEXT_STEP_LABEL);
    await playUntil(12);
    await advanceTime(1000);
  }

  test("the goal is celebrated only after playback is left", async () => {
    await meetGoalInPlayer();
    expect(queryText(GOAL_TITLE)).toBeNull();
    await pressAndWait("뒤로");
    expect(getText(GOAL_TITLE)).toBeOnTheScreen();
  });

  test("a dismissed milestone does not return after more study", async () => {
    await meetGoalInPlayer();
    await pressAndWait("뒤로");
    await pressControl(DISMISS_LABEL);
    await pressControl(NEXT_STEP_LABEL);
    await playUntil(18);
    await pressAndWait("뒤로");
    expect(queryText(GOAL_TITLE)).toBeNull();
  });

  test("yesterday's goal is not celebrated today", async () => {
    await meetGoalInPlayer();
    await foregroundAppAt("2027-01-10T07:00:00");
    await pressAndWait("뒤로");
    expect(queryText(GOAL_TITLE)).toBeNull();
  });

  test("the last open step celebrates its topic and then the course, after the result", async () => {
    const otherSteps = steps.filter(({ id }) => id !== "mission_01");
    await launchApp("/", {
      records: buildCompletedRecords(otherSteps, new Date()),
      isUnlocked: true,
    });
    await pressAndWait(NEXT_STEP_LABEL);
    await finishFirstMission();
    expect(queryAllControls(DISMISS_LABEL)).toEqual([]);
    await pressAndWait("이어서 공부하기");
    expect(getText("‘인사’ 완료!")).toBeOnTheScreen();
    await pressControl(DISMISS_LABEL);
    expect(getText("코스를 완주했어요!")).toBeOnTheScreen();
  });

  function buildFinishedRecords() {
    return {
      ...buildCompletedRecords(steps, new Date()),
      dayLogs: [{ date: TODAY, studySeconds: 600 }],
    };
  }

  test("a launch celebrates nothing", async () => {
    await launchApp("/", { records: buildFinishedRecords(), isUnlocked: true });
    await advanceTime(1000);
    expect(queryAllControls(DISMISS_LABEL)).toEqual([]);
  });

  test("a restore celebrates nothing", async () => {
    const { services } = await launchApp("/", { isUnlocked: true });
    services.backupFiles.setPickedText(serializeBackup(buildFinishedRecords(), new Date()));
    await pressControl("설정");
    await pressAndWait(/^백업 파일로 복원하기/);
    await pressAndWait("복원하기");
    await pressAndWait("뒤로");
    expect(getControl(/^목표 달성/)).toBeOnTheScreen();
    expect(queryAllControls(DISMISS_LABEL)).toEqual([]);
  });

  test("a reset celebrates nothing", async () => {
    await meetGoalInPlayer();
    await navigateTo("/settings");
    await resetRecords();
    await navigateTo("/");
    await advanceTime(1000);
    expect(queryText(GOAL_TITLE)).toBeNull();
  });

  test("a milestone waits while the Episode Library can open its sheet", async () => {
    await meetGoalInPlayer();
    await navigateTo("/episodes");
    await advanceTime(1000);
    expect(queryText(GOAL_TITLE)).toBeNull();
    await pressAndWait("홈");
    expect(getText(GOAL_TITLE)).toBeOnTheScreen();
  });

  test("lowering the goal celebrates nothing", async () => {
    await launchApp("/", { records: { dayLogs: [{ date: TODAY, studySeconds: 400 }] } });
    await pressControl("설정");
    await pressControl("하루 목표 줄이기");
    await pressAndWait("뒤로");
    expect(getControl(/^목표 달성/)).toBeOnTheScreen();
    expect(queryText(GOAL_TITLE)).toBeNull();
  });
});
