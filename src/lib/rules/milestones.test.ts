import { expect, test } from "@jest/globals";
import { buildCompletedRecords } from "@/dev/sample-records";
import { getCourseOutline } from "@/src/lib/data/course-path";
import { EMPTY_RECORDS } from "@/src/lib/schemas/records";
import { buildSettings, TIMESTAMP, TODAY } from "@/test/fixtures/records";
import type { PathStep } from "./course-outline";
import { getCourseMilestones, getGoalMilestones } from "./milestones";

const outline = getCourseOutline();

function buildStudyRecords(studySeconds: number, goalMinutes = 10) {
  return {
    ...EMPTY_RECORDS,
    dayLogs: [{ date: TODAY, studySeconds }],
    settings: buildSettings({ goalMinutes }),
  };
}

/** Returns the ids of the milestones reached when `lastStepId` is the last of `steps` to be completed. */
function getReachedIds(steps: PathStep[], lastStepId: string) {
  const now = new Date(TIMESTAMP);
  const earlierSteps = steps.filter(({ id }) => id !== lastStepId);
  const change = {
    previous: buildCompletedRecords(earlierSteps, now),
    current: buildCompletedRecords(steps, now),
  };
  return getCourseMilestones(change, outline).map(({ id }) => id);
}

test.each([
  [590, 599, 0],
  [599, 600, 1],
  [600, 610, 0],
])(
  "going from %i s to %i s of a 10-minute goal reaches %i milestones",
  (fromSeconds, toSeconds, expected) => {
    const change = {
      previous: buildStudyRecords(fromSeconds),
      current: buildStudyRecords(toSeconds),
    };
    expect(getGoalMilestones(change, TODAY)).toHaveLength(expected);
  },
);

test("lowering the goal below today's study time reaches no milestone", () => {
  const change = { previous: buildStudyRecords(400, 10), current: buildStudyRecords(400, 5) };
  expect(getGoalMilestones(change, TODAY)).toEqual([]);
});

test.each(["mission_01", "short_003"])(
  "a topic is finished when %s is its last open step",
  (stepId) => {
    expect(getReachedIds(outline.topics[0].steps, stepId)).toEqual(["topic_1"]);
  },
);

test("a mission does not finish a topic that has an unwatched episode", () => {
  expect(getReachedIds(outline.topics[0].steps.slice(1), "mission_01")).toEqual([]);
});

test("a finished topic is not reached again by a later step", () => {
  expect(getReachedIds(outline.steps.slice(0, 14), "short_006")).toEqual([]);
});

test("the last step of the path finishes the course", () => {
  expect(getReachedIds(outline.steps, "nine_100")).toEqual(["course"]);
});
