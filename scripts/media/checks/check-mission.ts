import type { Course } from "@/scripts/media/sources/course";
import { containsExpression } from "@/scripts/media/sources/expressions";
import { normalizeText } from "@/scripts/media/sources/spanish-text";
import type { MissionScript, TopicScript } from "@/scripts/media/sources/topic-script";
import { checkCondition } from "./problems";

const MAX_REGISTER_DISTRACTOR_COUNT = 2;
/** The test "acceptance 9" scores the first mission out of six. */
const FIRST_MISSION_TURN_COUNT = 6;

/** Checks that always choosing the longest, or the shortest, choice scores at most half. */
function checkReplyLengths(mission: MissionScript): string[] {
  const { turns } = mission;
  const turnsByRank = {
    longest: turns.filter(({ reply, distractors }) =>
      distractors.every(({ es }) => es.length < reply.es.length),
    ),
    shortest: turns.filter(({ reply, distractors }) =>
      distractors.every(({ es }) => es.length > reply.es.length),
    ),
  };
  return Object.entries(turnsByRank).flatMap(([rank, rankedTurns]) =>
    checkCondition(
      rankedTurns.length <= turns.length / 2,
      mission,
      `The reply is the ${rank} choice in ${rankedTurns.length} of ${turns.length} turns; expected at most half`,
    ),
  );
}

function checkExpressionCoverage(course: Course, topic: TopicScript): string[] {
  const { mission } = topic;
  const lines = mission.turns.flatMap((turn) => [turn.line, turn.reply]);
  const earlierExpressions = course.topics
    .filter(({ id }) => id < topic.id)
    .flatMap(({ expressions }) => expressions);
  const usedExpressions = [...earlierExpressions, ...topic.expressions].filter((expression) =>
    lines.some((line) => containsExpression(line.es, expression)),
  );
  return [
    ...topic.expressions.flatMap((expression) =>
      checkCondition(
        usedExpressions.includes(expression),
        mission,
        `The mission does not use "${expression.es}"`,
      ),
    ),
    ...checkCondition(
      earlierExpressions.length === 0 ||
        earlierExpressions.some((expression) => usedExpressions.includes(expression)),
      mission,
      "The mission uses no expression of an earlier topic",
    ),
  ];
}

export function checkMission(course: Course, topic: TopicScript): string[] {
  const { mission } = topic;
  const registerDistractorCount = mission.turns
    .flatMap((turn) => turn.distractors)
    .filter(({ fault }) => fault === "register").length;
  return [
    ...checkCondition(
      topic.id !== 1 || mission.turns.length === FIRST_MISSION_TURN_COUNT,
      mission,
      `Expected ${FIRST_MISSION_TURN_COUNT} turns in the first mission`,
    ),
    ...checkCondition(
      registerDistractorCount >= 1 && registerDistractorCount <= MAX_REGISTER_DISTRACTOR_COUNT,
      mission,
      `Expected 1 to ${MAX_REGISTER_DISTRACTOR_COUNT} register distractors, counted ${registerDistractorCount}`,
    ),
    ...mission.turns.flatMap((turn) => {
      const choices = [turn.reply, ...turn.distractors].map(({ es }) => normalizeText(es));
      return checkCondition(
        new Set(choices).size === choices.length,
        turn,
        "Two choices have the same words",
      );
    }),
    ...checkReplyLengths(mission),
    ...checkExpressionCoverage(course, topic),
  ];
}
