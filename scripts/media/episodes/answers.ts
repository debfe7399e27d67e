import { createSourceError } from "@/scripts/media/sources/source-file";
import { containsPhrase, normalizeText, splitWords } from "@/scripts/media/sources/spanish-text";
import type { QuestionScript } from "@/scripts/media/sources/topic-script";
import {
  getCueText,
  type MediaSegment,
  type SegmentCue,
} from "@/scripts/media/video/media-segment";
import type { StepPlan } from "./plan";

const OUTER_PUNCTUATION_PATTERN = /^\P{L}+|\P{L}+$/gu;
const NON_LATIN_PATTERN = /\P{Script=Latin}+/gu;

/** Finds the last cue that has the answer to `question`, and the answer as that cue spells it. */
export function findAnswer(
  segment: MediaSegment,
  question: QuestionScript,
): { text: string; cueStartMs: number } {
  const wordCount = splitWords(question.answerEs).length;
  const answer = segment.cues
    .flatMap(({ words }) =>
      words.map((_, index) => ({
        text: getCueText({ words: words.slice(index, index + wordCount) }).replace(
          OUTER_PUNCTUATION_PATTERN,
          "",
        ),
        cueStartMs: words[0].startMs,
      })),
    )
    .findLast(({ text }) => normalizeText(text) === normalizeText(question.answerEs));
  if (answer === undefined) {
    throw createSourceError(question, `No line of ${segment.id} contains "${question.answerEs}"`);
  }
  return answer;
}

/** Returns the Spanish that the Player hides during the gap before `cue`. */
function listHiddenAnswers(cue: SegmentCue): string[] {
  if (cue.gap === null || cue.gap.task === "repeat") {
    return [];
  }
  const words =
    cue.gap.task === "conjugate" ? cue.words.filter((word) => word.isPattern) : cue.words;
  return [getCueText({ words })];
}

/** Returns the first note of `plan` that has no hidden answer. A step with a question has no note. */
export function chooseNote(plan: StepPlan, segment: MediaSegment): string | null {
  if (plan.question !== null) {
    return null;
  }
  const answers = segment.cues.flatMap(listHiddenAnswers);
  const safeNote = plan.notesKo.find(
    (note) =>
      !answers.some((answer) => containsPhrase(note.replace(NON_LATIN_PATTERN, " "), answer)),
  );
  return safeNote ?? null;
}
