import { hashJson } from "@/scripts/lib/hash";
import type { Course } from "@/scripts/media/sources/course";
import type { LabAnnotation, LabWordScript } from "@/scripts/media/sources/practice-scripts";
import { decodeAudioFile } from "@/scripts/media/speech/decode-audio";
import { TARGET_LOUDNESS_DB } from "@/scripts/media/speech/loudness";
import { synthesizeSpainWord } from "@/scripts/media/speech/pico";
import { getRecordingPath, hasRecording } from "@/scripts/media/speech/recording";
import { createLabWordRequest } from "@/scripts/media/speech/requests";
import { decodePcm, quantizeSignal } from "@/scripts/media/speech/signal";
import { getSampleIndex, type PhoneTiming, shiftTimeRange } from "@/scripts/media/speech/speech";
import { hashSpeechRequest, synthesizeLine } from "@/scripts/media/speech/synthesize-line";
import { applyTrill } from "@/scripts/media/speech/trill";
import type { Contrast } from "@/src/lib/schemas/content";
import { addClip, CLIP_ENCODER_ARGS, CLIP_PADDING_SEC, type ClipSet, encodeClip } from "./clip";
import { enhanceContrast } from "./enhance-contrast";
import { type LabMeasurement, measureLabClip } from "./measure-lab-clip";

/** Increment after a change to the Lab's processing or measurement, so that its clips are rebuilt. */
const LAB_PROCESSING_VERSION = 1;
const LAB_SETTINGS = [LAB_PROCESSING_VERSION, TARGET_LOUDNESS_DB, CLIP_ENCODER_ARGS];

type Accent = "mx" | "es";
type LabWord = Pick<LabWordScript, "id" | "es">;
export type LabClipSet = ClipSet<LabMeasurement>;

export function getLabFileName(word: LabWord, accent: Accent): string {
  return `${word.id}_${accent}.m4a`;
}

/** Returns the authored annotation of a clip, with times counted from the end of its padding. */
function getAnnotation(course: Course, word: LabWord, accent: Accent): LabAnnotation {
  const { markup, rhotic, fricative, vowels } = course.labAnnotations[`${word.id}_${accent}`] ?? {};
  return {
    markup,
    rhotic: rhotic === undefined ? undefined : shiftTimeRange(rhotic, -CLIP_PADDING_SEC),
    fricative: fricative === undefined ? undefined : shiftTimeRange(fricative, -CLIP_PADDING_SEC),
    vowels: vowels?.map((vowel) => shiftTimeRange(vowel, -CLIP_PADDING_SEC)),
  };
}

function annotatePhones(phones: PhoneTiming[], contrast: Contrast): LabAnnotation {
  return {
    rhotic: contrast === "r_rr" ? phones.find(({ symbol }) => /^rr?$/.test(symbol)) : undefined,
    vowels: contrast === "stress" ? phones.filter(({ symbol }) => /^[aeiou]$/.test(symbol)) : [],
  };
}

/** Encodes `samples` to `filePath`, and measures what that file decodes to. */
async function encodeLabClip(
  samples: Int16Array,
  annotation: LabAnnotation,
  filePath: string,
): Promise<LabMeasurement> {
  await encodeClip(samples, filePath);
  const decoded = await decodeAudioFile(filePath);
  return measureLabClip(decoded.subarray(getSampleIndex(CLIP_PADDING_SEC)), annotation);
}

/** Adds `word` in the main voice to `clips`, and returns its asset path. */
export function addMexicoClip(
  clips: LabClipSet,
  course: Course,
  word: LabWord,
  contrast: Contrast,
): string {
  const request = createLabWordRequest(course, word);
  const recordingAnnotation = getAnnotation(course, word, "mx");
  return addClip(clips, {
    fileName: getLabFileName(word, "mx"),
    hash: hashJson([LAB_SETTINGS, hashSpeechRequest(request), contrast, recordingAnnotation]),
    build: async (filePath) => {
      const { samples, phones } = await synthesizeLine(request);
      if (hasRecording(getRecordingPath(request))) {
        return encodeLabClip(samples, recordingAnnotation, filePath);
      }
      const annotation = annotatePhones(phones, contrast);
      const enhanced = enhanceContrast(
        decodePcm(Buffer.copyBytesFrom(samples)),
        word.es,
        annotation,
      );
      return encodeLabClip(quantizeSignal(enhanced), annotation, filePath);
    },
  });
}

/** Adds `word` in the Castilian voice to `clips`, and returns its asset path. */
export function addSpainClip(clips: LabClipSet, course: Course, word: LabWord): string {
  const annotation = getAnnotation(course, word, "es");
  return addClip(clips, {
    fileName: getLabFileName(word, "es"),
    hash: hashJson([LAB_SETTINGS, word.es, annotation]),
    build: async (filePath) => {
      const signal = await synthesizeSpainWord(annotation.markup ?? word.es);
      if (annotation.rhotic !== undefined && word.es.includes("rr")) {
        applyTrill(signal, annotation.rhotic);
      }
      const enhanced = enhanceContrast(signal, word.es, annotation);
      return encodeLabClip(quantizeSignal(enhanced), annotation, filePath);
    },
  });
}
