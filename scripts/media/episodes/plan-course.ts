import { getTopic, type OutlinedCourse } from "@/scripts/media/sources/outline";
import type { EpisodeType } from "@/src/lib/schemas/content";
import { planShort, planSpeed } from "./dialogue-blueprints";
import { DIALOGUE_INDICES, type EpisodePlan } from "./plan";
import { planRehearsal, planUnitReview } from "./review-lessons";
import { planTopicLesson } from "./topic-lessons";

export type NumberedPlan = EpisodePlan & { id: string; type: EpisodeType };

function numberPlans(type: EpisodeType, plans: EpisodePlan[]): NumberedPlan[] {
  return plans.map((plan, index) => ({
    ...plan,
    type,
    id: `${type}_${String(index + 1).padStart(3, "0")}`,
  }));
}

function planUnitLessons(course: OutlinedCourse, unitIndex: number): EpisodePlan[] {
  const topics = course.outline.units[unitIndex].topicIds.map((topicId) =>
    getTopic(course, topicId),
  );
  return [
    ...topics.flatMap((topic) => [
      planTopicLesson(course, topic, "learn"),
      planTopicLesson(course, topic, "substitute"),
    ]),
    ...topics.map((topic) => planTopicLesson(course, topic, "listen")),
    planUnitReview(course, unitIndex),
  ];
}

/** Returns the shorts, then the speed episodes, then the lessons, each in course order. */
export function planCourse(course: OutlinedCourse): NumberedPlan[] {
  const { topics, outline } = course;
  const shorts = topics.flatMap((topic) =>
    DIALOGUE_INDICES.map((index) => planShort(topic, index)),
  );
  const speedEpisodes = topics.flatMap((topic) =>
    DIALOGUE_INDICES.map((index) => planSpeed(course, topic, index)),
  );
  const lessons = [
    ...outline.units.flatMap((_, unitIndex) => planUnitLessons(course, unitIndex)),
    ...outline.rehearsals.map((rehearsal) => planRehearsal(course, rehearsal)),
  ];
  return [
    ...numberPlans("short", shorts),
    ...numberPlans("speed", speedEpisodes),
    ...numberPlans("nine", lessons),
  ];
}
