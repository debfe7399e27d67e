import {
  drawLearnThumbnail,
  drawListenThumbnail,
  drawSubstituteThumbnail,
} from "@/scripts/media/pictures/lesson-thumbnails";
import { listExpressionIds } from "@/scripts/media/sources/expressions";
import type { OutlinedCourse } from "@/scripts/media/sources/outline";
import type { TopicScript } from "@/scripts/media/sources/topic-script";
import { convertToPreview, getEarlierTopic } from "./earlier-topics";
import {
  type ChapterPlan,
  DIALOGUE_INDICES,
  type EpisodePlan,
  EXPRESSION_INDICES,
  hideText,
  markOptional,
  markReserve,
  type StepPlan,
} from "./plan";
import { planOtherVerbDrill, planSoundDrill, planUnitVerbDrill } from "./practice-steps";
import {
  planDialogueQuestion,
  planExpressionDrill,
  planFastQuestion,
  planFastQuestionWithReplay,
  planFirstListening,
  planLocalReplies,
  planPatternDrill,
  planRecallDrills,
  planSecondListening,
  planTopicStep,
} from "./topic-steps";

const LATER_DIALOGUE_INDICES = [3, 4];

function planReviewChapter(
  course: OutlinedCourse,
  reviewedTopic: TopicScript,
  steps: StepPlan[],
): ChapterPlan {
  return { titleKo: `${course.outline.chaptersKo.review}: ${reviewedTopic.nameKo}`, steps };
}

/** Reviews the topic before `topic`. The first topic has none, and previews another instead. */
function planPreviousTopicChapter(
  course: OutlinedCourse,
  topic: TopicScript,
  planSteps: (previousTopic: TopicScript) => StepPlan[],
): ChapterPlan {
  const previousTopic = getEarlierTopic(course, topic, 1);
  if (previousTopic.id < topic.id) {
    return planReviewChapter(course, previousTopic, planSteps(previousTopic));
  }
  return {
    titleKo: `${course.outline.chaptersKo.preview}: ${previousTopic.nameKo}`,
    steps: planSteps(previousTopic).map((step) => convertToPreview(course, step)),
  };
}

function planLearnChapters(course: OutlinedCourse, topic: TopicScript): ChapterPlan[] {
  const { chaptersKo } = course.outline;
  return [
    ...EXPRESSION_INDICES.map((index) => ({
      titleKo: `${chaptersKo.expression} ${index + 1}: ${topic.dialogues[index].titleKo}`,
      steps: [
        planFirstListening(topic, index),
        planExpressionDrill(topic, index),
        planPatternDrill(topic, index),
        planTopicStep(topic, "recall", index, { hasFirstWordHint: true }),
        planSecondListening(topic, index),
      ],
    })),
    {
      titleKo: chaptersKo.localReplies,
      steps: [planLocalReplies(topic), markOptional(hideText(planLocalReplies(topic)))],
    },
    {
      titleKo: chaptersKo.sounds,
      steps: [planSoundDrill(course, topic), markOptional(hideText(planSoundDrill(course, topic)))],
    },
    { titleKo: chaptersKo.verb, steps: [planUnitVerbDrill(course, topic)] },
    planPreviousTopicChapter(course, topic, (previousTopic) => [
      markReserve(planDialogueQuestion(previousTopic, 1)),
      markOptional(planPatternDrill(previousTopic, 0)),
      markReserve(planPatternDrill(previousTopic, 1)),
      markReserve(planPatternDrill(previousTopic, 2)),
      ...planRecallDrills(previousTopic),
    ]),
    {
      titleKo: chaptersKo.hiddenDialogues,
      steps: [
        planDialogueQuestion(topic, 0),
        planDialogueQuestion(topic, 1),
        markOptional(planDialogueQuestion(topic, 2)),
      ],
    },
    { titleKo: chaptersKo.recall, steps: planRecallDrills(topic) },
  ];
}

