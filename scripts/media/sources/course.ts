import { readdirSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { assertNoProblems } from "@/scripts/lib/errors";
import { SCRIPTS_DIRECTORY } from "@/scripts/media/directories";
import { type CastMember, castScriptSchema } from "./cast-script";
import { formatTopicId } from "./expressions";
import { type Respellings, respellingsSchema } from "./field-schemas";
import { glossFileSchema, type GlossRow } from "./glosses";
import {
  type LabAnnotation,
  labAnnotationsSchema,
  type LabSetScript,
  labSetScriptSchema,
  type ReadingRuleScript,
  readingRuleScriptSchema,
  type VerbScript,
  verbScriptSchema,
} from "./practice-scripts";
import { readSourceFile } from "./source-file";
import {
  type DialogueScript,
  type SpokenLine,
  type TopicScript,
  topicScriptSchema,
} from "./topic-script";

/** The character with the unchanged voice, who speaks the drills, the verbs and the Lab. */
export const MAIN_SPEAKER_ID = "mateo";

/** A topic id, or the name of another gloss file. */
export type GlossScope = number | "verbs" | "sounds";

export type Course = {
  /** Ordered by id. */
  topics: TopicScript[];
  cast: CastMember[];
  /** Apply to every line. A topic adds its own. */
  respellings: Respellings;
  verbs: VerbScript[];
  labSets: LabSetScript[];
  labAnnotations: Partial<Record<string, LabAnnotation>>;
  readingRules: ReadingRuleScript[];
  /** By file name without the extension; read it with `getGlossRows`. */
  glosses: Map<string, GlossRow[]>;
};

/** Returns the valid source files of `directory` as `course`, and the problems of the others. */
export function readCourse(directory = SCRIPTS_DIRECTORY): { course: Course; problems: string[] } {
  const problems: string[] = [];

  function readData<Data>(name: string, schema: z.ZodType<Data>): Data | null {
    const result = readSourceFile(path.join(directory, `${name}.yaml`), schema);
    problems.push(...result.problems);
    return result.data;
  }

  function listNames(subdirectory: string): string[] {
    return readdirSync(path.join(directory, subdirectory))
      .filter((fileName) => fileName.endsWith(".yaml"))
      .map((fileName) => path.basename(fileName, ".yaml"))
      .sort();
  }

  function readTopic(name: string): TopicScript | null {
    const schema = topicScriptSchema.refine(({ id }) => formatTopicId(id) === name, {
      path: ["id"],
      message: `Expected the number in the file name, ${name}`,
    });
    return readData(`topics/${name}`, schema);
  }

  const course = {
    topics: listNames("topics").flatMap((name) => readTopic(name) ?? []),
    cast: readData("cast", castScriptSchema) ?? [],
    respellings: readData("respellings", respellingsSchema) ?? {},
    verbs: readData("verbs", z.array(verbScriptSchema)) ?? [],
    labSets: readData("lab", z.array(labSetScriptSchema)) ?? [],
    labAnnotations: readData("lab-annotations", labAnnotationsSchema) ?? {},
    readingRules: readData("reading-guide", z.array(readingRuleScriptSchema)) ?? [],
    glosses: new Map(
      listNames("glosses").map((name) => [
        name,
        readData(`glosses/${name}`, glossFileSchema) ?? [],
      ]),
    ),
  };
  return { course, problems };
}

/** Returns the parsed course. Throws one error that lists every problem with its file and line. */
export function loadCourse(): Course {
  const { course, problems } = readCourse();
  assertNoProblems(problems);
  return course;
}

/** Returns `topic` and the topics before it, whose expressions its lines may use. */
export function listTaughtTopics(course: Course, topic: TopicScript): TopicScript[] {
  return course.topics.filter(({ id }) => id <= topic.id);
}

export function getGlossFileName(scope: GlossScope): string {
  return typeof scope === "number" ? formatTopicId(scope) : scope;
}

/** Returns the rows to pass to `getLineGlosses`; none if `scope` has no gloss file. */
export function getGlossRows(course: Course, scope: GlossScope): GlossRow[] {
  return course.glosses.get(getGlossFileName(scope)) ?? [];
}

/** Returns the lines of the fast variant: `dialogue.lines` with `dialogue.fast.changes` applied. */
export function getFastLines(dialogue: DialogueScript): SpokenLine[] {
  return dialogue.lines.map((line, index) => ({ ...line, ...dialogue.fast.changes[index + 1] }));
}
