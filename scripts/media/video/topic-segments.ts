import {
  type Course,
  getFastLines,
  getGlossRows,
  MAIN_SPEAKER_ID,
} from "@/scripts/media/sources/course";
import { getExpressionId, getFeaturedIndex } from "@/scripts/media/sources/expressions";
import { getSlotGlosses } from "@/scripts/media/sources/glosses";
import type { OutlinedCourse } from "@/scripts/media/sources/outline";
import { getSlotText } from "@/scripts/media/sources/spanish-text";
import type { TopicScript } from "@/scripts/media/sources/topic-script";
import { createSpeechRequest } from "@/scripts/media/speech/requests";
import { getTopicFileId } from "@/src/lib/schemas/stored-timeline";
import { getTopicSegmentId, type TopicSegmentKind } from "./media-segment";
import {
  createTopicLine,
  DRILL_PAUSE_SEC,
  PAUSE_BEFORE_GAP_SEC,
  type ScriptLine,
  type SegmentScript,
} from "./segment-script";
import { createDrillStage, createSceneStage } from "./stage";

type SegmentBody = Pick<SegmentScript, "task" | "stage" | "lines">;

/** Time to read a question or the situation before the first line of a dialogue. */
const READING_PAUSE_SEC = 2.3;
const TURN_PAUSE_SEC_BY_PACE = { normal: 0.5, fast: 0.15 };
const LOCAL_REPLY_PAUSE_SEC = 2;

function buildDialogue(
  course: OutlinedCourse,
  topic: TopicScript,
  index: number,
  pace: "normal" | "fast",
): SegmentBody {
  const dialogue = topic.dialogues[index];
  const lines = pace === "fast" ? getFastLines(dialogue) : dialogue.lines;
  const segmentId = getTopicSegmentId(topic.id, pace === "fast" ? "fast" : "dialogue", index);
  const turnPauseSec = course.outline.turnPausesSec[segmentId] ?? TURN_PAUSE_SEC_BY_PACE[pace];
  return {
    task: "listen",
    stage: createSceneStage(topic.scene, dialogue.cast),
    lines: lines.map((line, lineIndex) =>
      createTopicLine(course, topic, line, {
        pace,
        pauseSec: lineIndex === 0 ? READING_PAUSE_SEC : turnPauseSec,
        preferredExpressionId: getExpressionId(topic.id, getFeaturedIndex(topic, index)),
      }),
    ),
  };
}

/** Normal pace, slow pace, the learner's repetition, normal pace. */
function buildExpressionDrill(course: Course, topic: TopicScript, index: number): SegmentBody {
  const expression = topic.expressions[index];
  return {
    task: "repeat",
    stage: createDrillStage("repeat", [MAIN_SPEAKER_ID]),
    lines: [
      createTopicLine(course, topic, expression, { pauseSec: DRILL_PAUSE_SEC }),
      createTopicLine(course, topic, expression, { pauseSec: 2 * DRILL_PAUSE_SEC, pace: "slow" }),
      createTopicLine(course, topic, expression, {
        pauseSec: PAUSE_BEFORE_GAP_SEC,
        gapTask: "repeat",
      }),
    ],
  };
}

/** For each substitution: the slot words, the learner's sentence, the model sentence. */
function buildPatternDrill(course: Course, topic: TopicScript, index: number): SegmentBody {
  return {
    task: "substitute",
    stage: createDrillStage("substitute", [MAIN_SPEAKER_ID]),
    lines: topic.expressions[index].substitutions.flatMap((substitution): ScriptLine[] => {
      const slot = { ...substitution, es: getSlotText(substitution.es) };
      return [
        {
          request: createSpeechRequest(course, slot, "normal", topic),
          leadIn: { pauseSec: DRILL_PAUSE_SEC },
          caption: {
            ...getSlotGlosses(getGlossRows(course, topic.id), substitution),
            es: slot.es,
            ko: substitution.slotKo,
          },
        },
        createTopicLine(course, topic, substitution, {
          pauseSec: PAUSE_BEFORE_GAP_SEC,
          gapTask: "substitute",
        }),
      ];
    }),
  };
}

function buildRecallDrill(course: Course, topic: TopicScript, index: number): SegmentBody {
  const expression = topic.expressions[index];
  return {
    task: "recall",
    stage: createDrillStage("recall", [MAIN_SPEAKER_ID, expression.recallPrompt.speaker]),
    lines: [
      createTopicLine(course, topic, expression.recallPrompt, { pauseSec: PAUSE_BEFORE_GAP_SEC }),
      createTopicLine(course, topic, expression, {
        pauseSec: PAUSE_BEFORE_GAP_SEC,
        gapTask: "recall",
      }),
    ],
  };
}

function buildLocalReplies(course: Course, topic: TopicScript): SegmentBody {
  const { speaker, lines } = topic.localReplies;
  return {
    task: "localReply",
    stage: createDrillStage("localReply", [speaker]),
    lines: lines.map((line, index) =>
      createTopicLine(
        course,
        topic,
        { ...line, speaker },
        { pauseSec: index === 0 ? DRILL_PAUSE_SEC : LOCAL_REPLY_PAUSE_SEC },
      ),
    ),
  };
}

export function buildTopicSegmentScripts(
  course: OutlinedCourse,
  topic: TopicScript,
): SegmentScript[] {
  function createSegmentScript(
    kind: TopicSegmentKind,
    index: number,
    body: SegmentBody,
  ): SegmentScript {
    return {
      id: getTopicSegmentId(topic.id, kind, index),
      fileId: getTopicFileId(topic.id),
      ...body,
    };
  }

  return [
    ...topic.dialogues.flatMap((_, index) => [
      createSegmentScript("dialogue", index, buildDialogue(course, topic, index, "normal")),
      createSegmentScript("fast", index, buildDialogue(course, topic, index, "fast")),
    ]),
    ...topic.expressions.flatMap((_, index) => [
      createSegmentScript("expression", index, buildExpressionDrill(course, topic, index)),
      createSegmentScript("pattern", index, buildPatternDrill(course, topic, index)),
      createSegmentScript("recall", index, buildRecallDrill(course, topic, index)),
    ]),
    createSegmentScript("replies", 0, buildLocalReplies(course, topic)),
  ];
}
