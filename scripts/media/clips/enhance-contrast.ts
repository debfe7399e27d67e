import type { LabAnnotation } from "@/scripts/media/sources/practice-scripts";
import { normalizeLoudness } from "@/scripts/media/speech/loudness";
import { applyGainCurve } from "@/scripts/media/speech/signal";
import { SAMPLE_RATE, type TimeRange } from "@/scripts/media/speech/speech";
import { getStressIndex, splitSyllables } from "@/src/lib/rules/syllables";

/** Both voices start a word loudly, even if its stress comes later. */
const PRETONIC_GAIN_DB = -8;
const POSTTONIC_GAIN_DB = -4;
/** The Spain voice's [θ] and [f] are about 40 dB below its vowels. */
const FRICATIVE_GAIN_DB = 13;
/** Fraction of a range over which its gain ramps from or to 0 dB. */
const RAMP_FRACTION = 0.15;

function getRampLevel(position: number): number {
  return Math.min(1, position / RAMP_FRACTION);
}

function attenuateUnstressedSyllables(
  signal: Float32Array,
  vowels: TimeRange[],
  stressIndex: number,
): void {
  const { startSec, endSec } = vowels[stressIndex];
  if (stressIndex > 0) {
    const range = { startSec: 0, endSec: startSec };
    applyGainCurve(signal, range, (position) => PRETONIC_GAIN_DB * getRampLevel(1 - position));
  }
  if (stressIndex < vowels.length - 1) {
    const range = { startSec: endSec, endSec: signal.length / SAMPLE_RATE };
    applyGainCurve(signal, range, (position) => POSTTONIC_GAIN_DB * getRampLevel(position));
  }
}

/** Returns `signal`, which is `word`, with the annotated stress and fricative made louder. */
export function enhanceContrast(
  signal: Float32Array,
  word: string,
  { vowels = [], fricative }: LabAnnotation,
): Float32Array {
  const enhanced = signal.slice();
  if (vowels.length === splitSyllables(word).length) {
    attenuateUnstressedSyllables(enhanced, vowels, getStressIndex(word));
  }
  if (fricative !== undefined) {
    applyGainCurve(
      enhanced,
      fricative,
      (position) => FRICATIVE_GAIN_DB * getRampLevel(Math.min(position, 1 - position)),
    );
  }
  return normalizeLoudness(enhanced);
}
