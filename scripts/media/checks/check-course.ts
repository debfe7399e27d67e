import type { OutlinedCourse } from "@/scripts/media/sources/outline";
import { checkCharacters } from "./check-art";
import { checkOutline } from "./check-outline";
import { checkPractice } from "./check-practice";
import { checkRecordings } from "./check-recordings";
import { checkTopic } from "./check-topic";

/** Returns every problem of the scripts, the art and the recordings. Needs no voice or tool. */
export function checkCourse(course: OutlinedCourse): string[] {
  return [
    ...course.topics.flatMap((topic) => checkTopic(course, topic)),
    ...checkOutline(course),
    ...checkPractice(course),
    ...checkCharacters(course),
    ...checkRecordings(course),
  ];
}
