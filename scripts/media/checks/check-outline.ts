import type { OutlinedCourse } from "@/scripts/media/sources/outline";
import { checkIcon } from "./check-art";
import { checkCondition } from "./problems";

/** Checks that course.yaml and the topic scripts refer to each other. */
export function checkOutline({ outline, topics }: OutlinedCourse): string[] {
  const { units, rehearsals } = outline;
  const unitTopicIds = units.flatMap((unit) => unit.topicIds);
  return [
    ...topics.flatMap((topic) => {
      const listedCount = unitTopicIds.filter((topicId) => topicId === topic.id).length;
      return checkCondition(
        listedCount === 1,
        units,
        `Expected topic ${topic.id} in the topicIds of one unit, counted ${listedCount}`,
      );
    }),
    ...[...units, ...rehearsals].flatMap(({ topicIds }) =>
      topicIds.flatMap((topicId) =>
        checkCondition(
          topics.some(({ id }) => id === topicId),
          topicIds,
          `Topic ${topicId} has no valid script`,
        ),
      ),
    ),
    ...rehearsals.flatMap(checkIcon),
  ];
}
