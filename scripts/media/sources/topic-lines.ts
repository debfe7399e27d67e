import { getFastLines } from "./course";
import type { SpanishLine } from "./spanish-text";
import type { SpokenLine, TopicScript } from "./topic-script";

/** Returns the lines of the dialogues of `topic` and of their fast variants. */
function listDialogueLines(topic: TopicScript): SpokenLine[] {
  return topic.dialogues.flatMap((dialogue) => [...dialogue.lines, ...getFastLines(dialogue)]);
}

/** Returns the lines spoken in the videos of `topic`. These need glosses. */
export function listVideoLines(topic: TopicScript): SpanishLine[] {
  return [
    ...topic.expressions.flatMap((expression) => [
      expression,
      ...expression.substitutions,
      expression.recallPrompt,
    ]),
    ...topic.localReplies.lines,
    ...listDialogueLines(topic),
  ];
}

/** Returns all Spanish text of the mission of `topic`, voiced or not. */
export function listMissionLines({ mission }: TopicScript): SpanishLine[] {
  return [
    ...mission.turns.flatMap((turn) => [turn.line, turn.reply, ...turn.distractors]),
    mission.registerNote.casual,
    mission.registerNote.polite,
  ];
}

/** Returns all Spanish text of `topic`, voiced or not. */
export function listTopicLines(topic: TopicScript): SpanishLine[] {
  return [
    ...listVideoLines(topic),
    ...topic.expressions.flatMap((expression) => expression.otherRegister ?? []),
    ...listMissionLines(topic),
  ];
}
