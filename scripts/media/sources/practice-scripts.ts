import { z } from "zod";
import { contrastSchema, subjectSchema, verbSchema } from "@/src/lib/schemas/content";
import { createRowSchema, respellingsSchema, textSchema, translationSchema } from "./field-schemas";
import { removeBrackets } from "./spanish-text";

/** Ids become part of file names, which must be valid Android resource names. */
const idSchema = z.string().regex(/^[a-z][a-z0-9_]*$/);

const verbSentenceScriptSchema = createRowSchema({
  subject: subjectSchema,
  /** The verb form, with its ending or irregular stem in brackets. */
  markedForm: textSchema,
  es: textSchema,
  ko: textSchema,
}).transform((sentence) => ({ ...sentence, form: removeBrackets(sentence.markedForm) }));

export const verbScriptSchema = z
  .strictObject({
    ...verbSchema.shape,
    respellings: respellingsSchema.default({}),
    sentences: z.array(verbSentenceScriptSchema).length(subjectSchema.options.length),
  })
  .transform(({ respellings, sentences, ...verb }) => ({
    ...verb,
    sentences: sentences.map((sentence) => ({ ...sentence, respellings })),
  }));

const labWordShape = { id: idSchema, es: textSchema, ko: textSchema };

export const labSetScriptSchema = z.strictObject({
  id: idSchema,
  contrast: contrastSchema,
  noteKo: textSchema,
  words: z.array(createRowSchema({ ...labWordShape, noteKo: textSchema })).min(2),
  distractors: z.array(createRowSchema(labWordShape)).default([]),
});

/** Parses [start, end] in milliseconds. */
const timeRangeSchema = z
  .tuple([z.int().nonnegative(), z.int()])
  .refine(([startMs, endMs]) => startMs < endMs, "Expected the start before the end")
  .transform(([startMs, endMs]) => ({ startSec: startMs / 1000, endSec: endMs / 1000 }));

const labAnnotationSchema = z.strictObject({
  /** Input to the Spain voice, in place of the word. */
  markup: textSchema.optional(),
  rhotic: timeRangeSchema.optional(),
  fricative: timeRangeSchema.optional(),
  vowels: z.array(timeRangeSchema).optional(),
});

/** By clip name, such as `perro_es`. */
export const labAnnotationsSchema = z.record(idSchema, labAnnotationSchema);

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
export type LabAnnotation = z.infer<typeof labAnnotationSchema>;
