import { hashJson } from "@/scripts/lib/hash";
import type { Course } from "@/scripts/media/sources/course";
import { formatTopicId, getExpressionId } from "@/scripts/media/sources/expressions";
import {
  extendSlotsOverPunctuation,
  removeBrackets,
  splitTextParts,
} from "@/scripts/media/sources/spanish-text";
import type { TopicScript } from "@/scripts/media/sources/topic-script";
import { createSpeechRequest, getReplySpeakerId } from "@/scripts/media/speech/requests";
import type { Expression, Mission, MissionTurn } from "@/src/lib/schemas/content";
import { addSpeechClip, type ClipSet } from "./clip";

const CHOICE_COUNT = 3;

function splitPatternParts(es: string): Expression["parts"] {
  return splitTextParts(extendSlotsOverPunctuation(es), "outside");
}

/** Returns the expressions of `topic`, and adds their audio to `clips`. */
export function buildExpressions(course: Course, topic: TopicScript, clips: ClipSet): Expression[] {
  return topic.expressions.map((expression, expressionIndex) => {
    const { es, pattern, ko, register, noteKo, keywords, otherRegister } = expression;
    const id = getExpressionId(topic.id, expressionIndex);
    const normalRequest = createSpeechRequest(course, expression, "normal", topic);
    return {
      id,
      topicId: topic.id,
      es: removeBrackets(es),
      pattern,
      ko,
      register,
      audio: addSpeechClip(clips, id, normalRequest),
      audioSlow: addSpeechClip(clips, `${id}_slow`, { ...normalRequest, pace: "slow" }),
      parts: splitPatternParts(es),
      noteKo,
      examples: expression.substitutions.map((substitution) => ({
        es: removeBrackets(substitution.es),
        ko: substitution.ko,
        parts: splitPatternParts(substitution.es),
      })),
      keywords,
      otherRegister:
        otherRegister === undefined
          ? null
          : {
              es: removeBrackets(otherRegister.es),
              ko: otherRegister.ko,
              register: register === "polite" ? "casual" : "polite",
              audio: addSpeechClip(
                clips,
                `${id}_other`,
                createSpeechRequest(course, otherRegister, "normal", topic),
              ),
            },
    };
  });
}

/** Returns one choice index per turn: each about equally often, in an order fixed by `topicId`. */
export function getCorrectIndices(topicId: number, turnCount: number): number[] {
  return Array.from({ length: turnCount }, (_, turnIndex) => ({
    choiceIndex: (topicId + turnIndex) % CHOICE_COUNT,
    sortKey: hashJson([topicId, turnIndex]),
  }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ choiceIndex }) => choiceIndex);
}

/** Returns the mission of `topic`, and adds its audio to `clips`. */
export function buildMission(course: Course, topic: TopicScript, clips: ClipSet): Mission {
  const { titleKo, goalKo, partner, partnerKo, registerNote } = topic.mission;
  const id = `mission_${formatTopicId(topic.id)}`;
  const correctIndices = getCorrectIndices(topic.id, topic.mission.turns.length);

  const turns = topic.mission.turns.map((turn, turnIndex): MissionTurn => {
    const line = { ...turn.line, speaker: partner };
    const reply = { ...turn.reply, speaker: getReplySpeakerId(topic.mission) };
    const clipName = `${id}_${turnIndex + 1}`;
    const correctIndex = correctIndices[turnIndex];
    const explanations: MissionTurn["explanations"] = turn.distractors.map(
      ({ fault, explanationKo }) => ({ fault, ko: explanationKo }),
    );
    return {
      es: line.es,
      ko: line.ko,
      speaker: partner,
      audio: addSpeechClip(clips, clipName, createSpeechRequest(course, line, "normal", topic)),
      intentKo: turn.intentKo,
      choices: turn.distractors.map(({ es }) => es).toSpliced(correctIndex, 0, reply.es),
      correctIndex,
      replyKo: reply.ko,
      replyAudio: addSpeechClip(
        clips,
        `${clipName}_reply`,
        createSpeechRequest(course, reply, "normal", topic),
      ),
      explanations: explanations.toSpliced(correctIndex, 0, null),
    };
  });
  return {
    id,
    topicId: topic.id,
    register: topic.register,
    titleKo,
    goalKo,
    partnerId: partner,
    partnerKo,
    turns,
    registerNote,
  };
}
