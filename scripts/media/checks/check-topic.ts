import { type Course, getGlossRows, MAIN_SPEAKER_ID } from "@/scripts/media/sources/course";
import { containsExpression, matchExpressions } from "@/scripts/media/sources/expressions";
import { getSlotGlosses } from "@/scripts/media/sources/glosses";
import { normalizeText } from "@/scripts/media/sources/spanish-text";
import {
  listMissionLines,
  listTopicLines,
  listVideoLines,
} from "@/scripts/media/sources/topic-lines";
import type { ExpressionScript, TopicScript } from "@/scripts/media/sources/topic-script";
import { checkScene } from "./check-art";
import { checkDialogues } from "./check-dialogues";
import { checkDuplicates } from "./check-duplicates";
import { checkGlosses } from "./check-glosses";
import { checkMission } from "./check-mission";
import { checkText } from "./check-text";
import { catchProblem, checkCondition } from "./problems";

function checkSpeakers(course: Course, topic: TopicScript): string[] {
  const references = [
    { source: topic.localReplies, speakerId: topic.localReplies.speaker },
    { source: topic.mission, speakerId: topic.mission.partner },
    ...topic.expressions.map(({ recallPrompt }) => ({
      source: recallPrompt,
      speakerId: recallPrompt.speaker,
    })),
    ...topic.dialogues.flatMap(({ cast }) =>
      cast.map((speakerId) => ({ source: cast, speakerId })),
    ),
  ];
  return references.flatMap(({ source, speakerId }) =>
    checkCondition(
      course.cast.some(({ id }) => id === speakerId),
      source,
      `Unknown speaker "${speakerId}"`,
    ),
  );
}

function checkExpression(expression: ExpressionScript): string[] {
  const { register, otherRegister, recallPrompt, substitutions } = expression;
  const sentences = [expression, ...substitutions];
  const distinctCount = new Set(sentences.map(({ es }) => normalizeText(es))).size;
  return [
    ...checkCondition(
      (register === "neutral") === (otherRegister === undefined),
      expression,
      "Expected otherRegister on a casual or polite expression, and on no neutral one",
    ),
    ...checkCondition(
      recallPrompt.speaker !== MAIN_SPEAKER_ID,
      recallPrompt,
      `${MAIN_SPEAKER_ID} says the answer, and cannot also say the recall prompt`,
    ),
    ...checkCondition(
      distinctCount === sentences.length,
      substitutions,
      "A substitution repeats the expression or another substitution",
    ),
    ...sentences.flatMap((sentence) =>
      checkCondition(
        sentence.es.includes("[") && containsExpression(sentence.es, expression),
        sentence,
        `Expected the fixed words and a bracketed slot of "${expression.es}"`,
      ),
    ),
  ];
}

function checkBracketPlacement(course: Course, topic: TopicScript): string[] {
  const plainLines = [
    ...topic.expressions.map((expression) => expression.recallPrompt),
    ...topic.localReplies.lines,
    ...listMissionLines(topic),
  ];
  const substitutions = topic.expressions.flatMap((expression) => expression.substitutions);
  const glossRows = getGlossRows(course, topic.id);
  const glossedSubstitutions = glossRows.length > 0 ? substitutions : [];
  return [
    ...plainLines.flatMap((line) =>
      checkCondition(!line.es.includes("["), line, `Brackets are not allowed here: ${line.es}`),
    ),
    ...substitutions.flatMap((line) => catchProblem(() => matchExpressions(course, line))),
    ...glossedSubstitutions.flatMap((line) => catchProblem(() => getSlotGlosses(glossRows, line))),
  ];
}

/** Returns every problem of `topic` as "file:line: message". Needs no voice or tool. */
export function checkTopic(course: Course, topic: TopicScript): string[] {
  const problems = [
    ...checkScene(topic),
    ...checkSpeakers(course, topic),
    ...listTopicLines(topic).flatMap(checkText),
    ...topic.expressions.flatMap(checkExpression),
    ...checkBracketPlacement(course, topic),
    ...checkDialogues(course, topic),
    ...checkMission(course, topic),
    ...checkDuplicates(course, topic),
    ...checkGlosses(course, topic.id, listVideoLines(topic)),
  ];
  // A line that the fast variant does not change is checked twice.
  return [...new Set(problems)];
}
