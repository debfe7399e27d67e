import { runTool } from "@/scripts/lib/run-tool";
import { decodePcm } from "./signal";
import { SAMPLE_RATE } from "./speech";

/** ffmpeg arguments that describe raw mono PCM at `SAMPLE_RATE`. */
export const PCM_FORMAT_ARGS = ["-f", "s16le", "-ar", String(SAMPLE_RATE), "-ac", "1"];

/** Returns the audio of `filePath` as a mono signal at `SAMPLE_RATE`. */
export async function decodeAudioFile(filePath: string): Promise<Float32Array> {
  const { stdout } = await runTool("ffmpeg", [
    "-v",
    "error",
    "-i",
    filePath,
    ...PCM_FORMAT_ARGS,
    "-",
  ]);
  return decodePcm(stdout);
}
