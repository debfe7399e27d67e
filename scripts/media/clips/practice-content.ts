import type { Course } from "@/scripts/media/sources/course";
import { removeBrackets, splitTextParts } from "@/scripts/media/sources/spanish-text";
import { createLabWordRequest, createSpeechRequest } from "@/scripts/media/speech/requests";
import { getStressIndex, splitSyllables } from "@/src/lib/rules/syllables";
import type {
  ContrastSet,
  PronWord,
  ReadingRule,
  Verb,
  VerbSentence,
} from "@/src/lib/schemas/content";
import { addSpeechClip, type ClipSet } from "./clip";
import { addMexicoClip, addSpainClip, type LabClipSet } from "./lab-clips";

/** Spellings that are [s] in Mexico and [θ] in Spain. */
const THETA_SPELLING_PATTERN = /z|c[eiéí]/;

export function buildPronWords(course: Course, clips: LabClipSet): PronWord[] {
  return course.labSets.flatMap((labSet) =>
    labSet.words.map((word) => ({
      id: word.id,
      spelling: word.es,
      stressIndex: getStressIndex(word.es),
      contrast: labSet.contrast,
      noteKo: word.noteKo,
      audioMx: addMexicoClip(clips, course, word, labSet.contrast),
      audioEs: addSpainClip(clips, course, word),
      syllables: splitSyllables(word.es),
      meaningKo: word.ko,
      contrastSetId: labSet.id,
      hasAccentDifference: THETA_SPELLING_PATTERN.test(word.es),
    })),
  );
}

export function buildContrastSets(course: Course, clips: LabClipSet): ContrastSet[] {
  return course.labSets.map(({ id, contrast, noteKo, distractors }) => ({
    id,
    noteKo,
    distractors: distractors.map((word) => ({
      id: word.id,
      spelling: word.es,
      meaningKo: word.ko,
      audioMx: addMexicoClip(clips, course, word, contrast),
    })),
  }));
}

export function buildReadingRules(course: Course, clips: ClipSet): ReadingRule[] {
  return course.readingRules.map((rule) => ({
    ...rule,
    examples: rule.examples.map((example, index) => ({
      es: removeBrackets(example.es),
      ko: example.ko,
      parts: splitTextParts(example.es, "inside"),
      audio: addSpeechClip(clips, `${rule.id}_${index + 1}`, createLabWordRequest(course, example)),
    })),
  }));
}

export function buildVerbs(course: Course): Verb[] {
  return course.verbs.map(({ id, meaningKo, isRegular, noteKo }) => ({
    id,
    meaningKo,
    isRegular,
    noteKo,
  }));
}

export function buildVerbSentences(course: Course, clips: ClipSet): VerbSentence[] {
  return course.verbs.flatMap((verb) =>
    verb.sentences.map((sentence) => {
      const id = `${verb.id}_${sentence.subject}`;
      return {
        id,
        verb: verb.id,
        subject: sentence.subject,
        sentenceEs: sentence.es,
        form: sentence.form,
        meaningKo: sentence.ko,
        audio: addSpeechClip(clips, id, createSpeechRequest(course, sentence, "normal")),
        formParts: splitTextParts(sentence.markedForm, "inside"),
      };
    }),
  );
}
