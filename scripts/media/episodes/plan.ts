import type { QuestionScript, TopicScript } from "@/scripts/media/sources/topic-script";
import { getTopicSegmentId, type TopicSegmentKind } from "@/scripts/media/video/media-segment";
import type { Blueprint } from "@/src/lib/schemas/content";
import type { SubtitleMode } from "@/src/lib/schemas/timeline";

export type QuestionPlan = QuestionScript & {
  reveal: "afterDialogue" | "atAnswerLine" | "inNextStep";
};

export type StepPlan = {
  segmentId: string;
  subtitleMode: SubtitleMode;
  /** In order of preference. The step shows the first one that gives no answer away. */
  notesKo: string[];
  question: QuestionPlan | null;
  hasFirstWordHint: boolean;
  /** To reach its length, an episode drops "optional" steps and adds "reserve" steps. */
  inclusion: "required" | "optional" | "reserve";
};

export type ChapterPlan = { titleKo: string | null; steps: StepPlan[] };

/** An episode before the lengths of its media segments are known. */
export type EpisodePlan = {
  blueprint: Blueprint;
  topicId: number;
  titleKo: string;
  featuredExpressionIds: string[];
  chapters: ChapterPlan[];
  drawThumbnail: () => string;
};

export const EXPRESSION_INDICES = [0, 1, 2];
export const DIALOGUE_INDICES = [0, 1, 2, 3, 4];

export function planStep(segmentId: string, options: Partial<StepPlan> = {}): StepPlan {
  return {
    segmentId,
    subtitleMode: "full",
    notesKo: [],
    question: null,
    hasFirstWordHint: false,
    inclusion: "required",
    ...options,
  };
}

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

export function hideText(step: StepPlan): StepPlan {
  return { ...step, subtitleMode: "hidden", notesKo: [] };
}

export function markOptional(step: StepPlan): StepPlan {
  return { ...step, inclusion: "optional" };
}

export function markReserve(step: StepPlan): StepPlan {
  return { ...step, inclusion: "reserve" };
}
