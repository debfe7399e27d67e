import type { Voice } from "@/scripts/media/sources/cast-script";
import type { Respellings } from "@/scripts/media/sources/field-schemas";

export const SAMPLE_RATE = 24_000;

export const PACES = ["slow", "normal", "fast"] as const;

export type Pace = (typeof PACES)[number];

export type SpeechRequest = {
  /** One or more sentences. Brackets are ignored. */
  text: string;
  voice: Voice;
  pace: Pace;
  respellings: Respellings;
  /** "file:line" of `text`, for error messages. */
  location: string;
};

export type TimeRange = { startSec: number; endSec: number };

/** `text` is the written word with its punctuation. */
type WordTiming = TimeRange & { text: string };

export type PhoneTiming = TimeRange & {
  /**
   * Vowels: a e i o u. Glides: j w. Consonants: b bh c ch d dh f g gh k l ll m n ni p r rr s sh t
   * v x y; c sounds as s. A pause has no phone.
   */
  symbol: string;
  wordIndex: number;
  /** Index of the phone's syllable in its word. */
  syllableIndex: number;
  isStressed: boolean;
};

export type Speech = {
  /** Mono, at `SAMPLE_RATE`, without leading or trailing silence. */
  samples: Int16Array;
  /** One per whitespace-separated word of the text. */
  words: WordTiming[];
  phones: PhoneTiming[];
};

export function getSampleIndex(timeSec: number): number {
  return Math.round(timeSec * SAMPLE_RATE);
}

export function shiftTimeRange<Range extends TimeRange>(range: Range, offsetSec: number): Range {
  return { ...range, startSec: range.startSec + offsetSec, endSec: range.endSec + offsetSec };
}
