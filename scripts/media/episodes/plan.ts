import type { QuestionScript } from "@/scripts/media/sources/topic-script";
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
  /** True if the learner has not met the topic yet. A drill then asks only for repetition. */
  isPreview: boolean;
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
    isPreview: false,
    inclusion: "required",
    ...options,
  };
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
