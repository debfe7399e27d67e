import path from "node:path";
import { hashJson } from "@/scripts/lib/hash";
import { runTool } from "@/scripts/lib/run-tool";
import type { Output } from "@/scripts/lib/update-outputs";
import { AUDIO_DIRECTORY } from "@/scripts/media/directories";
import { PCM_FORMAT_ARGS } from "@/scripts/media/speech/decode-audio";
import type { SpeechRequest } from "@/scripts/media/speech/speech";
import { hashSpeechRequest, synthesizeLine } from "@/scripts/media/speech/synthesize-line";

/** Silence on each side of a clip, because an audio output that wakes up drops its first samples. */
export const CLIP_PADDING_SEC = 0.1;

export const CLIP_ENCODER_ARGS = [
  `-af adelay=${CLIP_PADDING_SEC * 1000},apad=pad_dur=${CLIP_PADDING_SEC}`,
  "-c:a aac -b:a 64k -aac_pns 0",
  "-fflags +bitexact -flags +bitexact -map_metadata -1 -movflags +faststart",
].flatMap((args) => args.split(" "));

/** The clips of one directory. `Result` is what building a clip returns. */
export type ClipSet<Result = null> = { directory: string; outputs: Output<Result>[] };

export function createClipSet<Result = null>(directoryName: string): ClipSet<Result> {
  return { directory: `${AUDIO_DIRECTORY}/${directoryName}`, outputs: [] };
}

/** Adds `output` to `clips` and returns its asset path. */
export function addClip<Result>(clips: ClipSet<Result>, output: Output<Result>): string {
  const assetPath = path.posix.join(clips.directory, output.fileName);
  if (clips.outputs.some(({ fileName }) => fileName === output.fileName)) {
    throw new Error(`Two clips have the path ${assetPath}; their ids must differ`);
  }
  clips.outputs.push(output);
  return assetPath;
}

export async function encodeClip(samples: Int16Array, filePath: string): Promise<void> {
  const args = ["-v", "error", "-y", ...PCM_FORMAT_ARGS, "-i", "-", ...CLIP_ENCODER_ARGS, filePath];
  await runTool("ffmpeg", args, { input: Buffer.copyBytesFrom(samples) });
}

/** Adds the speech of `request` to `clips` as `name`, and returns its asset path. */
export function addSpeechClip(clips: ClipSet, name: string, request: SpeechRequest): string {
  return addClip(clips, {
    fileName: `${name}.m4a`,
    hash: hashJson([CLIP_ENCODER_ARGS, hashSpeechRequest(request)]),
    build: async (filePath) => {
      await encodeClip((await synthesizeLine(request)).samples, filePath);
      return null;
    },
  });
}
