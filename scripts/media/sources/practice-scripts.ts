import { z } from "zod";
import { contrastSchema, subjectSchema, verbSchema } from "@/src/lib/schemas/content";
import { removeBrackets } from "./spanish-text";
import { createRowSchema, textSchema, translationSchema } from "./topic-script";

/** Ids become part of file names, which must be valid Android resource names. */
const idSchema = z.string().regex(/^[a-z][a-z0-9_]*$/);

const verbSentenceScriptSchema = createRowSchema({
  subject: subjectSchema,
  /** The verb form, with its ending or irregular stem in brackets. */
  markedForm: textSchema,
  es: textSchema,
  ko: textSchema,
}).transform((sentence) => ({ ...sentence, form: removeBrackets(sentence.markedForm) }));

export const verbScriptSchema = z.strictObject({
  ...verbSchema.shape,
  sentences: z.array(verbSentenceScriptSchema).length(subjectSchema.options.length),
});

const labWordShape = { id: idSchema, es: textSchema, ko: textSchema };

export const labSetScriptSchema = z.strictObject({
  id: idSchema,
  contrast: contrastSchema,
  noteKo: textSchema,
  words: z.array(createRowSchema({ ...labWordShape, noteKo: textSchema })).min(2),
  distractors: z.array(createRowSchema(labWordShape)).default([]),
});

export const readingRuleScriptSchema = z.strictObject({
  id: idSchema,
  letters: textSchema,
  titleKo: textSchema,
  noteKo: textSchema,
  /** Brackets mark the letters that the rule is about. */
  examples: z.array(translationSchema).min(2).max(5),
});

export type VerbScript = z.infer<typeof verbScriptSchema>;
export type VerbSentenceScript = VerbScript["sentences"][number];
export type LabSetScript = z.infer<typeof labSetScriptSchema>;
export type LabWordScript = LabSetScript["words"][number];
export type ReadingRuleScript = z.infer<typeof readingRuleScriptSchema>;
