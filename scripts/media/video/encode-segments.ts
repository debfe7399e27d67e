import { hashJson } from "@/scripts/lib/hash";
import { updateOutputs } from "@/scripts/lib/update-outputs";
import { SEGMENT_DIRECTORY } from "@/scripts/media/directories";
import { NEUTRAL_APPEARANCE } from "@/scripts/media/pictures/art";
import type { OutlinedCourse } from "@/scripts/media/sources/outline";
import { splitWords } from "@/scripts/media/sources/spanish-text";
import { hashSpeechRequest, synthesizeLine } from "@/scripts/media/speech/synthesize-line";
import { animateCharacter } from "./animation";
import { encodeVideo, VIDEO_ENCODER_ARGS } from "./encode-video";
import {
  getSegmentTiming,
  layOutLines,
  mixAudio,
  type SegmentTiming,
  segmentTimingSchema,
  type VoicedScriptLine,
} from "./layout";
import type { MediaSegment, SegmentCue } from "./media-segment";
import { buildPracticeSegmentScripts } from "./practice-segments";
import type { ScriptLine, SegmentScript } from "./segment-script";
import { drawFrame } from "./stage";
import { buildTopicSegmentScripts } from "./topic-segments";

/** Increment after a change to layout.ts or animation.ts, so that all segments are encoded again. */
const ANIMATION_VERSION = 1;

export function buildSegmentScripts(course: OutlinedCourse): SegmentScript[] {
  return [
    ...course.topics.flatMap((topic) => buildTopicSegmentScripts(course, topic)),
    ...buildPracticeSegmentScripts(course),
  ];
}

/** Returns a hash of the art, speech and settings of `script`. Captions are not part of it. */
export function hashSegmentScript({
  stage,
  lines,
}: Pick<SegmentScript, "stage" | "lines">): string {
  return hashJson([
    ANIMATION_VERSION,
    VIDEO_ENCODER_ARGS,
    drawFrame(
      stage,
      stage.characters.map(() => NEUTRAL_APPEARANCE),
    ),
    lines.map(({ request, leadIn }) => [request.voice.id, hashSpeechRequest(request), leadIn]),
  ]);
}

async function encodeSegment(
  { stage, lines }: SegmentScript,
  filePath: string,
): Promise<SegmentTiming> {
  const voicedLines: VoicedScriptLine[] = [];
  for (const line of lines) {
    voicedLines.push({ ...line, speech: await synthesizeLine(line.request) });
  }
  const layout = layOutLines(voicedLines);
  const tracks = stage.characters.map(({ id }, index) => animateCharacter(layout, id, index));
  const frames = Array.from({ length: layout.frameCount }, (_, frameIndex) =>
    drawFrame(
      stage,
      tracks.map((track) => track[frameIndex]),
    ),
  );
  await encodeVideo(frames, mixAudio(layout), filePath);
  return getSegmentTiming(layout);
}

function buildCue(
  { request, leadIn, caption }: ScriptLine,
  { gapStartMs, wordsMs }: SegmentTiming["lines"][number],
): SegmentCue {
  return {
    ko: caption.ko,
    speakerId: request.voice.id,
    expressionId: caption.expressionId ?? null,
    pattern: caption.pattern ?? null,
    isSlow: request.pace === "slow",
    gap: leadIn.gapTask === undefined ? null : { task: leadIn.gapTask, startMs: gapStartMs },
    words: splitWords(caption.es).map((text, index) => ({
      text,
      startMs: wordsMs[index][0],
      endMs: wordsMs[index][1],
      isPattern: caption.patternWordIndices?.includes(index) ?? false,
      gloss: caption.glosses[caption.glossIndices[index]],
    })),
  };
}

/** Encodes the media segments of `course` whose input changed, and returns all of them. */
export async function encodeSegments(
  course: OutlinedCourse,
  workerCount: number,
): Promise<MediaSegment[]> {
  const scripts = buildSegmentScripts(course);
  const outputs = scripts.map((script) => ({
    fileName: `${script.id}.mp4`,
    hash: hashSegmentScript(script),
    build: (filePath: string) => encodeSegment(script, filePath),
  }));
  const timings = await updateOutputs(
    { directory: SEGMENT_DIRECTORY, extension: ".mp4", outputs, resultSchema: segmentTimingSchema },
    workerCount,
  );
  return scripts.map(({ id, fileId, task, lines }, scriptIndex) => {
    const { lines: lineTimings, ...frames } = timings[scriptIndex];
    const cues = lines.map((line, index) => buildCue(line, lineTimings[index]));
    return { id, fileId, task, cues, ...frames };
  });
}
