import type { Course } from "@/scripts/media/sources/course";
import { formatSourceMessage, getLocation } from "@/scripts/media/sources/source-file";
import { normalizeText } from "@/scripts/media/sources/spanish-text";
import type { DialogueScript, TopicScript } from "@/scripts/media/sources/topic-script";
import { checkCondition } from "./problems";

const MAX_SHARED_LINE_COUNT = 2;

/** A `text` that no other source of the same `kind` may have. */
type UniqueText = { kind: string; text: string; source: object };

function listUniqueTexts(topic: TopicScript): UniqueText[] {
  const { dialogues, expressions, mission } = topic;
  return [
    { kind: "mission title", text: mission.titleKo, source: mission },
    ...dialogues.flatMap((dialogue) => [
      { kind: "title", text: dialogue.titleKo, source: dialogue },
      { kind: "title", text: dialogue.fast.titleKo, source: dialogue.fast },
      { kind: `icon in topic ${topic.id}`, text: dialogue.icon, source: dialogue },
    ]),
    ...expressions.flatMap((expression) => [
      { kind: "expression", text: normalizeText(expression.es), source: expression },
      { kind: "Korean recall prompt", text: normalizeText(expression.ko), source: expression },
      {
        kind: "Spanish recall prompt",
        text: normalizeText(expression.recallPrompt.es),
        source: expression.recallPrompt,
      },
    ]),
    ...mission.turns
      .flatMap((turn) => turn.distractors)
      .map((distractor) => ({
        kind: `explanation in mission ${topic.id}`,
        text: distractor.explanationKo,
        source: distractor,
      })),
  ];
}

function checkUniqueTexts(course: Course, topic: TopicScript): string[] {
  const courseTexts = course.topics.flatMap(listUniqueTexts);
  return listUniqueTexts(topic).flatMap(({ kind, text, source }) =>
    courseTexts
      .filter((other) => other.source !== source && other.kind === kind && other.text === text)
      .map((other) =>
        formatSourceMessage(
          source,
          `Duplicate ${kind}: "${text}" is also at ${getLocation(other.source)}`,
        ),
      ),
  );
}

function listLineKeys(dialogue: DialogueScript): string[] {
  return dialogue.lines.map((line) => normalizeText(line.es));
}

export function checkSharedLines(course: Course, topic: TopicScript): string[] {
  const courseDialogues = course.topics
    .flatMap(({ dialogues }) => dialogues)
    .map((dialogue) => ({ dialogue, lineKeys: listLineKeys(dialogue) }));
  return topic.dialogues.flatMap((dialogue) => {
    const lineKeys = listLineKeys(dialogue);
    return courseDialogues
      .filter((other) => other.dialogue !== dialogue)
      .flatMap((other) => {
        const sharedCount = lineKeys.filter((key) => other.lineKeys.includes(key)).length;
        return checkCondition(
          sharedCount <= MAX_SHARED_LINE_COUNT,
          dialogue,
          `The dialogue shares ${sharedCount} lines with ${getLocation(other.dialogue)}`,
        );
      });
  });
}

/** Checks `topic` against itself and every other topic of `course`. */
export function checkDuplicates(course: Course, topic: TopicScript): string[] {
  return [...checkUniqueTexts(course, topic), ...checkSharedLines(course, topic)];
}
