import { splitSentences, splitWords } from "@/scripts/media/sources/spanish-text";
import { hashJson } from "./hash";
import { applyRespellings, getWordPhones } from "./pronunciation";
import { getRecordingPath, hashRecording, hasRecording, loadRecording } from "./recording";
import type { Utterance } from "./rhvoice";
import { concatenateSignals, quantizeSignal } from "./signal";
import {
  getSampleIndex,
  type Pace,
  SAMPLE_RATE,
  shiftTimeRange,
  type Speech,
  type SpeechRequest,
} from "./speech";
import { synthesizeSentence } from "./synthesize-sentence";

/** Increment after a change to rates or signal processing, so that all speech is encoded again. */
const PROCESSING_VERSION = 1;

const SENTENCE_PAUSE_SEC_BY_PACE: Record<Pace, number> = { slow: 0.45, normal: 0.28, fast: 0.14 };

function appendUtterance(first: Utterance, second: Utterance, pauseSec: number): Utterance {
  const pause = new Float32Array(getSampleIndex(pauseSec));
  const offsetSec = (first.signal.length + pause.length) / SAMPLE_RATE;
  const wordOffset = first.phones[first.phones.length - 1].wordIndex + 1;
  const shiftedPhones = second.phones.map((phone) => ({
    ...shiftTimeRange(phone, offsetSec),
    wordIndex: phone.wordIndex + wordOffset,
  }));
  return {
    signal: concatenateSignals([first.signal, pause, second.signal]),
    phones: [...first.phones, ...shiftedPhones],
  };
}

async function createUtterance(request: SpeechRequest): Promise<Utterance> {
  const { text, voice, pace, respellings } = request;
  const recordingPath = getRecordingPath(request);
  if (hasRecording(recordingPath)) {
    return loadRecording(recordingPath, text);
  }
  const utterances: Utterance[] = [];
  for (const sentence of splitSentences(
    applyRespellings(splitWords(text).join(" "), respellings),
  )) {
    utterances.push(await synthesizeSentence(sentence, voice, pace));
  }
  return utterances.reduce((line, sentence) =>
    appendUtterance(line, sentence, SENTENCE_PAUSE_SEC_BY_PACE[pace]),
  );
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
  const { text, voice, pace, respellings } = request;
  const recordingPath = getRecordingPath(request);
  const source = hasRecording(recordingPath)
    ? hashRecording(recordingPath)
    : [applyRespellings(splitWords(text).join(" "), respellings), voice, pace];
  return hashJson([PROCESSING_VERSION, splitWords(text), source]);
}
