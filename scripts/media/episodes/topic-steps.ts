import type { TopicScript } from "@/scripts/media/sources/topic-script";
import { getTopicSegmentId, type TopicSegmentKind } from "@/scripts/media/video/media-segment";
import { EXPRESSION_INDICES, planStep, type StepPlan } from "./plan";

export function planTopicStep(
  topic: TopicScript,
  kind: TopicSegmentKind,
  index: number,
  options: Partial<StepPlan> = {},
): StepPlan {
  return planStep(getTopicSegmentId(topic.id, kind, index), options);
}

export function planFirstListening(topic: TopicScript, index: number): StepPlan {
  return planTopicStep(topic, "dialogue", index, { notesKo: [topic.dialogues[index].situationKo] });
}

export function planSecondListening(topic: TopicScript, index: number): StepPlan {
  const notesKo = [topic.dialogues[index].noteKo];
  return planTopicStep(topic, "dialogue", index, { subtitleMode: "spanish", notesKo });
}

export function planDialogueQuestion(topic: TopicScript, index: number): StepPlan {
  return planTopicStep(topic, "dialogue", index, {
    subtitleMode: "hidden",
    question: { ...topic.dialogues[index].question, reveal: "afterDialogue" },
  });
}

export function planFastQuestion(
  topic: TopicScript,
  index: number,
  questionIndex: 0 | 1,
): StepPlan {
  return planTopicStep(topic, "fast", index, {
    subtitleMode: "hidden",
    question: { ...topic.dialogues[index].fast.questions[questionIndex], reveal: "afterDialogue" },
  });
}

/** Plays a fast variant hidden with a question, then in Spanish with the answer. */
export function planFastQuestionWithReplay(
  topic: TopicScript,
  index: number,
  questionIndex: 0 | 1,
): StepPlan[] {
  const question = topic.dialogues[index].fast.questions[questionIndex];
  return [
    planTopicStep(topic, "fast", index, {
      subtitleMode: "hidden",
      question: { ...question, reveal: "inNextStep" },
    }),
    planTopicStep(topic, "fast", index, {
      subtitleMode: "spanish",
      question: { ...question, reveal: "atAnswerLine" },
    }),
  ];
}

export function planExpressionDrill(topic: TopicScript, index: number): StepPlan {
  return planTopicStep(topic, "expression", index, { notesKo: [topic.expressions[index].noteKo] });
}

export function planPatternDrill(topic: TopicScript, index: number): StepPlan {
  return planTopicStep(topic, "pattern", index, {
    notesKo: [topic.expressions[index].patternNoteKo],
  });
}

export function planRecallDrills(topic: TopicScript): StepPlan[] {
  return EXPRESSION_INDICES.map((index) => planTopicStep(topic, "recall", index));
}

export function planLocalReplies(topic: TopicScript): StepPlan {
  return planTopicStep(topic, "replies", 0, { notesKo: [topic.localReplies.noteKo] });
}
