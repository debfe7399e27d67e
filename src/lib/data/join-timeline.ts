import type { Episode } from "@/src/lib/schemas/content";
import {
  getTopicFileId,
  type StoredCue,
  storedCueSchema,
  storedGlossSchema,
  storedLineSchema,
  type StoredStep,
  storedStepSchema,
  type TimelineFile,
} from "@/src/lib/schemas/stored-timeline";
import type { Cue, EpisodeTimeline, Gap, TimelineStep } from "@/src/lib/schemas/timeline";

const storedCuesSchema = storedCueSchema.array();
const storedStepsSchema = storedStepSchema.array();

function getEpisodeSec(stepStartMs: number, offsetMs: number): number {
  return (stepStartMs + offsetMs) / 1000;
}

/** A step with the task "repeat" shows the answers of whichever drill it plays. */
function buildGap({ gap }: StoredCue, step: StoredStep, stepStartMs: number): Gap | null {
  if (gap === null) return null;
  const task = step.task === "repeat" ? "repeat" : gap.task;
  return { task, startSec: getEpisodeSec(stepStartMs, gap.startMs) };
}

function buildCue(
  cue: StoredCue,
  file: TimelineFile,
  step: StoredStep,
  stepIndex: number,
  stepStartMs: number,
): Cue {
  const line = storedLineSchema.parse(file.lines[cue.lineIndex]);
  const distinctGlossIndices = [...new Set(line.glossIndices)];
  const words = line.es.split(" ").map((text, index) => ({
    text,
    startSec: getEpisodeSec(stepStartMs, cue.wordTimesMs[2 * index]),
    endSec: getEpisodeSec(stepStartMs, cue.wordTimesMs[2 * index + 1]),
    isPattern: (line.patternMask & (1 << index)) !== 0,
    glossIndex: distinctGlossIndices.indexOf(line.glossIndices[index]),
  }));
  return {
    startSec: words[0].startSec,
    endSec: words[words.length - 1].endSec,
    es: line.es,
    pattern: line.pattern,
    ko: line.ko,
    speakerId: cue.speakerId,
    expressionId: line.expressionId,
    isSlow: cue.isSlow,
    gap: buildGap(cue, step, stepStartMs),
    words,
    glosses: distinctGlossIndices.map((index) => storedGlossSchema.parse(file.glosses[index])),
    stepIndex,
  };
}

function buildStep(step: StoredStep, startMs: number): TimelineStep {
  const { question } = step;
  return {
    segmentId: step.segmentId,
    startSec: getEpisodeSec(startMs, 0),
    endSec: getEpisodeSec(startMs, step.durationMs),
    task: step.task,
    subtitleMode: step.subtitleMode,
    noteKo: step.noteKo,
    question:
      question === null
        ? null
        : {
            ko: question.ko,
            answerKo: question.answerKo,
            answerEs: question.answerEs,
            revealSec:
              question.revealMs === null ? null : getEpisodeSec(startMs, question.revealMs),
          },
    hasFirstWordHint: step.hasFirstWordHint,
  };
}

/** Joins the stored steps of `episode` with the cues of their media segments. */
export function joinTimeline(
  episode: Pick<Episode, "id" | "topicId">,
  loadFile: (fileId: string) => TimelineFile,
): EpisodeTimeline {
  const { stepsByEpisodeId } = loadFile(getTopicFileId(episode.topicId));
  const timeline: EpisodeTimeline = { cues: [], steps: [], chapters: [] };
  let startMs = 0;
  for (const [stepIndex, step] of storedStepsSchema.parse(stepsByEpisodeId[episode.id]).entries()) {
    const file = loadFile(step.fileId);
    for (const cue of storedCuesSchema.parse(file.cuesBySegmentId[step.segmentId])) {
      timeline.cues.push(buildCue(cue, file, step, stepIndex, startMs));
    }
    timeline.steps.push(buildStep(step, startMs));
    if (step.chapterKo !== null) {
      timeline.chapters.push({ titleKo: step.chapterKo, startSec: getEpisodeSec(startMs, 0) });
    }
    startMs += step.durationMs;
  }
  return timeline;
}
