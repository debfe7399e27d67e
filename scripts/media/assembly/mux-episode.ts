import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from "mediabunny";
import { AUDIO_PACKETS_PER_FRAME, convertFramesToSec } from "@/scripts/media/video/format";
import type { DemuxedSegment } from "./demux-segment";

export type Edit = { segment: DemuxedSegment; frameCount: number };

const VIDEO_PACKET_SEC = convertFramesToSec(1);
const AUDIO_PACKET_SEC = VIDEO_PACKET_SEC / AUDIO_PACKETS_PER_FRAME;

function getVideoPackets({ segment, frameCount }: Edit): EncodedPacket[] {
  if (frameCount > segment.videoPackets.length) {
    throw new Error(
      `${segment.filePath} has ${segment.videoPackets.length} frames, expected at least ${frameCount}`,
    );
  }
  return segment.videoPackets.slice(0, frameCount);
}

function getAudioPackets({ segment, frameCount }: Edit): EncodedPacket[] {
  return segment.audioPackets.slice(1, 1 + frameCount * AUDIO_PACKETS_PER_FRAME);
}

function retimePacket(packet: EncodedPacket, index: number, durationSec: number): EncodedPacket {
  return new EncodedPacket(packet.data, packet.type, index * durationSec, durationSec);
}

/** Returns an MP4 file that plays `edits` in order. Packets are copied, not re-encoded. */
export async function muxEpisode(edits: Edit[]): Promise<Uint8Array> {
  const target = new BufferTarget();
  // Episodes are local files, so their index can come last. Fast start would build it repeatedly.
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  const videoSource = new EncodedVideoPacketSource("avc");
  const audioSource = new EncodedAudioPacketSource("aac");
  output.addVideoTrack(videoSource);
  output.addAudioTrack(audioSource, { languageCode: "spa" });
  output.setMetadataTags({ creationTime: null });
  await output.start();

  const { videoConfig, audioConfig, audioPackets } = edits[0].segment;
  const [firstFrame, ...otherFrames] = edits.flatMap(getVideoPackets);
  await videoSource.add(retimePacket(firstFrame, 0, VIDEO_PACKET_SEC), {
    decoderConfig: videoConfig,
  });
  // The negative timestamp makes the muxer exclude the priming packet from playback.
  await audioSource.add(retimePacket(audioPackets[0], -1, AUDIO_PACKET_SEC), {
    decoderConfig: audioConfig,
  });

  const audio = edits.flatMap(getAudioPackets);
  for (let index = 0; index < audio.length; index++) {
    const frameIndex = index / AUDIO_PACKETS_PER_FRAME;
    if (frameIndex > 0 && Number.isInteger(frameIndex)) {
      await videoSource.add(
        retimePacket(otherFrames[frameIndex - 1], frameIndex, VIDEO_PACKET_SEC),
      );
    }
    await audioSource.add(retimePacket(audio[index], index, AUDIO_PACKET_SEC));
  }

  await output.finalize();
  if (target.buffer === null) {
    throw new Error("The muxer produced no output");
  }
  return new Uint8Array(target.buffer);
}
