import {
  drawRehearsalThumbnail,
  drawUnitReviewThumbnail,
} from "@/scripts/media/pictures/lesson-thumbnails";
import { listExpressionIds } from "@/scripts/media/sources/expressions";
import {
  getTopic,
  type OutlinedCourse,
  type RehearsalOutline,
} from "@/scripts/media/sources/outline";
import type { TopicScript } from "@/scripts/media/sources/topic-script";
import {
  type ChapterPlan,
  type EpisodePlan,
  EXPRESSION_INDICES,
  hideText,
  markOptional,
  markReserve,
} from "./plan";
import { planSoundDrill } from "./practice-steps";
import {
  planDialogueQuestion,
  planFastQuestion,
  planLocalReplies,
  planPatternDrill,
  planRecallDrills,
  planTopicStep,
} from "./topic-steps";

export function planUnitReview(course: OutlinedCourse, unitIndex: number): EpisodePlan {
  const { units, titlesKo, chaptersKo } = course.outline;
  const { nameKo, topicIds } = units[unitIndex];
  const topics = topicIds.map((topicId) => getTopic(course, topicId));
  return {
    blueprint: "unitReview",
    topicId: Math.max(...topicIds),
    titleKo: `${unitIndex + 1}${titlesKo.unitReview}: ${nameKo}`,
    featuredExpressionIds: topics.flatMap(listExpressionIds),
    chapters: [
      {
        titleKo: chaptersKo.hiddenDialogues,
        steps: topics.map((topic) => planDialogueQuestion(topic, 4)),
      },
      { titleKo: chaptersKo.substitute, steps: topics.map((topic) => planPatternDrill(topic, 1)) },
      { titleKo: chaptersKo.sounds, steps: [markOptional(planSoundDrill(course, topics[0]))] },
      {
        titleKo: chaptersKo.fastDialogues,
        steps: [
          ...topics.map((topic) => markReserve(planFastQuestion(topic, 2, 0))),
          ...topics.map((topic) => planFastQuestion(topic, 3, 0)),
          ...topics.map((topic) => markOptional(planFastQuestion(topic, 4, 1))),
        ],
      },
      {
        titleKo: chaptersKo.recall,
        steps: EXPRESSION_INDICES.flatMap((index) =>
          topics.map((topic) => planTopicStep(topic, "recall", index)),
        ),
      },
    ],
    drawThumbnail: () => drawUnitReviewThumbnail(topics),
  };
}

function planRehearsalScene(topic: TopicScript): ChapterPlan {
  const [firstRecall, secondRecall, thirdRecall] = planRecallDrills(topic).map(hideText);
  return {
    titleKo: topic.sceneKo,
    steps: [
      hideText(planLocalReplies(topic)),
      planDialogueQuestion(topic, 3),
      markOptional(planFastQuestion(topic, 3, 1)),
      markReserve(planFastQuestion(topic, 4, 0)),
      firstRecall,
      secondRecall,
      markOptional(thirdRecall),
    ],
  };
}

export function planRehearsal(
  course: OutlinedCourse,
  { nameKo, icon, topicIds }: RehearsalOutline,
): EpisodePlan {
  const topics = topicIds.map((topicId) => getTopic(course, topicId));
  return {
    blueprint: "rehearsal",
    topicId: Math.max(...topicIds),
    titleKo: `${course.outline.titlesKo.rehearsal}: ${nameKo}`,
    featuredExpressionIds: topics.flatMap(listExpressionIds),
    chapters: topics.map(planRehearsalScene),
    drawThumbnail: () => drawRehearsalThumbnail(topics, icon),
  };
}
