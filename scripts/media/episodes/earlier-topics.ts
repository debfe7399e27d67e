import { getTopic, type OutlinedCourse } from "@/scripts/media/sources/outline";
import type { TopicScript } from "@/scripts/media/sources/topic-script";
import type { StepPlan } from "./plan";

/**
 * Returns the topic `distance` topics before `topic`. At the start of the course it wraps around
 * within the first unit, so the result can be a later topic.
 */
export function getEarlierTopic(
  course: OutlinedCourse,
  topic: TopicScript,
  distance: number,
): TopicScript {
  let topicId = topic.id - distance;
  while (topicId < 1) {
    topicId += course.outline.units[0].topicIds.length;
  }
  return getTopic(course, topicId);
}

/** Adapts `step` to a learner who has not met its topic yet. */
export function convertToPreview({ outline }: OutlinedCourse, step: StepPlan): StepPlan {
  return {
    ...step,
    subtitleMode: "full",
    question: null,
    isPreview: true,
    notesKo: [outline.previewNoteKo],
  };
}
