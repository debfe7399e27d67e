import { FRAME_DURATION_MS } from "@/scripts/media/video/format";
import {
  getCueText,
  type MediaSegment,
  type SegmentCue,
} from "@/scripts/media/video/media-segment";
import {
  type CueRow,
  getTopicFileId,
  type GlossRow,
  type LineRow,
  type StepRow,
  type TimelineFile,
} from "@/src/lib/schemas/stored-timeline";
import type { Task } from "@/src/lib/schemas/timeline";
import { findAnswer } from "./answers";
import type { ComposedEpisode, ComposedStep } from "./compose-episode";

/** A list of distinct rows. `addRow` returns the index of the row. */
type Table<Row> = { rows: Row[]; addRow: (row: Row) => number };

function createTable<Row>(): Table<Row> {
  const rows: Row[] = [];
  const indicesByKey = new Map<string, number>();
  function addRow(row: Row): number {
    const key = JSON.stringify(row);
    const index = indicesByKey.get(key) ?? rows.push(row) - 1;
    indicesByKey.set(key, index);
    return index;
  }
  return { rows, addRow };
}

function buildCueRow(cue: SegmentCue, lines: Table<LineRow>, glosses: Table<GlossRow>): CueRow {
  const patternMask = cue.words.reduce(
    (mask, word, index) => (word.isPattern ? mask | (1 << index) : mask),
    0,
  );
  const glossIndices = cue.words.map(({ gloss }) =>
    glosses.addRow([gloss.es, gloss.lemma, gloss.ko]),
  );
  const lineIndex = lines.addRow([
    getCueText(cue),
    cue.ko,
    cue.expressionId,
    cue.pattern,
    patternMask,
    ...glossIndices,
  ]);
  const wordTimesMs = cue.words.flatMap((word) => [word.startMs, word.endMs]);
  return [
    lineIndex,
    cue.speakerId,
    cue.isSlow,
    cue.gap?.task ?? null,
    cue.gap?.startMs ?? null,
    ...wordTimesMs,
  ];
}

function getStepTask({ segment, plan }: ComposedStep): Task {
  if (plan.question !== null) return "answer";
  const hasGap = segment.cues.some((cue) => cue.gap !== null);
  return plan.isPreview && hasGap ? "repeat" : segment.task;
}

function buildStepRow(step: ComposedStep): StepRow {
  const { segment, plan } = step;
  const { question } = plan;
  return [
    segment.fileId,
    segment.id,
    step.frameCount * FRAME_DURATION_MS,
    getStepTask(step),
    plan.subtitleMode,
    plan.hasFirstWordHint && segment.task === "recall",
    step.chapterKo,
    step.noteKo,
    question === null
      ? null
      : [question.ko, question.answerKo, findAnswer(segment, question).text, step.revealMs],
  ];
}

function buildTimelineFile(segments: MediaSegment[], episodes: ComposedEpisode[]): TimelineFile {
  const glosses = createTable<GlossRow>();
  const lines = createTable<LineRow>();
  const cuesBySegmentId = Object.fromEntries(
    segments.map(({ id, cues }) => [id, cues.map((cue) => buildCueRow(cue, lines, glosses))]),
  );
  const stepsByEpisodeId = Object.fromEntries(
    episodes.map(({ episode, steps }) => [episode.id, steps.map(buildStepRow)]),
  );
  return { glosses: glosses.rows, lines: lines.rows, cuesBySegmentId, stepsByEpisodeId };
}

/** Returns the stored form of all cues and steps, by file id. */
export function buildTimelineFiles(
  segments: MediaSegment[],
  episodes: ComposedEpisode[],
): Record<string, TimelineFile> {
  const fileIds = [...new Set(segments.map((segment) => segment.fileId))];
  return Object.fromEntries(
    fileIds.map((fileId) => [
      fileId,
      buildTimelineFile(
        segments.filter((segment) => segment.fileId === fileId),
        episodes.filter(({ episode }) => getTopicFileId(episode.topicId) === fileId),
      ),
    ]),
  );
}
