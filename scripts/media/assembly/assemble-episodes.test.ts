import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, expect, test } from "@jest/globals";
import { SEGMENT_DIRECTORY } from "@/scripts/media/directories";
import { assembleEpisodes } from "./assemble-episodes";
import { demuxSegment } from "./demux-segment";
import type { EditList } from "./edit-lists";

const EDIT_LIST: EditList = [
  ["first", 50],
  ["second", 40],
];
let directory: string;
let secondPath: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "assembly-"));
  secondPath = path.join(directory, "second.mp4");
  copyFileSync(path.join(SEGMENT_DIRECTORY, "01-recall-1.mp4"), path.join(directory, "first.mp4"));
  copyFileSync(path.join(SEGMENT_DIRECTORY, "01-dialogue-1.mp4"), secondPath);
});
afterEach(() => rmSync(directory, { recursive: true }));

async function assembleEpisode(editList = EDIT_LIST) {
  await assembleEpisodes({ episode: editList }, directory, path.join(directory, "episodes"));
  return demuxSegment(path.join(directory, "episodes/episode.mp4"));
}

test("each segment starts with a keyframe at its planned time", async () => {
  const { videoPackets } = await assembleEpisode();
  const keyframes = videoPackets.filter((packet) => packet.type === "key");
  expect(keyframes.map((packet) => packet.timestamp)).toEqual([0, 6.4]);
});

test("audio and video end together", async () => {
  const { videoPackets, audioPackets } = await assembleEpisode();
  for (const packets of [videoPackets, audioPackets]) {
    const { timestamp, duration } = packets[packets.length - 1];
    expect(timestamp + duration).toBeCloseTo(90 * 0.128, 3);
  }
});

test("the audio of a later segment keeps its offset from that segment's start", async () => {
  const source = (await demuxSegment(secondPath)).audioPackets[70];
  const { audioPackets } = await assembleEpisode();
  const copy = audioPackets.find((packet) => Buffer.compare(packet.data, source.data) === 0);
  expect(copy?.timestamp).toBeCloseTo(6.4 + source.timestamp, 3);
});

test("an episode is assembled again after one of its segments changed", async () => {
  const before = await assembleEpisode();
  copyFileSync(path.join(SEGMENT_DIRECTORY, "01-pattern-1.mp4"), secondPath);
  const after = await assembleEpisode();
  expect(after.videoPackets[50].byteLength).toBeLessThan(before.videoPackets[50].byteLength);
});

test("segments with different decoder configurations are rejected", async () => {
  const bytes = readFileSync(secondPath);
  const levelOffset = bytes.indexOf("avcC") + 7;
  bytes[levelOffset] += 1;
  writeFileSync(secondPath, bytes);
  await expect(assembleEpisode()).rejects.toThrow("different decoder configurations");
});

test("a corrupt segment is an error that names its file", async () => {
  writeFileSync(secondPath, "not a video");
  await expect(assembleEpisode()).rejects.toThrow("second.mp4 is not a valid media segment");
});

test("a truncated segment is an error that names its file and the cause", async () => {
  writeFileSync(secondPath, readFileSync(secondPath).subarray(0, -100));
  await expect(assembleEpisode()).rejects.toThrow(/second\.mp4 .* truncated/);
});

test("a missing segment is an error that names its file", async () => {
  rmSync(secondPath);
  await expect(assembleEpisode()).rejects.toThrow("second.mp4 is missing");
});

test("an edit longer than its segment is rejected", async () => {
  await expect(assembleEpisode([["first", 9999]])).rejects.toThrow("expected at least 9999");
});
