import { z } from "zod";
import { faultSchema, registerSchema } from "@/src/lib/schemas/content";
import { createRowSchema, respellingsSchema, textSchema, translationSchema } from "./field-schemas";

const spokenLineSchema = createRowSchema({ speaker: textSchema, es: textSchema, ko: textSchema });
const questionSchema = createRowSchema({
  ko: textSchema,
  answerKo: textSchema,
  answerEs: textSchema,
});

const expressionScriptSchema = z.strictObject({
  es: textSchema,
  ko: textSchema,
  pattern: textSchema,
  register: registerSchema,
  noteKo: textSchema,
  patternNoteKo: textSchema,
  otherRegister: translationSchema.optional(),
  /** Search terms that occur in neither the expression nor its substitutions. */
  keywords: z.array(textSchema).default([]),
  substitutions: z
    .array(createRowSchema({ es: textSchema, slotKo: textSchema, ko: textSchema }))
    .length(3),
  recallPrompt: spokenLineSchema,
});

const dialogueScriptSchema = z.strictObject({
  titleKo: textSchema,
  situationKo: textSchema,
  noteKo: textSchema,
  /** Material Design icon name, drawn on the thumbnail. */
  icon: textSchema,
  /** Character ids: left, right. */
  cast: z.tuple([textSchema, textSchema]),
  lines: z.array(spokenLineSchema).min(6).max(8),
  question: questionSchema,
  fast: z.strictObject({
    titleKo: textSchema,
    /** Replacement lines by one-based line number. */
    changes: z.record(z.string(), translationSchema),
    questions: z.tuple([questionSchema, questionSchema]),
  }),
});

const missionScriptSchema = z.strictObject({
  titleKo: textSchema,
  goalKo: textSchema,
  partner: textSchema,
  partnerKo: textSchema,
  turns: z
    .array(
      z.strictObject({
        line: translationSchema,
        intentKo: textSchema,
        reply: translationSchema,
        distractors: z
          .array(createRowSchema({ es: textSchema, fault: faultSchema, explanationKo: textSchema }))
          .length(2),
      }),
    )
    .min(5)
    .max(8),
  registerNote: z.strictObject({
    noteKo: textSchema,
    casual: translationSchema,
    polite: translationSchema,
  }),
});

export const topicScriptSchema = z.strictObject({
  id: z.int().positive(),
  nameKo: textSchema,
  register: registerSchema,
  /** File name in media/art/scenes, without the extension. */
  scene: textSchema,
  sceneKo: textSchema,
  summaryKo: textSchema,
  lessonSkillsKo: z.strictObject({ learn: textSchema, substitute: textSchema, listen: textSchema }),
  respellings: respellingsSchema.default({}),
  expressions: z.array(expressionScriptSchema).length(3),
  localReplies: z.strictObject({
    speaker: textSchema,
    noteKo: textSchema,
    lines: z.array(translationSchema).length(4),
  }),
  dialogues: z.array(dialogueScriptSchema).length(5),
  mission: missionScriptSchema,
});

export type TopicScript = z.infer<typeof topicScriptSchema>;
export type ExpressionScript = z.infer<typeof expressionScriptSchema>;
export type DialogueScript = z.infer<typeof dialogueScriptSchema>;
export type MissionScript = z.infer<typeof missionScriptSchema>;
export type SpokenLine = z.infer<typeof spokenLineSchema>;
export type QuestionScript = z.infer<typeof questionSchema>;
