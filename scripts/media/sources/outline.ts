import { z } from "zod";
import { SCRIPTS_DIRECTORY } from "@/scripts/media/directories";
import { verbIdSchema } from "@/src/lib/schemas/content";
import type { Course } from "./course";
import { readSourceFile } from "./source-file";
import type { TopicScript } from "./topic-script";

const OUTLINE_PATH = `${SCRIPTS_DIRECTORY}/course.yaml`;

const topicGroupSchema = z.strictObject({ nameKo: z.string(), topicIds: z.array(z.int()).min(5) });

/** The order of the course and the Korean text that its episodes share. */
const outlineSchema = z.strictObject({
  units: z.array(topicGroupSchema.extend({ verbIds: z.array(verbIdSchema).min(1) })),
  rehearsals: z.array(topicGroupSchema.extend({ icon: z.string() })),
  exactDurationsSec: z.record(z.string(), z.number().optional()),
  turnPausesSec: z.record(z.string(), z.number().positive().optional()),
  previewNoteKo: z.string(),
  titlesKo: z.record(
    z.enum(["speed", "learn", "substitute", "listen", "unitReview", "rehearsal"]),
    z.string(),
  ),
  chaptersKo: z.record(
    z.enum([
      "expression",
      "dialogue",
      "newDialogues",
      "repeat",
      "substitute",
      "substituteFromKorean",
      "localReplies",
      "sounds",
      "verb",
      "review",
      "preview",
      "hiddenDialogues",
      "fastDialogues",
      "recall",
    ]),
    z.string(),
  ),
});

type Outline = z.infer<typeof outlineSchema>;
export type RehearsalOutline = Outline["rehearsals"][number];

export type OutlinedCourse = Course & { outline: Outline };

export function loadOutline(): Outline {
  const { data, problems } = readSourceFile(OUTLINE_PATH, outlineSchema);
  if (data === null) {
    throw new Error(problems.join("\n"));
  }
  return data;
}

export function getTopic(course: Course, topicId: number): TopicScript {
  const topic = course.topics.find(({ id }) => id === topicId);
  if (topic === undefined) {
    throw new Error(`${OUTLINE_PATH}: topic ${topicId} has no script`);
  }
  return topic;
}

/** Returns the index into `outline.units` of the unit that lists `topicId`. */
export function getUnitIndex(outline: Outline, topicId: number): number {
  const unitIndex = outline.units.findIndex((unit) => unit.topicIds.includes(topicId));
  if (unitIndex === -1) {
    throw new Error(`${OUTLINE_PATH}: no unit lists topic ${topicId}`);
  }
  return unitIndex;
}
