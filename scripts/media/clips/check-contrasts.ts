import { assertNoProblems } from "@/scripts/lib/errors";
import type { LabSetScript } from "@/scripts/media/sources/practice-scripts";
import { formatSourceMessage } from "@/scripts/media/sources/source-file";
import { TARGET_LOUDNESS_DB } from "@/scripts/media/speech/loudness";
import { getStressIndex, splitSyllables } from "@/src/lib/rules/syllables";
import type { Contrast } from "@/src/lib/schemas/content";
import { getLabFileName } from "./lab-clips";
import type { LabMeasurement, VowelMeasurement } from "./measure-lab-clip";

const MIN_TRILL_CLOSURE_COUNT = 2;
const MAX_LOUDNESS_ERROR_DB = 1;
const MIN_STRESS_MARGIN_SEMITONES = 1;
const MIN_STRESS_MARGIN_DB = 1;

function checkLoudness(loudnessDb: number): string[] {
  return Math.abs(loudnessDb - TARGET_LOUDNESS_DB) <= MAX_LOUDNESS_ERROR_DB
    ? []
    : [`expected a loudness of ${TARGET_LOUDNESS_DB} dBFS, measured ${loudnessDb}`];
}

function checkClosures(word: string, closureCount: number | null): string[] {
  if (closureCount === null) {
    return ["expected a rhotic range in lab-annotations.yaml"];
  }
  if (word.includes("rr")) {
    return closureCount >= MIN_TRILL_CLOSURE_COUNT
      ? []
      : [`expected at least ${MIN_TRILL_CLOSURE_COUNT} closures in rr, measured ${closureCount}`];
  }
  return closureCount === 1 ? [] : [`expected 1 closure in r, measured ${closureCount}`];
}

/**
 * Checks that the stressed vowel is the highest and the loudest of `word`. Two words that pass with
 * different stress therefore differ in the right direction.
 */
function checkStress(word: string, vowels: VowelMeasurement[]): string[] {
  if (vowels.length !== splitSyllables(word).length) {
    return ["expected one vowel range per syllable in lab-annotations.yaml"];
  }
  const stressed = vowels[getStressIndex(word)];
  const others = vowels.filter((vowel) => vowel !== stressed);
  const marginSemitones =
    12 * Math.log2(stressed.pitchHz / Math.max(...others.map((vowel) => vowel.pitchHz)));
  const marginDb = stressed.levelDb - Math.max(...others.map((vowel) => vowel.levelDb));
  if (marginSemitones >= MIN_STRESS_MARGIN_SEMITONES && marginDb >= MIN_STRESS_MARGIN_DB) {
    return [];
  }
  return [
    `expected the stressed vowel ${MIN_STRESS_MARGIN_SEMITONES} semitone and ${MIN_STRESS_MARGIN_DB} dB above the others, ` +
      `measured ${marginSemitones.toFixed(1)} semitones and ${marginDb.toFixed(1)} dB`,
  ];
}

/** Returns the ways in which a clip of `word` fails to carry `contrast`. */
export function checkContrast(
  word: string,
  contrast: Contrast,
  measurement: LabMeasurement,
): string[] {
  const hasRhotic = contrast === "r_rr" && word.includes("r");
  return [
    ...checkLoudness(measurement.loudnessDb),
    ...(hasRhotic ? checkClosures(word, measurement.closureCount) : []),
    ...(contrast === "stress" ? checkStress(word, measurement.vowels) : []),
  ];
}

/** Throws unless every clip of `labSets` carries its contrast. `measurements` is by file name. */
export function assertContrasts(
  labSets: LabSetScript[],
  measurements: Record<string, LabMeasurement>,
): void {
  const problems = labSets.flatMap(({ contrast, words, distractors }) => {
    const clips = [
      ...[...words, ...distractors].map((word) => ({ word, fileName: getLabFileName(word, "mx") })),
      ...words.map((word) => ({ word, fileName: getLabFileName(word, "es") })),
    ];
    return clips.flatMap(({ word, fileName }) =>
      checkContrast(word.es, contrast, measurements[fileName]).map((problem) =>
        formatSourceMessage(word, `${fileName}: ${problem}`),
      ),
    );
  });
  assertNoProblems(problems);
}
