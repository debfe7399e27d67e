import { z } from "zod";
import { subtitleModeSchema, taskSchema } from "./timeline";

// The files in content/timelines hold rows of primitives, because Hermes compiles such an array
// into a compact literal buffer. Each schema turns its row into an object with named fields.

export const storedGlossSchema = z
  .tuple([z.string(), z.string(), z.string()])
  .transform(([es, lemma, ko]) => ({ es, lemma, ko }));

/** A text that one or more cues speak. Bit `n` of `patternMask` is `isPattern` of word `n`. */
export const storedLineSchema = z
  .tuple(
    [z.string(), z.string(), z.string().nullable(), z.string().nullable(), z.number()],
    z.number(),
  )
  .transform(([es, ko, expressionId, pattern, patternMask, ...glossIndices]) => ({
    es,
    ko,
    expressionId,
    pattern,
    patternMask,
    glossIndices,
  }));

/** `wordTimesMs` holds a start and an end per word, from the start of the media segment. */
export const storedCueSchema = z
  .tuple(
    [
      z.number(),
      z.string(),
      z.boolean(),
      taskSchema.extract(["repeat", "substitute", "recall", "conjugate"]).nullable(),
      z.number().nullable(),
    ],
    z.number(),
  )
  .transform(([lineIndex, speakerId, isSlow, gapTask, gapStartMs, ...wordTimesMs]) => ({
    lineIndex,
    speakerId,
    isSlow,
    gap: gapTask === null || gapStartMs === null ? null : { task: gapTask, startMs: gapStartMs },
    wordTimesMs,
  }));

/** `revealMs` counts from the start of the step. */
const storedQuestionSchema = z
  .tuple([z.string(), z.string(), z.string(), z.number().nullable()])
  .transform(([ko, answerKo, answerEs, revealMs]) => ({ ko, answerKo, answerEs, revealMs }));

/** `fileId` names the file with the cues of `segmentId`. `chapterKo` starts a chapter. */
export const storedStepSchema = z
  .tuple([
    z.string(),
    z.string(),
    z.number(),
    taskSchema,
    subtitleModeSchema,
    z.boolean(),
    z.string().nullable(),
    z.string().nullable(),
    storedQuestionSchema.nullable(),
  ])
  .transform(
    ([
      fileId,
      segmentId,
      durationMs,
      task,
      subtitleMode,
      hasFirstWordHint,
      chapterKo,
      noteKo,
      question,
    ]) => ({
      fileId,
      segmentId,
      durationMs,
      task,
      subtitleMode,
      hasFirstWordHint,
      chapterKo,
      noteKo,
      question,
    }),
  );

/** Leaves the rows unparsed: an episode uses only a few rows of each file that it reads. */
export const timelineFileSchema = z.object({
  glosses: z.array(z.unknown()),
  lines: z.array(z.unknown()),
  cuesBySegmentId: z.record(z.string(), z.unknown()),
  stepsByEpisodeId: z.record(z.string(), z.unknown()),
});

export type GlossRow = z.input<typeof storedGlossSchema>;
export type LineRow = z.input<typeof storedLineSchema>;
export type CueRow = z.input<typeof storedCueSchema>;
export type StepRow = z.input<typeof storedStepSchema>;
export type StoredCue = z.output<typeof storedCueSchema>;
export type StoredStep = z.output<typeof storedStepSchema>;
export type TimelineFile = z.output<typeof timelineFileSchema>;

/** Returns the id of the file that holds the episodes and media segments of `topicId`. */
export function getTopicFileId(topicId: number): string {
  return `topic-${String(topicId).padStart(2, "0")}`;
}
