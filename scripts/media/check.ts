// Usage: npm run media:check -- [topic ids] [--list-sentences]
// Reports every problem in the scripts of the given topics, or of the whole course. Needs no voices.
import { existsSync } from "node:fs";
import { parseArgs } from "node:util";
import { runCommand } from "@/scripts/lib/run-command";
import { checkCourse } from "./checks/check-course";
import { listDistinctSentences } from "./checks/check-glosses";
import { checkTopic } from "./checks/check-topic";
import { SCRIPTS_DIRECTORY } from "./directories";
import { type Course, readCourse } from "./sources/course";
import { formatTopicId } from "./sources/expressions";
import { loadOutline } from "./sources/outline";
import { listVideoLines } from "./sources/topic-lines";
import type { TopicScript } from "./sources/topic-script";

/** Returns the `problems` of the script and the gloss file of `topicId`. */
function selectFileProblems(problems: string[], topicId: number): string[] {
  const fileName = `${formatTopicId(topicId)}.yaml`;
  const scriptPath = `${SCRIPTS_DIRECTORY}/topics/${fileName}`;
  return existsSync(scriptPath)
    ? problems.filter((problem) => problem.includes(`${fileName}:`))
    : [`${scriptPath}:1: No such file`];
}

function printSentences(topic: TopicScript): void {
  const sentences = listDistinctSentences(listVideoLines(topic));
  console.log(`# Topic ${topic.id}: ${sentences.length} sentences`);
  sentences.forEach((sentence) => console.log(sentence.es));
}

function printProblems(problems: string[]): void {
  problems.sort(new Intl.Collator("en", { numeric: true }).compare);
  problems.forEach((problem) => console.log(problem));
  process.exitCode = problems.length > 0 ? 1 : 0;
}

function printMissingTopics(course: Course, lastTopicId: number): void {
  const missingIds = Array.from({ length: lastTopicId }, (_, index) => index + 1).filter(
    (topicId) => !course.topics.some(({ id }) => id === topicId),
  );
  if (missingIds.length > 0) {
    console.log(
      `Missing or invalid topics: ${missingIds.join(", ")}. Correct uses of their expressions are reported as problems until they load.`,
    );
  }
}

function runCheck(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { "list-sentences": { type: "boolean", default: false } },
  });
  const topicIds = positionals.map(Number);
  const isWholeCourse = topicIds.length === 0;
  const { course, problems } = readCourse();
  const topics = course.topics.filter(({ id }) => isWholeCourse || topicIds.includes(id));
  const fileProblems = isWholeCourse
    ? problems
    : topicIds.flatMap((topicId) => selectFileProblems(problems, topicId));

  if (values["list-sentences"]) {
    topics.forEach(printSentences);
    printProblems(fileProblems);
    return;
  }
  const allProblems = [
    ...fileProblems,
    ...(isWholeCourse
      ? checkCourse({ ...course, outline: loadOutline() })
      : topics.flatMap((topic) => checkTopic(course, topic))),
  ];
  printProblems(allProblems);
  printMissingTopics(course, topics.at(-1)?.id ?? 0);
  console.log(`Topics checked: ${topics.length}. Problems: ${allProblems.length}.`);
}

runCommand(runCheck);
