import { z } from "zod";
import { writeCollection } from "@/scripts/content/collections";
import { updateOutputs } from "@/scripts/lib/update-outputs";
import type { Course } from "@/scripts/media/sources/course";
import { assertContrasts } from "./check-contrasts";
import { createClipSet } from "./clip";
import { type LabMeasurement, labMeasurementSchema } from "./measure-lab-clip";
import {
  buildContrastSets,
  buildPronWords,
  buildReadingRules,
  buildVerbs,
  buildVerbSentences,
} from "./practice-content";
import { buildExpressions, buildMission } from "./topic-content";

/**
 * Encodes the short clips whose input changed, deletes unused ones, and writes the content
 * collections that refer to them. Throws if a clip of the Lab lacks the contrast that it teaches.
 */
export async function encodeClips(course: Course, workerCount: number): Promise<void> {
  const labClips = createClipSet<LabMeasurement>("lab");
  const guideClips = createClipSet("guide");
  const verbClips = createClipSet("verbs");
  const expressionClips = createClipSet("expressions");
  const missionClips = createClipSet("missions");
  const collections = {
    "pron-words": buildPronWords(course, labClips),
    "contrast-sets": buildContrastSets(course, labClips),
    "reading-rules": buildReadingRules(course, guideClips),
    verbs: buildVerbs(course),
    "verb-sentences": buildVerbSentences(course, verbClips),
    expressions: course.topics.flatMap((topic) => buildExpressions(course, topic, expressionClips)),
    missions: course.topics.map((topic) => buildMission(course, topic, missionClips)),
  };

  const measurements = await updateOutputs(
    { ...labClips, extension: ".m4a", resultSchema: labMeasurementSchema },
    workerCount,
  );
  assertContrasts(
    course.labSets,
    Object.fromEntries(
      labClips.outputs.map(({ fileName }, index) => [fileName, measurements[index]]),
    ),
  );
  for (const clips of [guideClips, verbClips, expressionClips, missionClips]) {
    await updateOutputs({ ...clips, extension: ".m4a", resultSchema: z.null() }, workerCount);
  }
  for (const [name, rows] of Object.entries(collections)) {
    writeCollection(name, rows, "indented");
  }
}
