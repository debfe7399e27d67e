import { type Course, getGlossRows, listTaughtTopics } from "@/scripts/media/sources/course";
import { matchExpressions } from "@/scripts/media/sources/expressions";
import { getLineGlosses, type LineGlosses } from "@/scripts/media/sources/glosses";
import type { TopicScript } from "@/scripts/media/sources/topic-script";
import { createSpeechRequest, type VoicedLine } from "@/scripts/media/speech/requests";
import type { Pace, SpeechRequest } from "@/scripts/media/speech/speech";
import type { Gap, Task } from "@/src/lib/schemas/timeline";
import type { Stage } from "./stage";

export const DRILL_PAUSE_SEC = 0.8;
export const PAUSE_BEFORE_GAP_SEC = 0.4;

/** The silence before a line: a pause, then, with `gapTask`, time for the learner to say the line. */
export type LineLeadIn = { pauseSec: number; gapTask?: Gap["task"] };

/** The on-screen text of a line. Nothing in it affects the video. */
type Caption = LineGlosses & {
  es: string;
  ko: string;
  expressionId?: string;
  pattern?: string;
  patternWordIndices?: number[];
};

export type ScriptLine = { request: SpeechRequest; leadIn: LineLeadIn; caption: Caption };

export type SegmentScript = {
  id: string;
  fileId: string;
  task: Task;
  stage: Stage;
  lines: ScriptLine[];
};

type TopicLineOptions = LineLeadIn & {
  pace?: Pace;
  /** The expression that the caption links to if the line has several. */
  preferredExpressionId?: string;
};

export function createTopicLine(
  course: Course,
  topic: TopicScript,
  line: VoicedLine & { ko: string },
  { pace = "normal", preferredExpressionId, ...leadIn }: TopicLineOptions,
): ScriptLine {
  const taughtTopics = listTaughtTopics(course, topic);
  const matches = matchExpressions({ topics: taughtTopics }, line);
  const match =
    matches.find(({ expressionId }) => expressionId === preferredExpressionId) ?? matches.at(0);
  return {
    request: createSpeechRequest(course, line, pace, topic),
    leadIn,
    caption: {
      ...getLineGlosses(getGlossRows(course, topic.id), line),
      es: line.es,
      ko: line.ko,
      expressionId: match?.expressionId,
      pattern: match?.expression.pattern,
      patternWordIndices: match?.patternWordIndices,
    },
  };
}
