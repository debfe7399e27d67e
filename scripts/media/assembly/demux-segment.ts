import { readFile } from "node:fs/promises";
import {
  BufferSource,
  type EncodedPacket,
  EncodedPacketSink,
  Input,
  type InputTrack,
  MP4,
} from "mediabunny";
import { getErrorMessage } from "@/scripts/lib/errors";

const DURATION_TOLERANCE_SEC = 0.001;

export type DemuxedSegment = {
  filePath: string;
  videoConfig: VideoDecoderConfig;
  audioConfig: AudioDecoderConfig;
  videoPackets: EncodedPacket[];
  /** The first packet primes the decoder and precedes time zero. */
  audioPackets: EncodedPacket[];
};

/** Reading a truncated file stops early without an error, so the header's duration is compared. */
async function assertCompleteTrack(track: InputTrack): Promise<void> {
  const durationSec = await track.computeDuration();
  const expectedSec = await track.getDurationFromMetadata();
  if (expectedSec !== null && expectedSec - durationSec > DURATION_TOLERANCE_SEC) {
    throw new Error(`The file is truncated at ${durationSec.toFixed(3)} s of ${expectedSec} s`);
  }
}

async function readPackets(track: InputTrack): Promise<EncodedPacket[]> {
  await assertCompleteTrack(track);
  const sink = new EncodedPacketSink(track);
  const packets: EncodedPacket[] = [];
  for await (const packet of sink.packets()) {
    packets.push(packet);
  }
  return packets;
}

export async function demuxSegment(filePath: string): Promise<DemuxedSegment> {
  const input = new Input({ source: new BufferSource(await readFile(filePath)), formats: [MP4] });
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    const audioTrack = await input.getPrimaryAudioTrack();
    if (videoTrack === null || audioTrack === null) {
      throw new Error("Expected one video track and one audio track");
    }
    const videoConfig = await videoTrack.getDecoderConfig();
    const audioConfig = await audioTrack.getDecoderConfig();
    if (videoConfig === null || audioConfig === null) {
      throw new Error("Expected H.264 video and AAC audio");
    }
    const videoPackets = await readPackets(videoTrack);
    const audioPackets = await readPackets(audioTrack);
    return { filePath, videoConfig, audioConfig, videoPackets, audioPackets };
  } catch (error) {
    throw new Error(
      `${filePath} is not a valid media segment (${getErrorMessage(error)}). Restore it from git, or delete it and run npm run media:encode.`,
      { cause: error },
    );
  } finally {
    input.dispose();
  }
}
