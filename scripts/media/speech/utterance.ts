import { concatenateSignals, fadeEdges, getSignalRange } from "./signal";
import { getSampleIndex, type PhoneTiming, SAMPLE_RATE, shiftTimeRange } from "./speech";

/** Audio kept on each side of a phrase, for the onset and decay of its outer phones. */
const PHRASE_MARGIN_SEC = 0.025;

/** Speech during processing. `signal` is mono at `SAMPLE_RATE`, from -1 to 1. */
export type Utterance = { signal: Float32Array; phones: PhoneTiming[] };

/** The phones between two pauses. Its time range includes `PHRASE_MARGIN_SEC`. */
type Phrase = { startSec: number; endSec: number; phones: PhoneTiming[] };

/** Returns `first`, then `pauseSec` of digital zero, then `second`. An empty `first` gets no pause. */
export function appendUtterance(first: Utterance, pauseSec: number, second: Utterance): Utterance {
  const pause = new Float32Array(first.signal.length === 0 ? 0 : getSampleIndex(pauseSec));
  const offsetSec = (first.signal.length + pause.length) / SAMPLE_RATE;
  return {
    signal: concatenateSignals([first.signal, pause, second.signal]),
    phones: [...first.phones, ...second.phones.map((phone) => shiftTimeRange(phone, offsetSec))],
  };
}

export function createEmptyUtterance(): Utterance {
  return { signal: new Float32Array(), phones: [] };
}

function groupPhrases(phones: PhoneTiming[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const phone of phones) {
    const startSec = Math.max(0, phone.startSec - PHRASE_MARGIN_SEC);
    const endSec = phone.endSec + PHRASE_MARGIN_SEC;
    const lastPhrase = phrases.at(-1);
    if (lastPhrase !== undefined && startSec <= lastPhrase.endSec) {
      lastPhrase.endSec = endSec;
      lastPhrase.phones.push(phone);
    } else {
      phrases.push({ startSec, endSec, phones: [phone] });
    }
  }
  return phrases;
}

/**
 * Removes the leading and trailing pause of `utterance`, fades each phrase, and replaces each inner
 * pause by at most `maxPauseSec` of digital zero.
 */
export function trimPauses({ signal, phones }: Utterance, maxPauseSec: number): Utterance {
  let trimmed = createEmptyUtterance();
  let previousEndSec = 0;
  for (const phrase of groupPhrases(phones)) {
    trimmed = appendUtterance(trimmed, Math.min(maxPauseSec, phrase.startSec - previousEndSec), {
      signal: fadeEdges(getSignalRange(signal, phrase)),
      phones: phrase.phones.map((phone) => shiftTimeRange(phone, -phrase.startSec)),
    });
    previousEndSec = phrase.endSec;
  }
  return trimmed;
}
