import { appendFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { withTemporaryDirectory } from "@/scripts/lib/files";
import { runTool } from "@/scripts/lib/run-tool";
import { rasterizeSvg } from "@/scripts/media/pictures/art";
import { PCM_FORMAT_ARGS } from "@/scripts/media/speech/decode-audio";
import { FRAME_RATE, VIDEO_HEIGHT, VIDEO_WIDTH } from "./format";

/** docs/media.md explains these settings. */
export const VIDEO_ENCODER_ARGS = `
  -c:v libx264 -threads 1 -preset medium -tune animation -profile:v high -level:v 3.1 -qp 34
  -psy 0 -trellis 2 -i_qfactor 0.8
  -x264-params bframes=0:ref=6:keyint=infinite:scenecut=0:weightp=0:stitchable=1:cpu-independent=1
  -colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv
  -bsf:v filter_units=remove_types=6
  -c:a aac -aac_coder fast -aac_pns 0 -aac_tns 0 -q:a 0.4
  -fflags +bitexact -flags +bitexact -map_metadata -1 -movflags +faststart`
  .trim()
  .split(/\s+/);

/** Converts each distinct picture once, then repeats the pictures in the order of `pictureIndices`. */
function buildVideoFilter(pictureIndices: number[], pictureCount: number): string {
  return [
    "scale=out_color_matrix=bt709:flags=bicubic+accurate_rnd+bitexact",
    "format=yuv420p",
    `tpad=stop_mode=clone:stop=${pictureIndices.length - pictureCount}`,
    `shuffleframes=${pictureIndices.join("|")}`,
  ].join(",");
}

/** Encodes one SVG document per video frame, and the mono `samples`, as an MP4 file. */
export async function encodeVideo(
  frames: string[],
  samples: Int16Array,
  outputPath: string,
): Promise<void> {
  const pictures = [...new Set(frames)];
  const pictureIndices = frames.map((frame) => pictures.indexOf(frame));
  await withTemporaryDirectory(async (directory) => {
    const videoPath = path.join(directory, "pictures.rgba");
    const audioPath = path.join(directory, "audio.pcm");
    for (const picture of pictures) {
      await appendFile(videoPath, await rasterizeSvg(picture));
    }
    await writeFile(audioPath, samples);
    await runTool("ffmpeg", [
      ...["-v", "error", "-y", "-filter_threads", "1"],
      ...["-f", "rawvideo", "-pixel_format", "rgba", "-framerate", FRAME_RATE],
      ...["-video_size", `${VIDEO_WIDTH}x${VIDEO_HEIGHT}`, "-i", videoPath],
      ...[...PCM_FORMAT_ARGS, "-i", audioPath],
      ...["-vf", buildVideoFilter(pictureIndices, pictures.length)],
      ...VIDEO_ENCODER_ARGS,
      outputPath,
    ]);
  });
}
