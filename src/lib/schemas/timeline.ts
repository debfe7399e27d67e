import { z } from "zod";

export const subtitleModeSchema = z.enum(["full", "spanish", "hidden"]);

/** What the learner does during a step. The Player shows one instruction per task. */
export const taskSchema = z.enum([
  "listen", // a dialogue
  "answer", // a dialogue or fast variant with a question
  "repeat", // an expression drill
  "substitute", // a pattern drill
  "recall", // a recall drill
  "localReply", // lines that the traveller will hear
  "conjugate", // a verb drill
  "contrast", // a sound drill
]);

export type SubtitleMode = z.infer<typeof subtitleModeSchema>;
export type Task = z.infer<typeof taskSchema>;

/** The meaning of one word, or of a fixed phrase, in one sentence. */
export type Gloss = {
  /** The word or phrase, without punctuation. */
  es: string;
  /** Dictionary form; equals `es` if that is one. */
  lemma: string;
  ko: string;
};

export type CueWord = {
  /** With its punctuation: the words of a cue, joined by spaces, equal `Cue.es`. */
  text: string;
  startSec: number;
  endSec: number;
  /** True for the fixed part of an expression's pattern, and for the form in a verb drill. */
  isPattern: boolean;
  /** Index into `Cue.glosses`. The words of a fixed phrase share one index. */
  glossIndex: number;
};

/** Silence from `startSec` to the start of its cue, in which the learner says that cue. */
export type Gap = {
  task: Extract<Task, "repeat" | "substitute" | "recall" | "conjugate">;
  startSec: number;
};

export type Cue = {
  startSec: number;
  endSec: number;
  es: string;
  pattern: string | null;
  ko: string;
  speakerId: string;
  expressionId: string | null;
  /** True for slow speech, whose stressed syllables the Player marks. */
  isSlow: boolean;
  gap: Gap | null;
  words: CueWord[];
  glosses: Gloss[];
  /** Index into `EpisodeTimeline.steps`. */
  stepIndex: number;
};

/** An unscored listening question. */
export type StepQuestion = {
  ko: string;
  answerKo: string;
  /** The words that carry the answer, as they occur in one cue of the step. */
  answerEs: string;
  /** Time from which the answer is shown; `null` if a later step shows it. */
  revealSec: number | null;
};

/** One use of a media segment. Steps are contiguous and cover the whole episode. */
export type TimelineStep = {
  segmentId: string;
  startSec: number;
  endSec: number;
  task: Task;
  subtitleMode: SubtitleMode;
  /** The situation of a dialogue, or a teaching note. */
  noteKo: string | null;
  question: StepQuestion | null;
  /** True if a recall drill shows the first word of its answer. */
  hasFirstWordHint: boolean;
};

type Chapter = { titleKo: string; startSec: number };

/** All times are seconds from the start of the episode. Only lessons have chapters. */
export type EpisodeTimeline = { cues: Cue[]; steps: TimelineStep[]; chapters: Chapter[] };
