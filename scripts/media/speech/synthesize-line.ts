import { hashJson } from "@/scripts/lib/hash";
import { splitSentences, splitWords } from "@/scripts/media/sources/spanish-text";
import { applyRespellings, countSpokenWords, getWordPhones } from "./pronunciation";
import { getRecordingPath, hashRecording, hasRecording, loadRecording } from "./recording";
import { quantizeSignal } from "./signal";
import type { Speech, SpeechRequest } from "./speech";
import { PACE_SETTINGS, synthesizeSentence } from "./synthesize-sentence";
import { appendUtterance, createEmptyUtterance, type Utterance } from "./utterance";

/** Increment after a change to the signal processing, so that all speech is encoded again. */
const PROCESSING_VERSION = 1;

function listSpokenSentences({ text, respellings }: SpeechRequest): string[] {
  return splitSentences(text).map((sentence) => applyRespellings(sentence, respellings));
}

async function createUtterance(request: SpeechRequest): Promise<Utterance> {
  const { text, voice, pace } = request;
  const recordingPath = getRecordingPath(request);
  if (hasRecording(recordingPath)) {
    return loadRecording(recordingPath, text);
  }
  let line = createEmptyUtterance();
  for (const sentence of listSpokenSentences(request)) {
    const { signal, phones } = await synthesizeSentence(sentence, voice, pace);
    const wordOffset = countSpokenWords(line.phones);
    line = appendUtterance(line, PACE_SETTINGS[pace].sentencePauseSec, {
      signal,
      phones: phones.map((phone) => ({ ...phone, wordIndex: phone.wordIndex + wordOffset })),
    });
  }
  return line;
}

/**
 * Returns the speech of `request`: its studio recording if there is one, otherwise its synthesis.
 * Safe to call concurrently; each call runs one process at a time. Errors start with
 * `request.location`.
 */
export async function synthesizeLine(request: SpeechRequest): Promise<Speech> {
  const { signal, phones } = await createUtterance(request).catch((error: Error) => {
    throw new Error(`${request.location}: ${error.message}`);
  });
  const words = splitWords(request.text).map((text, wordIndex) => {
    const wordPhones = getWordPhones(phones, wordIndex);
    return {
      text,
      startSec: wordPhones[0].startSec,
      endSec: wordPhones[wordPhones.length - 1].endSec,
    };
  });
  return { samples: quantizeSignal(signal), words, phones };
}

/** Returns a hash that changes whenever `synthesizeLine(request)` would. Needs no voice or tool. */
export function hashSpeechRequest(request: SpeechRequest): string {
  const { text, voice, pace } = request;
  const recordingPath = getRecordingPath(request);
  const source = hasRecording(recordingPath)
    ? hashRecording(recordingPath)
    : [listSpokenSentences(request), voice, PACE_SETTINGS[pace]];
  return hashJson([PROCESSING_VERSION, splitWords(text), source]);
}
