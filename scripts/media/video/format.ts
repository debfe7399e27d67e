/** One video frame lasts exactly three AAC packets, so media segments join without drift. */
export const FRAME_DURATION_MS = 128;
export const AUDIO_PACKETS_PER_FRAME = 3;
export const SAMPLES_PER_FRAME = 3072;
export const FRAME_RATE = "125/16";
export const VIDEO_WIDTH = 960;
export const VIDEO_HEIGHT = 540;

export function convertFramesToSec(frameCount: number): number {
  return (frameCount * FRAME_DURATION_MS) / 1000;
}

/** Returns the whole number of frames nearest to `durationSec`. */
export function convertSecToFrames(durationSec: number): number {
  return Math.round((durationSec * 1000) / FRAME_DURATION_MS);
}
