// Usage: npm run media:encode -- [topic ids] [--workers count]
// Turns the scripts and the art into media segments, clips, pictures and content; see docs/media.md.
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { runCommand } from "./assembly/run-command";
import { encodeClips } from "./clips/encode-clips";
import { buildEpisodes } from "./episodes/build-episodes";
import { loadOutline } from "./episodes/outline";
import { writeAssetIndex } from "./episodes/write-content";
import { type Course, loadCourse } from "./sources/course";
import { formatTopicId } from "./sources/expressions";

function parseWorkerCount(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--workers must be a positive integer, received "${text}"`);
  }
  return Number(text);
}

function parseTopicId(course: Course, text: string): number {
  if (!course.topics.some(({ id }) => id === Number(text))) {
    throw new Error(`"${text}" is not the id of a topic`);
  }
  return Number(text);
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { workers: { type: "string", default: String(availableParallelism()) } },
  });
  const course = { ...loadCourse(), outline: loadOutline() };
  const workerCount = parseWorkerCount(values.workers);
  const topicIds = positionals.map((text) => parseTopicId(course, text));

  function isSelected(fileName: string): boolean {
    return (
      topicIds.length === 0 || topicIds.some((id) => fileName.startsWith(`${formatTopicId(id)}-`))
    );
  }

  await buildEpisodes(course, { workerCount, isSelected });
  await encodeClips(course, { workerCount });
  writeAssetIndex();
  console.log("Media segments, clips, pictures and content are up to date.");
});
