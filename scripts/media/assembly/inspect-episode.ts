import { runTool } from "@/scripts/lib/run-tool";
import { SAMPLE_RATE } from "@/scripts/media/speech/speech";
import { convertFramesToSec } from "@/scripts/media/video/format";

export type Inspection = {
  videoSec: number;
  audioSec: number;
  longestSilenceSec: number;
  errors: string[];
};

function findMaximum(log: string, pattern: RegExp): number {
  return Math.max(0, ...Array.from(log.matchAll(pattern), (match) => Number(match[1])));
}

/** Decodes every frame and sample of `filePath` with ffmpeg. Silence is audio below -50 dBFS. */
export async function inspectEpisode(filePath: string): Promise<Inspection> {
  const { stderr } = await runTool("ffmpeg", [
    ...["-hide_banner", "-nostats", "-loglevel", "level+info", "-threads", "1", "-i", filePath],
    ...["-af", "silencedetect=noise=-50dB:duration=2,volumedetect", "-f", "null", "-"],
  ]);
  const log = stderr.toString();
  return {
    videoSec: convertFramesToSec(findMaximum(log, /frame= *(\d+)/g)),
    audioSec: findMaximum(log, /n_samples: (\d+)/g) / SAMPLE_RATE,
    longestSilenceSec: findMaximum(log, /silence_duration: ([\d.]+)/g),
    errors: log.split("\n").filter((line) => /\[(warning|error|fatal)\]/.test(line)),
  };
}
