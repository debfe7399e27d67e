import { z } from "zod";
import type { Speech } from "@/scripts/media/speech/speech";
import { convertSecToFrames, FRAME_DURATION_MS, SAMPLES_PER_FRAME } from "./format";
import type { ScriptLine } from "./segment-script";

/** Speech ends up to a frame before its last frame does, so this keeps a silence within 5 s. */
export const MAX_SILENCE_FRAMES = 37;

/** Silence that always follows the last line, so that the AAC decoder's overlap has decayed. */
export const MIN_TAIL_FRAMES = 2;
const MAX_LEAD_IN_FRAMES = MAX_SILENCE_FRAMES - MIN_TAIL_FRAMES;

/** A gap lasts this much longer than the line that the learner says in it. */
const THINKING_FRAMES = convertSecToFrames(1.7);

export type VoicedScriptLine = Pick<ScriptLine, "request" | "leadIn"> & { speech: Speech };

/** `endFrame` is exclusive. A line without a gap has `gapStartFrame` equal to `startFrame`. */
export type PlacedLine = VoicedScriptLine & {
  gapStartFrame: number;
  startFrame: number;
  endFrame: number;
};

export type Layout = { lines: PlacedLine[]; frameCount: number };

/** What the cues need from a layout. It is kept in the manifest, so unchanged speech is not synthesized. */
export const segmentTimingSchema = z.object({
  speechStartFrame: z.int(),
  speechEndFrame: z.int(),
  frameCount: z.int(),
  lines: z.array(z.object({ gapStartMs: z.int(), wordsMs: z.array(z.tuple([z.int(), z.int()])) })),
});

export type SegmentTiming = z.infer<typeof segmentTimingSchema>;

/** Starts each line on a frame boundary, and ends with silence that an episode may trim. */
export function layOutLines(voicedLines: VoicedScriptLine[]): Layout {
  let endFrame = 0;
  const lines = voicedLines.map((line) => {
    const speechFrames = Math.ceil(line.speech.samples.length / SAMPLES_PER_FRAME);
    const pauseFrames = convertSecToFrames(line.leadIn.pauseSec);
    const gapFrames =
      line.leadIn.gapTask === undefined
        ? 0
        : Math.min(speechFrames + THINKING_FRAMES, MAX_LEAD_IN_FRAMES - pauseFrames);
    const gapStartFrame = endFrame + pauseFrames;
    const startFrame = gapStartFrame + gapFrames;
    endFrame = startFrame + speechFrames;
    return { ...line, gapStartFrame, startFrame, endFrame };
  });
  return { lines, frameCount: endFrame + MAX_SILENCE_FRAMES };
}

export function mixAudio({ lines, frameCount }: Layout): Int16Array {
  const samples = new Int16Array(frameCount * SAMPLES_PER_FRAME);
  lines.forEach((line) => samples.set(line.speech.samples, line.startFrame * SAMPLES_PER_FRAME));
  return samples;
}

export function getSegmentTiming({ lines, frameCount }: Layout): SegmentTiming {
  return {
    speechStartFrame: lines[0].startFrame,
    speechEndFrame: lines[lines.length - 1].endFrame,
    frameCount,
    lines: lines.map(({ gapStartFrame, startFrame, speech }) => ({
      gapStartMs: gapStartFrame * FRAME_DURATION_MS,
      wordsMs: speech.words.map(({ startSec, endSec }) => [
        startFrame * FRAME_DURATION_MS + Math.round(startSec * 1000),
        startFrame * FRAME_DURATION_MS + Math.round(endSec * 1000),
      ]),
    })),
  };
}
