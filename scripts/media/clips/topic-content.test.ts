import { expect, test } from "@jest/globals";
import { loadCourse } from "@/scripts/media/sources/course";
import { createClipSet } from "./clip";
import { buildExpressions, buildMission, getCorrectIndices } from "./topic-content";

const course = loadCourse();
const [topic] = course.topics;

test("each choice position is correct twice in six turns", () => {
  expect(getCorrectIndices(7, 6).sort()).toEqual([0, 0, 1, 1, 2, 2]);
});

test("missions do not share one order of correct positions", () => {
  const orders = Array.from({ length: 30 }, (_, index) => getCorrectIndices(index + 1, 6).join());
  expect(new Set(orders).size).toBeGreaterThan(20);
});

test("the choice at correctIndex is the script's reply", () => {
  const { turns } = buildMission(course, topic, createClipSet("missions"));
  expect(turns.map((turn) => turn.choices[turn.correctIndex])).toEqual(
    topic.mission.turns.map((turn) => turn.reply.es),
  );
});

test("each distractor keeps its own explanation", () => {
  const { turns } = buildMission(course, topic, createClipSet("missions"));
  for (const [turnIndex, { choices, explanations }] of turns.entries()) {
    for (const { es, explanationKo } of topic.mission.turns[turnIndex].distractors) {
      expect(explanations[choices.indexOf(es)].ko).toBe(explanationKo);
    }
  }
});

test("an expression's parts mark the words outside its slot", () => {
  const expressions = [{ ...topic.expressions[0], es: "Hasta [luego]." }];
  const [{ parts }] = buildExpressions(
    course,
    { ...topic, expressions },
    createClipSet("expressions"),
  );
  expect(parts).toEqual([
    { text: "Hasta ", isPattern: true },
    { text: "luego.", isPattern: false },
  ]);
});

test("a substitution becomes an example without brackets", () => {
  const substitutions = [{ es: "Hasta [mañana].", slotKo: "내일", ko: "내일 봬요." }];
  const expressions = [{ ...topic.expressions[0], substitutions }];
  const [{ examples }] = buildExpressions(
    course,
    { ...topic, expressions },
    createClipSet("expressions"),
  );
  expect(examples).toMatchObject([{ es: "Hasta mañana.", ko: "내일 봬요." }]);
});

test("two clips with one path are an error", () => {
  const clips = createClipSet("missions");
  buildMission(course, topic, clips);
  expect(() => buildMission(course, topic, clips)).toThrow("Two clips have the path");
});
