import type { Subject, VerbSentence } from "@/src/lib/schemas/content";
import { QUIZ_QUESTION_COUNT, type Question } from "./quiz";
import { drawItems, shuffleItems, type RandomSource } from "./random";

const DISTRACTOR_COUNT = 3;

export type VerbPrompt = {
  sentence: VerbSentence;
  /** The subject that each choice agrees with. */
  choiceSubjects: Subject[];
};

/** Draws 10 distinct sentences, each with four forms of its own verb as the choices. */
export function buildVerbQuestions(
  sentences: VerbSentence[],
  random: RandomSource,
): Question<VerbPrompt>[] {
  return drawItems(sentences, QUIZ_QUESTION_COUNT, random).map((sentence) => {
    const sameVerbSentences = sentences.filter(
      (other) => other.verb === sentence.verb && other !== sentence,
    );
    const distractors = drawItems(sameVerbSentences, DISTRACTOR_COUNT, random);
    const choiceSentences = shuffleItems([sentence, ...distractors], random);
    return {
      prompt: { sentence, choiceSubjects: choiceSentences.map(({ subject }) => subject) },
      choices: choiceSentences.map(({ form }) => form),
      correctIndex: choiceSentences.indexOf(sentence),
    };
  });
}
