import {
  drawShortThumbnail,
  drawSpeedThumbnail,
} from "@/scripts/media/pictures/dialogue-thumbnails";
import {
  formatTopicId,
  getExpressionId,
  getFeaturedIndex,
} from "@/scripts/media/sources/expressions";
import type { OutlinedCourse } from "@/scripts/media/sources/outline";
import type { TopicScript } from "@/scripts/media/sources/topic-script";
import { convertToPreview, getEarlierTopic } from "./earlier-topics";
import { type EpisodePlan, markOptional, markReserve } from "./plan";
import {
  planDialogueQuestion,
  planExpressionDrill,
  planFastQuestion,
  planFastQuestionWithReplay,
  planFirstListening,
  planTopicStep,
} from "./topic-steps";

function formatDialogueNumber(topic: TopicScript, index: number): string {
  return `${formatTopicId(topic.id)}-${index + 1}`;
}

export function planShort(topic: TopicScript, index: number): EpisodePlan {
  const featuredIndex = getFeaturedIndex(topic, index);
  const steps = [
    planFirstListening(topic, index),
    markReserve(planExpressionDrill(topic, featuredIndex)),
    planTopicStep(topic, "recall", featuredIndex, { hasFirstWordHint: true }),
    planDialogueQuestion(topic, index),
  ];
  return {
    blueprint: "short",
    topicId: topic.id,
    titleKo: `${formatDialogueNumber(topic, index)} ${topic.dialogues[index].titleKo}`,
    featuredExpressionIds: [getExpressionId(topic.id, featuredIndex)],
    chapters: [{ titleKo: null, steps }],
    drawThumbnail: () => drawShortThumbnail(topic, index),
  };
}

export function planSpeed(course: OutlinedCourse, topic: TopicScript, index: number): EpisodePlan {
  const earlierTopic = getEarlierTopic(course, topic, 1);
  const earlierStep = planFastQuestion(earlierTopic, index, 0);
  const steps = [
    ...planFastQuestionWithReplay(topic, index, 0),
    markOptional(earlierTopic.id < topic.id ? earlierStep : convertToPreview(course, earlierStep)),
    planFastQuestion(topic, index, 1),
  ];
  return {
    blueprint: "speed",
    topicId: topic.id,
    titleKo: `${formatDialogueNumber(topic, index)} ${course.outline.titlesKo.speed}: ${topic.dialogues[index].fast.titleKo}`,
    featuredExpressionIds: [getExpressionId(topic.id, getFeaturedIndex(topic, index))],
    chapters: [{ titleKo: null, steps }],
    drawThumbnail: () => drawSpeedThumbnail(topic, index),
  };
}
