import { type Course, getGlossRows, MAIN_SPEAKER_ID } from "@/scripts/media/sources/course";
import { getLineGlosses } from "@/scripts/media/sources/glosses";
import type { LabSetScript, VerbScript } from "@/scripts/media/sources/practice-scripts";
import { normalizeWord, splitWords } from "@/scripts/media/sources/spanish-text";
import { createLabWordRequest, createSpeechRequest } from "@/scripts/media/speech/requests";
import { getSoundSegmentId, getVerbSegmentId } from "./media-segment";
import { DRILL_PAUSE_SEC, type SegmentScript } from "./segment-script";
import { createDrillStage } from "./stage";

const PRACTICE_FILE_ID = "practice";

function buildVerbDrill(course: Course, verb: VerbScript): SegmentScript {
  return {
    id: getVerbSegmentId(verb.id),
    fileId: PRACTICE_FILE_ID,
    task: "conjugate",
    stage: createDrillStage("conjugate", [MAIN_SPEAKER_ID]),
    lines: verb.sentences.map((sentence) => ({
      request: createSpeechRequest(course, sentence, "normal"),
      leadIn: { pauseSec: DRILL_PAUSE_SEC, gapTask: "conjugate" },
      caption: {
        ...getLineGlosses(getGlossRows(course, "verbs"), sentence),
        es: sentence.es,
        ko: sentence.ko,
        patternWordIndices: [splitWords(sentence.es).map(normalizeWord).indexOf(sentence.form)],
      },
    })),
  };
}

/** Speaks the words of `labSet` three times: in order, reversed, and in order again. */
function buildSoundDrill(course: Course, labSet: LabSetScript): SegmentScript {
  const rounds = [labSet.words, [...labSet.words].reverse(), labSet.words];
  return {
    id: getSoundSegmentId(labSet.id),
    fileId: PRACTICE_FILE_ID,
    task: "contrast",
    stage: createDrillStage("contrast", [MAIN_SPEAKER_ID]),
    lines: rounds.flatMap((words) =>
      words.map((word, index) => ({
        request: createLabWordRequest(course, word),
        leadIn: { pauseSec: index === 0 ? 2 * DRILL_PAUSE_SEC : DRILL_PAUSE_SEC },
        caption: {
          ...getLineGlosses(getGlossRows(course, "sounds"), word),
          es: word.es,
          ko: word.ko,
        },
      })),
    ),
  };
}

export function buildPracticeSegmentScripts(course: Course): SegmentScript[] {
  return [
    ...course.verbs.map((verb) => buildVerbDrill(course, verb)),
    ...course.labSets.map((labSet) => buildSoundDrill(course, labSet)),
  ];
}
