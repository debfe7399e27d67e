import type { Course } from "@/scripts/media/sources/course";
import {
  listLabWords,
  listReadingExamples,
  listVerbSentences,
} from "@/scripts/media/sources/practice-lines";
import type { VerbScript } from "@/scripts/media/sources/practice-scripts";
import { normalizeWord, splitWords } from "@/scripts/media/sources/spanish-text";
import { subjectSchema } from "@/src/lib/schemas/content";
import { checkGlosses } from "./check-glosses";
import { checkText } from "./check-text";
import { checkCondition } from "./problems";

function checkVerb(verb: VerbScript): string[] {
  return verb.sentences.flatMap((sentence, index) => {
    const expectedSubject = subjectSchema.options[index];
    const formCount = splitWords(sentence.es).filter(
      (word) => normalizeWord(word) === sentence.form,
    ).length;
    return [
      ...checkCondition(
        sentence.subject === expectedSubject,
        sentence,
        `Expected the subject "${expectedSubject}"`,
      ),
      ...checkCondition(
        formCount === 1,
        sentence,
        `Expected "${sentence.form}" once in the sentence, counted ${formCount}`,
      ),
    ];
  });
}

/** Returns every problem of the verb, Lab and reading guide scripts as "file:line: message". */
export function checkPractice(course: Course): string[] {
  const verbSentences = listVerbSentences(course);
  const labWords = listLabWords(course);
  const examples = listReadingExamples(course);
  return [
    ...[...verbSentences, ...labWords, ...examples].flatMap(checkText),
    ...course.verbs.flatMap(checkVerb),
    ...checkGlosses(course, "verbs", verbSentences),
    ...checkGlosses(course, "sounds", labWords),
  ];
}
