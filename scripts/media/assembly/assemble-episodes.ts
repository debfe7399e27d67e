import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { isDeepStrictEqual } from "node:util";
import { z } from "zod";
import { hashBytes, hashJson } from "@/scripts/lib/hash";
import { updateOutputs } from "@/scripts/lib/update-outputs";
import { type DemuxedSegment, demuxSegment } from "./demux-segment";
import type { EditList } from "./edit-lists";
import { type Edit, muxEpisode } from "./mux-episode";

/** Muxing runs on the main thread, so more workers would only use more memory. */
const WORKER_COUNT = 1;

/** An MP4 track has one decoder configuration, which every segment in it must share. */
function assertSameDecoderConfigs(edits: Edit[]): void {
  const expected = edits[0].segment;
  const mismatch = edits.find(
    ({ segment }) =>
      !isDeepStrictEqual(segment.videoConfig, expected.videoConfig) ||
      !isDeepStrictEqual(segment.audioConfig, expected.audioConfig),
  );
  if (mismatch !== undefined) {
    throw new Error(
      `${mismatch.segment.filePath} and ${expected.filePath} have different decoder configurations. Encode all media segments with one ffmpeg version; see docs/media.md.`,
    );
  }
}

function hashSegmentFile(filePath: string): string {
  if (!existsSync(filePath)) {
    throw new Error(
      `The media segment ${filePath} is missing. Restore it from git, or run npm run media:encode.`,
    );
  }
  return hashBytes(readFileSync(filePath));
}

/** Writes one MP4 file per edit list to `episodeDirectory`, unless that file is up to date. */
export async function assembleEpisodes(
  editLists: Record<string, EditList>,
  segmentDirectory: string,
  episodeDirectory: string,
): Promise<void> {
  const hashesById = new Map<string, string>();
  const segmentsById = new Map<string, DemuxedSegment>();

  function getSegmentPath(segmentId: string): string {
    return path.join(segmentDirectory, `${segmentId}.mp4`);
  }

  function hashSegment(segmentId: string): string {
    const hash = hashesById.get(segmentId) ?? hashSegmentFile(getSegmentPath(segmentId));
    hashesById.set(segmentId, hash);
    return hash;
  }

  async function writeEpisode(editList: EditList, filePath: string): Promise<null> {
    const edits: Edit[] = [];
    for (const [segmentId, frameCount] of editList) {
      const segment =
        segmentsById.get(segmentId) ?? (await demuxSegment(getSegmentPath(segmentId)));
      segmentsById.set(segmentId, segment);
      edits.push({ segment, frameCount });
    }
    assertSameDecoderConfigs(edits);
    writeFileSync(filePath, await muxEpisode(edits));
    return null;
  }

  const outputs = Object.entries(editLists).map(([episodeId, editList]) => ({
    fileName: `${episodeId}.mp4`,
    hash: hashJson(editList.map(([segmentId, frameCount]) => [hashSegment(segmentId), frameCount])),
    build: (filePath: string) => writeEpisode(editList, filePath),
  }));
  await updateOutputs(
    { directory: episodeDirectory, extension: ".mp4", outputs, resultSchema: z.null() },
    WORKER_COUNT,
  );
}
