import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { hashBytes, hashJson } from "@/scripts/lib/hash";
import { RECORDINGS_DIRECTORY } from "@/scripts/media/directories";
import { createSlug, normalizeWord, splitWords } from "@/scripts/media/sources/spanish-text";
import { decodeAudioFile } from "./decode-audio";
import { normalizeLoudness } from "./loudness";
import { getSampleIndex, type SpeechRequest, type TimeRange } from "./speech";
import { trimPauses, type Utterance } from "./utterance";

/** Returns the path, without the extension, of the recording that would replace `request`. */
export function getRecordingPath({ text, voice, pace }: SpeechRequest): string {
  // The hash distinguishes texts that differ only in accents or punctuation.
  const fileName = `${createSlug(text)}_${hashJson(splitWords(text)).slice(0, 4)}`;
  return path.join(RECORDINGS_DIRECTORY, voice.id, pace, fileName);
}

export function hasRecording(recordingPath: string): boolean {
  return existsSync(`${recordingPath}.wav`);
}

/** Parses an Audacity label export, which must have one region label for each of `words`. */
export function parseWordLabels(filePath: string, labels: string, words: string[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const [rowIndex, row] of labels.normalize("NFC").split("\n").entries()) {
    // A row that starts with a backslash holds the frequency range of the previous label.
    if (row.trim() === "" || row.startsWith("\\")) {
      continue;
    }
    const location = `${filePath}:${rowIndex + 1}`;
    const [start, end = "", label = ""] = row.split("\t");
    const [startSec, endSec] = [start, end].map((time) => Number(time.replace(",", ".")));
    if (!(startSec >= (ranges.at(-1)?.endSec ?? 0) && endSec > startSec)) {
      throw new Error(
        `${location}: Expected "start<TAB>end<TAB>word" for a region after the previous one`,
      );
    }
    const expectedWord = words.at(ranges.length);
    if (expectedWord !== undefined && normalizeWord(label) !== normalizeWord(expectedWord)) {
      throw new Error(
        `${location}: Expected the label "${expectedWord}", received "${label.trim()}"`,
      );
    }
    ranges.push({ startSec, endSec });
  }
  if (ranges.length !== words.length) {
    throw new Error(`${filePath}:1: Expected ${words.length} labels, received ${ranges.length}`);
  }
  return ranges;
}

function readLabelFile(recordingPath: string): string {
  if (!existsSync(`${recordingPath}.txt`)) {
    throw new Error(`${recordingPath}.wav needs its word timings in ${recordingPath}.txt`);
  }
  return new TextDecoder().decode(readFileSync(`${recordingPath}.txt`));
}

export function hashRecording(recordingPath: string): string {
  return hashJson([hashBytes(readFileSync(`${recordingPath}.wav`)), readLabelFile(recordingPath)]);
}

/**
 * Returns a studio recording of `text`, trimmed and at the course's loudness. Labels time words,
 * not phones, so each word is reported as one open vowel for the lip movement.
 */
export async function loadRecording(recordingPath: string, text: string): Promise<Utterance> {
  const labelPath = `${recordingPath}.txt`;
  const ranges = parseWordLabels(labelPath, readLabelFile(recordingPath), splitWords(text));
  const signal = await decodeAudioFile(`${recordingPath}.wav`);
  if (ranges.some((range) => getSampleIndex(range.endSec) > signal.length + 1)) {
    throw new Error(`${labelPath}:${ranges.length}: The label ends after the end of the recording`);
  }
  const phones = ranges.map((range, wordIndex) => ({
    ...range,
    symbol: "a",
    wordIndex,
    syllableIndex: 0,
    isStressed: false,
  }));
  const trimmed = trimPauses({ signal, phones }, Infinity);
  return { ...trimmed, signal: normalizeLoudness(trimmed.signal) };
}
