import type {
  Cue,
  CueWord,
  EpisodeTimeline,
  Gloss,
  TimelineStep,
  SubtitleMode,
} from "@/src/lib/schemas/timeline";
import { getSpeechStart } from "./timeline-position";

/** In the order of the toggle, from the most text to the least. */
export const SUBTITLE_MODES: SubtitleMode[] = ["full", "spanish", "hidden"];

const SPANISH_WORD_PATTERN = /[a-záéíóúüñ]+/gi;

/** Consecutive words that one gloss explains: a single word or a fixed phrase. */
export type WordGroup = { gloss: Gloss; words: CueWord[] };

/** What the learner sees at one position. */
export type SubtitleState = {
  cueIndex: number;
  isInGap: boolean;
  mode: SubtitleMode;
  /** True while the episode's steps set `mode`. */
  isModeAutomatic: boolean;
};

export function getNextSubtitleMode(mode: SubtitleMode): SubtitleMode {
  return SUBTITLE_MODES[(SUBTITLE_MODES.indexOf(mode) + 1) % SUBTITLE_MODES.length];
}

/** Returns true if `cue` has a gap and its speech has not begun at `positionSec`. */
export function isBeforeGapEnd(cue: Cue, positionSec: number): boolean {
  return cue.gap !== null && positionSec < getSpeechStart(cue);
}

/** Returns true if the learner produces `cue` from memory before hearing it. */
export function isGapAnswer(cue: Cue): boolean {
  return cue.gap !== null && cue.gap.task !== "repeat";
}

export function isAnswerRevealed({ question }: TimelineStep, positionSec: number): boolean {
  return positionSec >= (question?.revealSec ?? Infinity);
}

/** Returns the words of `cue` to cover with a mask. */
export function getMaskedWords(
  cue: Cue,
  step: TimelineStep,
  { mode, isInGap }: Pick<SubtitleState, "mode" | "isInGap">,
): CueWord[] {
  if (mode === "hidden") return cue.words;
  if (!isInGap || !isGapAnswer(cue)) return [];
  if (cue.gap?.task !== "recall") return cue.words.filter((word) => word.isPattern);
  return step.hasFirstWordHint && cue.words.length > 1 ? cue.words.slice(1) : cue.words;
}

/** Returns `words` as text for a screen reader, with `maskText` for each masked word. */
export function formatMaskedText(
  words: CueWord[],
  maskedWords: CueWord[],
  maskText: string,
): string {
  return words.map((word) => (maskedWords.includes(word) ? maskText : word.text)).join(" ");
}

/** Returns the Spanish words of `text` in lower case, without punctuation. */
function extractWords(text: string): string[] {
  return text.toLowerCase().match(SPANISH_WORD_PATTERN) ?? [];
}

/** Returns `noteKo` with underscores for each of `maskedWords` that it quotes. */
export function maskQuotedWords(noteKo: string, maskedWords: CueWord[]): string {
  const spellings = maskedWords.flatMap(({ text }) => extractWords(text));
  return noteKo.replace(SPANISH_WORD_PATTERN, (word) =>
    spellings.includes(word.toLowerCase()) ? "_".repeat(word.length) : word,
  );
}

/** Returns the words of `cue` that answer the question of `step`. */
export function getAnswerWords(cue: Cue, { question }: TimelineStep): CueWord[] {
  if (question === null || !cue.es.includes(question.answerEs)) return [];
  const textBeforeAnswer = cue.es.slice(0, cue.es.indexOf(question.answerEs));
  const startIndex = textBeforeAnswer.split(" ").length - 1;
  return cue.words.slice(startIndex, startIndex + question.answerEs.split(" ").length);
}

export function groupWordsByGloss(cue: Cue): WordGroup[] {
  const groups: WordGroup[] = [];
  for (const word of cue.words) {
    const gloss = cue.glosses[word.glossIndex];
    const lastGroup = groups.at(-1);
    // A repeated word, as in "Pase, pase", has the same gloss twice but is not a phrase.
    if (lastGroup?.gloss === gloss && lastGroup.words.length < gloss.es.split(" ").length) {
      lastGroup.words.push(word);
    } else {
      groups.push({ gloss, words: [word] });
    }
  }
  return groups;
}

/** Returns true if `cue` has the expression of `answerCue`, or all of its words. */
function containsAnswer(cue: Cue, answerCue: Cue): boolean {
  if (cue.expressionId !== null && cue.expressionId === answerCue.expressionId) return true;
  const words = extractWords(cue.es);
  return extractWords(answerCue.es).every((word) => words.includes(word));
}

/** Returns how much of the cue at `rowIndex` the transcript may show without giving an answer away. */
export function getTranscriptMode(
  { cues, steps }: EpisodeTimeline,
  rowIndex: number,
  { cueIndex, isInGap, mode, isModeAutomatic }: SubtitleState,
): SubtitleMode {
  // Other lines often contain the answer, so a gap hides them all.
  if (isInGap && isGapAnswer(cues[cueIndex])) return "hidden";
  if (rowIndex <= cueIndex) return mode;
  const cue = cues[rowIndex];
  const step = steps[cue.stepIndex];
  if (isGapAnswer(cue) || getAnswerWords(cue, step).length > 0) return "hidden";
  const nextStepIndex = cues[cueIndex].stepIndex + 1;
  const pendingAnswers = cues
    .slice(cueIndex + 1, rowIndex)
    .filter((other) => other.stepIndex <= nextStepIndex && isGapAnswer(other));
  if (pendingAnswers.some((answerCue) => containsAnswer(cue, answerCue))) return "hidden";
  const isStepStricter = SUBTITLE_MODES.indexOf(step.subtitleMode) > SUBTITLE_MODES.indexOf(mode);
  return isModeAutomatic && isStepStricter ? step.subtitleMode : mode;
}