function planSubstituteChapters(course: OutlinedCourse, topic: TopicScript): ChapterPlan[] {
  const { chaptersKo } = course.outline;
  const patternDrills = EXPRESSION_INDICES.map((index) => planPatternDrill(topic, index));
  const verbDrill = planOtherVerbDrill(course, topic);
  return [
    {
      titleKo: chaptersKo.newDialogues,
      steps: LATER_DIALOGUE_INDICES.flatMap((index) => [
        planFirstListening(topic, index),
        planSecondListening(topic, index),
      ]),
    },
    {
      titleKo: chaptersKo.repeat,
      steps: EXPRESSION_INDICES.map((index) => planExpressionDrill(topic, index)),
    },
    { titleKo: chaptersKo.substitute, steps: patternDrills },
    { titleKo: chaptersKo.localReplies, steps: [markReserve(planLocalReplies(topic))] },
    { titleKo: chaptersKo.verb, steps: [verbDrill, markOptional(verbDrill)] },
    planPreviousTopicChapter(course, topic, (previousTopic) => [
      ...EXPRESSION_INDICES.map((index) => markOptional(planPatternDrill(previousTopic, index))),
      ...LATER_DIALOGUE_INDICES.map((index) => planDialogueQuestion(previousTopic, index)),
      markOptional(planDialogueQuestion(previousTopic, 0)),
      markReserve(planDialogueQuestion(previousTopic, 2)),
      ...planRecallDrills(previousTopic).map(markReserve),
    ]),
    { titleKo: chaptersKo.substituteFromKorean, steps: patternDrills.map(hideText) },
    {
      titleKo: chaptersKo.hiddenDialogues,
      steps: LATER_DIALOGUE_INDICES.map((index) => planDialogueQuestion(topic, index)),
    },
    { titleKo: chaptersKo.recall, steps: planRecallDrills(topic) },
  ];
}

/** This lesson follows all topics of its unit, so a later topic of that unit is a review too. */
function planListenChapters(course: OutlinedCourse, topic: TopicScript): ChapterPlan[] {
  const { chaptersKo } = course.outline;
  const recentTopic = getEarlierTopic(course, topic, 3);
  const distantTopic = getEarlierTopic(course, topic, 7);
  return [
    { titleKo: chaptersKo.localReplies, steps: [hideText(planLocalReplies(topic))] },
    ...DIALOGUE_INDICES.map((index) => ({
      titleKo: `${chaptersKo.dialogue} ${index + 1}: ${topic.dialogues[index].titleKo}`,
      steps: [planDialogueQuestion(topic, index), ...planFastQuestionWithReplay(topic, index, 1)],
    })),
    planReviewChapter(course, recentTopic, [
      planFastQuestion(recentTopic, 0, 0),
      ...[1, 2, 3, 4].map((index) => markOptional(planFastQuestion(recentTopic, index, 0))),
      ...planRecallDrills(recentTopic),
    ]),
    planReviewChapter(course, distantTopic, [
      markOptional(hideText(planLocalReplies(distantTopic))),
      ...[0, 1, 2].map((index) => markOptional(planFastQuestion(distantTopic, index, 1))),
      planFastQuestion(distantTopic, 3, 1),
      ...planRecallDrills(distantTopic).map(markOptional),
    ]),
    { titleKo: chaptersKo.recall, steps: planRecallDrills(topic) },
  ];
}

const TOPIC_LESSONS = {
  learn: { planChapters: planLearnChapters, drawThumbnail: drawLearnThumbnail },
  substitute: { planChapters: planSubstituteChapters, drawThumbnail: drawSubstituteThumbnail },
  listen: { planChapters: planListenChapters, drawThumbnail: drawListenThumbnail },
};

export function planTopicLesson(
  course: OutlinedCourse,
  topic: TopicScript,
  blueprint: keyof typeof TOPIC_LESSONS,
): EpisodePlan {
  const { planChapters, drawThumbnail } = TOPIC_LESSONS[blueprint];
  return {
    blueprint,
    topicId: topic.id,
    titleKo: `${topic.nameKo} ${course.outline.titlesKo[blueprint]}: ${topic.lessonSkillsKo[blueprint]}`,
    featuredExpressionIds: listExpressionIds(topic),
    chapters: planChapters(course, topic),
    drawThumbnail: () => drawThumbnail(topic),
  };
}
