import { assembleEpisodes } from "@/scripts/media/assembly/assemble-episodes";
import { readEditLists } from "@/scripts/media/assembly/edit-lists";
import { EPISODE_DIRECTORY, SEGMENT_DIRECTORY } from "@/scripts/media/directories";
import { encodePictures } from "@/scripts/media/pictures/encode-pictures";
import type { OutlinedCourse } from "@/scripts/media/sources/outline";
import { encodeSegments } from "@/scripts/media/video/encode-segments";
import { composeEpisode } from "./compose-episode";
import { planCourse } from "./plan-course";
import { writeContent, writeEditLists } from "./write-content";

/** Updates the videos and pictures of `course`, and only then the content that refers to them. */
export async function buildEpisodes(course: OutlinedCourse, workerCount: number): Promise<void> {
  const plans = planCourse(course);
  await encodePictures(course, plans, workerCount);
  const segments = await encodeSegments(course, workerCount);
  const segmentsById = Object.fromEntries(segments.map((segment) => [segment.id, segment]));
  const episodes = plans.map((plan) =>
    composeEpisode(plan, segmentsById, course.outline.exactDurationsSec[plan.id]),
  );
  writeEditLists(episodes);
  await assembleEpisodes(readEditLists(), SEGMENT_DIRECTORY, EPISODE_DIRECTORY);
  writeContent(course, segments, episodes);
}
