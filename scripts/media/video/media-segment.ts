import { formatTopicId } from "@/scripts/media/sources/expressions";
import type { Gap, Gloss, Task } from "@/src/lib/schemas/timeline";

/** All times are milliseconds from the start of the media segment. */
export type SegmentCue = {
  ko: string;
  speakerId: string;
  expressionId: string | null;
  pattern: string | null;
  isSlow: boolean;
  gap: { task: Gap["task"]; startMs: number } | null;
  words: { text: string; startMs: number; endMs: number; isPattern: boolean; gloss: Gloss }[];
};

/** An encoded piece of video. An episode may trim the silence after `speechEndFrame`. */
export type MediaSegment = {
  id: string;
  /** Id of the timeline file that stores `cues`. */
  fileId: string;
  task: Task;
  cues: SegmentCue[];
  speechStartFrame: number;
  speechEndFrame: number;
  frameCount: number;
};

export type SegmentsById = Record<string, MediaSegment>;

export type TopicSegmentKind =
  "dialogue" | "fast" | "expression" | "pattern" | "recall" | "replies";

/** Returns an id such as `06-dialogue-1` for the zero-based `index`. */
export function getTopicSegmentId(topicId: number, kind: TopicSegmentKind, index = 0): string {
  return `${formatTopicId(topicId)}-${kind}-${index + 1}`;
}

export function getVerbSegmentId(verbId: string): string {
  return `verb-${verbId}`;
}

export function getSoundSegmentId(contrastSetId: string): string {
  return `sound-${contrastSetId}`;
}

export function getCueText(cue: Pick<SegmentCue, "words">): string {
  return cue.words.map((word) => word.text).join(" ");
}
