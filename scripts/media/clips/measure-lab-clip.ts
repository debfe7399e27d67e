import { z } from "zod";
import type { LabAnnotation } from "@/scripts/media/sources/practice-scripts";
import { convertPowerToDb, measureLoudnessDb, measurePower } from "@/scripts/media/speech/loudness";
import { measurePitchHz } from "@/scripts/media/speech/pitch";
import { getSignalRange } from "@/scripts/media/speech/signal";
import type { TimeRange } from "@/scripts/media/speech/speech";

const FRAME_STEP_SEC = 0.002;
/** Longer than two pitch periods and shorter than one cycle of a trill. */
const ENVELOPE_FRAME_SEC = 0.02;
const PITCH_FRAME_SEC = 0.04;
/** Part of each neighbouring vowel that is measured with an r or rr. */
const RHOTIC_MARGIN_SEC = 0.03;
/** A closure is a fall of the level by at least this much, followed by an equal rise. */
const MIN_CLOSURE_DEPTH_DB = 6;

export const labMeasurementSchema = z.object({
  loudnessDb: z.number(),
  /** `null` if the clip has no annotated r or rr. */
  closureCount: z.int().nullable(),
  vowels: z.array(z.object({ pitchHz: z.number(), levelDb: z.number() })),
});

export type LabMeasurement = z.infer<typeof labMeasurementSchema>;
export type VowelMeasurement = LabMeasurement["vowels"][number];

/** Returns overlapping frames of `frameSec` whose centres cover `range`. */
function sliceFrames(signal: Float32Array, range: TimeRange, frameSec: number): Float32Array[] {
  const frameCount = Math.ceil((range.endSec - range.startSec) / FRAME_STEP_SEC);
  return Array.from({ length: frameCount }, (_, index) => {
    const startSec = range.startSec + index * FRAME_STEP_SEC - frameSec / 2;
    return getSignalRange(signal, { startSec, endSec: startSec + frameSec });
  });
}

function applyHannWindow(frame: Float32Array): Float32Array {
  return frame.map((value, index) => value * Math.sin((Math.PI * index) / frame.length) ** 2);
}

function countClosures(signal: Float32Array, { startSec, endSec }: TimeRange): number {
  const range = { startSec: startSec - RHOTIC_MARGIN_SEC, endSec: endSec + RHOTIC_MARGIN_SEC };
  let closureCount = 0;
  let peakDb = -Infinity;
  let troughDb = -Infinity;
  for (const frame of sliceFrames(signal, range, ENVELOPE_FRAME_SEC)) {
    const levelDb = convertPowerToDb(measurePower(applyHannWindow(frame)));
    const isRelease = Math.min(peakDb, levelDb) - troughDb >= MIN_CLOSURE_DEPTH_DB;
    if (isRelease) {
      closureCount += 1;
    }
    if (isRelease || levelDb > peakDb) {
      peakDb = levelDb;
      troughDb = levelDb;
    }
    troughDb = Math.min(troughDb, levelDb);
  }
  return closureCount;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns the median pitch and the RMS level of `vowel`. */
function measureVowel(signal: Float32Array, vowel: TimeRange): VowelMeasurement {
  const pitchesHz = Float32Array.from(
    sliceFrames(signal, vowel, PITCH_FRAME_SEC),
    measurePitchHz,
  ).sort();
  return {
    pitchHz: Math.round(pitchesHz[Math.floor(pitchesHz.length / 2)]),
    levelDb: roundToTenth(convertPowerToDb(measurePower(getSignalRange(signal, vowel)))),
  };
}

export function measureLabClip(
  signal: Float32Array,
  { rhotic, vowels = [] }: LabAnnotation,
): LabMeasurement {
  return {
    loudnessDb: roundToTenth(measureLoudnessDb(signal)),
    closureCount: rhotic === undefined ? null : countClosures(signal, rhotic),
    vowels: vowels.map((vowel) => measureVowel(signal, vowel)),
  };
}
