import { type Course, getFastLines, MAIN_SPEAKER_ID } from "@/scripts/media/sources/course";
import type { Respellings } from "@/scripts/media/sources/field-schemas";
import {
  listLabWords,
  listReadingExamples,
  listVerbSentences,
} from "@/scripts/media/sources/practice-lines";
import { createSourceError, getLocation } from "@/scripts/media/sources/source-file";
import { getSlotText, type SpanishLine } from "@/scripts/media/sources/spanish-text";
import type { MissionScript, TopicScript } from "@/scripts/media/sources/topic-script";
import type { Pace, SpeechRequest } from "./speech";

/** Says the learner's replies in a mission whose partner is the main speaker. */
const ALTERNATE_SPEAKER_ID = "junho";

/** A script row, or a spread copy of one. Without `speaker`, the main speaker says it. */
export type VoicedLine = SpanishLine & { speaker?: string; respellings?: Respellings };

/** Returns the argument of `synthesizeLine` for `line`, with the respellings of its `topic`. */
export function createSpeechRequest(
  course: Course,
  line: VoicedLine,
  pace: Pace,
  topic?: TopicScript,
): SpeechRequest {
  const speakerId = line.speaker ?? MAIN_SPEAKER_ID;
  const speaker = course.cast.find((member) => member.id === speakerId);
  if (speaker === undefined) {
    throw createSourceError(line, `Unknown speaker "${speakerId}"`);
  }
  return {
    text: line.es,
    voice: speaker.voice,
    pace,
    respellings: { ...course.respellings, ...topic?.respellings, ...line.respellings },
    location: getLocation(line),
  };
}

/**
 * Returns the request for a word of the Lab or the reading guide. It is spoken as an exclamation,
 * because a statement gives a stressed final syllable a low pitch.
 */
export function createLabWordRequest(course: Course, word: SpanishLine): SpeechRequest {
  // The conjunction is unstressed in a sentence, and needs an accent to be stressed alone.
  const respellings = { pero: "péro" };
  return createSpeechRequest(course, { ...word, es: `¡${word.es}!`, respellings }, "normal");
}

export function getReplySpeakerId(mission: MissionScript): string {
  return mission.partner === MAIN_SPEAKER_ID ? ALTERNATE_SPEAKER_ID : MAIN_SPEAKER_ID;
}

/** Returns a request for every voiced line of `topic`, in its videos and in its clips. */
export function listTopicRequests(course: Course, topic: TopicScript): SpeechRequest[] {
  const { dialogues, expressions, localReplies, mission } = topic;
  const substitutions = expressions.flatMap((expression) => expression.substitutions);
  const normalLines: VoicedLine[] = [
    ...expressions,
    ...expressions.flatMap((expression) => expression.otherRegister ?? []),
    ...expressions.map((expression) => expression.recallPrompt),
    ...substitutions,
    ...substitutions.map((substitution) => ({ ...substitution, es: getSlotText(substitution.es) })),
    ...localReplies.lines.map((line) => ({ ...line, speaker: localReplies.speaker })),
    ...dialogues.flatMap((dialogue) => dialogue.lines),
    ...mission.turns.map((turn) => ({ ...turn.line, speaker: mission.partner })),
    ...mission.turns.map((turn) => ({ ...turn.reply, speaker: getReplySpeakerId(mission) })),
  ];
  return [
    ...normalLines.map((line) => createSpeechRequest(course, line, "normal", topic)),
    ...expressions.map((line) => createSpeechRequest(course, line, "slow", topic)),
    ...dialogues
      .flatMap(getFastLines)
      .map((line) => createSpeechRequest(course, line, "fast", topic)),
  ];
}

/** Returns a request for every line of `course`, except the Lab's Spain words. */
export function listCourseRequests(course: Course): SpeechRequest[] {
  const verbSentences = listVerbSentences(course);
  const words = [...listLabWords(course), ...listReadingExamples(course)];
  return [
    ...course.topics.flatMap((topic) => listTopicRequests(course, topic)),
    ...verbSentences.map((sentence) => createSpeechRequest(course, sentence, "normal")),
    ...words.map((word) => createLabWordRequest(course, word)),
  ];
}
