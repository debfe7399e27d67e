import type { Course } from "./course";
import type { VerbSentenceScript } from "./practice-scripts";
import type { SpanishLine } from "./spanish-text";

export function listVerbSentences(course: Course): VerbSentenceScript[] {
  return course.verbs.flatMap((verb) => verb.sentences);
}

/** Returns the words of the Lab, including its distractors. */
export function listLabWords(course: Course): SpanishLine[] {
  return course.labSets.flatMap((labSet) => [...labSet.words, ...labSet.distractors]);
}

export function listReadingExamples(course: Course): SpanishLine[] {
  return course.readingRules.flatMap((rule) => rule.examples);
}
