import {
  contrastSchema,
  type Contrast,
  type ContrastSet,
  type PronWord,
} from "@/src/lib/schemas/content";
import type { Question } from "./quiz";
import { drawIndex, drawItems, shuffleItems, type RandomSource } from "./random";

const TARGET_COUNTS: Record<Contrast, number> = { r_rr: 3, stress: 3, number: 2, other: 2 };

/** The choices of a position question: which of its two clips hold the target. */
export const POSITION_CHOICES = ["first", "second", "both"] as const;

/** A lab word, or a distractor that has no card. */
type VoicedWord = ContrastSet["distractors"][number];

export type LabPrompt = {
  /** Asks which word was played, which syllable was stressed, or where the target occurred. */
  kind: "word" | "syllable" | "position";
  target: PronWord;
  playedWords: VoicedWord[];
  /** For each incorrect choice, at its index, the word that the target was confused with. */
  confusedWords: VoicedWord[];
};

export type LabQuestion = Question<LabPrompt>;

/** Returns a key that is equal for spellings that sound the same in Mexico. */
export function getMexicanSoundKey(spelling: string): string {
  return spelling
    .replace(/z|c(?=[eiéí])/g, "s")
    .replace(/v/g, "b")
    .replace(/ll/g, "y")
    .replace(/(?<!c)h/g, "");
}

function areHomophones(first: VoicedWord, second: VoicedWord): boolean {
  return (
    first.id !== second.id &&
    getMexicanSoundKey(first.spelling) === getMexicanSoundKey(second.spelling)
  );
}

/** True for caza, which differs from casa only in the accent that the quiz never plays. */
function isDistinctOnlyInSpain(word: PronWord, words: PronWord[]): boolean {
  return word.hasAccentDifference && words.some((other) => areHomophones(word, other));
}

function removeAccentMark(syllable: string): string {
  return syllable.normalize("NFD").replace("\u0301", "").normalize("NFC");
}

function buildWordQuestion(
  target: PronWord,
  candidates: VoicedWord[],
  random: RandomSource,
): LabQuestion {
  const distinctWords = candidates.filter((word) => !areHomophones(word, target));
  const choiceWords = shuffleItems(distinctWords, random);
  return {
    prompt: { kind: "word", target, playedWords: [target], confusedWords: choiceWords },
    choices: choiceWords.map((word) =>
      target.contrast === "number" ? word.meaningKo : word.spelling,
    ),
    correctIndex: choiceWords.indexOf(target),
  };
}

/** `setWords` must hold one word for each stress position of `target`. */
function buildSyllableQuestion(target: PronWord, setWords: PronWord[]): LabQuestion {
  const confusedWords = [...setWords].sort(
    (first, second) => first.stressIndex - second.stressIndex,
  );
  return {
    prompt: { kind: "syllable", target, playedWords: [target], confusedWords },
    choices: target.syllables.map(removeAccentMark),
    correctIndex: target.stressIndex,
  };
}

function buildPositionQuestion(
  target: PronWord,
  setWords: PronWord[],
  random: RandomSource,
): LabQuestion {
  const [contrastWord] = setWords.filter((word) => word !== target);
  const correctIndex = drawIndex(POSITION_CHOICES.length, random);
  const playedWordsByPosition = {
    first: [target, contrastWord],
    second: [contrastWord, target],
    both: [target, target],
  };
  return {
    prompt: {
      kind: "position",
      target,
      playedWords: playedWordsByPosition[POSITION_CHOICES[correctIndex]],
      confusedWords: POSITION_CHOICES.map(() => contrastWord),
    },
    choices: [...POSITION_CHOICES],
    correctIndex,
  };
}

function drawTargets(words: PronWord[], random: RandomSource): PronWord[] {
  const eligibleWords = words.filter((word) => !isDistinctOnlyInSpain(word, words));
  const targets = contrastSchema.options.flatMap((contrast) => {
    const groupWords = eligibleWords.filter((word) => word.contrast === contrast);
    return drawItems(groupWords, TARGET_COUNTS[contrast], random);
  });
  return shuffleItems(targets, random);
}

/** Draws 10 questions with distinct targets. Choices come only from the target's contrast set. */
export function buildLabQuestions(
  words: PronWord[],
  contrastSets: ContrastSet[],
  random: RandomSource,
): LabQuestion[] {
  return drawTargets(words, random).map((target) => {
    const setWords = words.filter((word) => word.contrastSetId === target.contrastSetId);
    if (target.contrast === "stress") {
      return target.syllables.length === 2
        ? buildPositionQuestion(target, setWords, random)
        : buildSyllableQuestion(target, setWords);
    }
    const distractors = contrastSets
      .filter((contrastSet) => contrastSet.id === target.contrastSetId)
      .flatMap((contrastSet) => contrastSet.distractors);
    return buildWordQuestion(target, [...setWords, ...distractors], random);
  });
}
