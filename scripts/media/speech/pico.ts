import path from "node:path";
import { withTemporaryDirectory } from "@/scripts/lib/files";
import { runTool } from "@/scripts/lib/run-tool";
import { decodeAudioFile } from "./decode-audio";
import { fadeEdges } from "./signal";

const SPEED_PERCENT = 80;
/** Below the voice's weakest sounds, [θ] and [f]. */
const SILENCE_AMPLITUDE = 0.002;

function isAudible(value: number): boolean {
  return Math.abs(value) > SILENCE_AMPLITUDE;
}

/** Returns `markup`, a word with optional Pico tags, in the Castilian voice, without silence. */
export async function synthesizeSpainWord(markup: string): Promise<Float32Array> {
  const signal = await withTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, "word.wav");
    const input = `<speed level="${SPEED_PERCENT}">${markup}.</speed>`;
    await runTool("pico2wave", ["-l", "es-ES", "-w", outputPath, input]);
    return decodeAudioFile(outputPath);
  });
  return fadeEdges(signal.subarray(signal.findIndex(isAudible), signal.findLastIndex(isAudible)));
}
