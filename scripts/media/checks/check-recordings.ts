import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { RECORDINGS_DIRECTORY } from "@/scripts/media/directories";
import type { Course } from "@/scripts/media/sources/course";
import { getRecordingPath } from "@/scripts/media/speech/recording";
import { listCourseRequests } from "@/scripts/media/speech/requests";

/** Reports recordings that replace no line, because of a misspelled path or an edited line. */
export function checkRecordings(course: Course): string[] {
  if (!existsSync(RECORDINGS_DIRECTORY)) {
    return [];
  }
  const usedPaths = new Set(
    listCourseRequests(course).map((request) => `${getRecordingPath(request)}.wav`),
  );
  return readdirSync(RECORDINGS_DIRECTORY, { recursive: true, encoding: "utf8" })
    .map((fileName) => path.join(RECORDINGS_DIRECTORY, fileName))
    .filter(
      (filePath) => !["", ".txt"].includes(path.extname(filePath)) && !usedPaths.has(filePath),
    )
    .map(
      (filePath) => `${filePath}: Replaces no line; npm run media:phones prints the expected path`,
    );
}
