// Usage: npm run media:encode -- [--workers count]
// Turns the scripts and the art into media segments, clips, pictures and content; see docs/media.md.
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { writeAssetIndex } from "@/scripts/content/asset-index";
import { assertNoProblems } from "@/scripts/lib/errors";
import { runCommand } from "@/scripts/lib/run-command";
import { checkCourse } from "./checks/check-course";
import { encodeClips } from "./clips/encode-clips";
import { buildEpisodes } from "./episodes/build-episodes";
import { loadCourse } from "./sources/course";
import { loadOutline } from "./sources/outline";

function parseWorkerCount(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--workers must be a positive integer, received "${text}"`);
  }
  return Number(text);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { workers: { type: "string", default: String(availableParallelism()) } },
  });
  const workerCount = parseWorkerCount(values.workers);
  const course = { ...loadCourse(), outline: loadOutline() };
  assertNoProblems(checkCourse(course));

  await buildEpisodes(course, workerCount);
  await encodeClips(course, workerCount);
  writeAssetIndex();
  console.log("Media segments, clips, pictures and content are up to date.");
});
