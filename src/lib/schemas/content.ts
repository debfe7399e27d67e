import { z } from "zod";

/** Path of a bundled file, relative to the project root. */
const assetPathSchema = z.string();

export const registerSchema = z.enum(["casual", "polite", "neutral"]);
export const contrastSchema = z.enum(["r_rr", "stress", "number", "other"]);
export const subjectSchema = z.enum(["yo", "tu", "el", "nosotros", "ellos"]);
export const episodeTypeSchema = z.enum(["short", "speed", "nine"]);
export const verbIdSchema = z.enum([
  "ser",
  "estar",
  "tener",
  "hablar",
  "comer",
  "vivir",
  "ir",
  "querer",
  "poder",
]);
const blueprintSchema = z.enum([
  "short",
  "speed",
  "learn",
  "substitute",
  "listen",
  "unitReview",
  "rehearsal",
]);
export const faultSchema = z.enum([
  "register",
  "person",
  "question_type",
  "misheard_detail",
  "word_choice",
  "korean_transfer",
]);

const translationSchema = z.object({ es: z.string(), ko: z.string() });

export const unitSchema = z.object({
  id: z.int(),
  nameKo: z.string(),
  verbIds: z.array(verbIdSchema),
});

export const topicSchema = z.object({
  id: z.int(),
  nameKo: z.string(),
  unitId: z.int(),
  register: registerSchema,
  sceneKo: z.string(),
  summaryKo: z.string(),
  /** 960x540 picture of the topic's scene with two characters. */
  cover: assetPathSchema,
});

export const characterSchema = z.object({
  id: z.string(),
  nameKo: z.string(),
  /** Square portrait on a coloured background. */
  avatar: assetPathSchema,
});

/** `es` split into the fixed parts of the pattern and the replaceable slots. */
const patternPartsSchema = z.array(z.object({ text: z.string(), isPattern: z.boolean() }));

export const expressionSchema = z.object({
  /** `expr_06_1` is the first expression of topic 6. */
  id: z.string(),
  topicId: z.int(),
  es: z.string(),
  pattern: z.string(),
  ko: z.string(),
  register: registerSchema,
  audio: assetPathSchema,
  audioSlow: assetPathSchema,
  parts: patternPartsSchema,
  noteKo: z.string(),
  /** The pattern with other words in its slots. Examples have no audio. */
  examples: z.array(translationSchema.extend({ parts: patternPartsSchema })),
  /** Synonyms and related terms, used by search only. */
  keywords: z.array(z.string()),
  otherRegister: translationSchema
    .extend({ register: registerSchema, audio: assetPathSchema })
    .nullable(),
});

export const pronWordSchema = z.object({
  id: z.string(),
  spelling: z.string(),
  stressIndex: z.int(),
  contrast: contrastSchema,
  noteKo: z.string(),
  audioMx: assetPathSchema,
  audioEs: assetPathSchema,
  syllables: z.array(z.string()),
  /** For `contrast: "number"`, the value in digits. */
  meaningKo: z.string(),
  contrastSetId: z.string(),
  /** True if c or z is [s] in Mexico and [θ] in Spain. */
  hasAccentDifference: z.boolean(),
});

export const contrastSetSchema = z.object({
  id: z.string(),
  noteKo: z.string(),
  /** Quiz choices that have no card in the lab. */
  distractors: z.array(
    pronWordSchema.pick({ id: true, spelling: true, meaningKo: true, audioMx: true }),
  ),
});

export const readingRuleSchema = z.object({
  id: z.string(),
  letters: z.string(),
  titleKo: z.string(),
  noteKo: z.string(),
  examples: z.array(
    translationSchema.extend({
      /** `es` split so that `isPattern` marks the letters that the rule is about. */
      parts: expressionSchema.shape.parts,
      audio: assetPathSchema,
    }),
  ),
});

export const verbSchema = z.object({
  id: verbIdSchema,
  meaningKo: z.string(),
  isRegular: z.boolean(),
  noteKo: z.string(),
});

export const verbSentenceSchema = z.object({
  /** `tener_yo` is the yo sentence of tener. */
  id: z.string(),
  verb: verbIdSchema,
  subject: subjectSchema,
  /** Contains `form` as a whole word exactly once. */
  sentenceEs: z.string(),
  form: z.string(),
  meaningKo: z.string(),
  audio: assetPathSchema,
  /** `form` split so that `isPattern` marks the ending or the irregular stem. */
  formParts: expressionSchema.shape.parts,
});

/** A line of the partner, with the learner's reply choices. */
const missionTurnSchema = translationSchema.extend({
  /** Character id of the partner. */
  speaker: z.string(),
  audio: assetPathSchema,
  intentKo: z.string(),
  choices: z.array(z.string()),
  correctIndex: z.int(),
  replyKo: z.string(),
  replyAudio: assetPathSchema,
  /** One entry per choice; `null` at `correctIndex`. */
  explanations: z.array(z.object({ fault: faultSchema, ko: z.string() }).nullable()),
});

export const missionSchema = z.object({
  /** `mission_06` is the mission of topic 6. */
  id: z.string(),
  topicId: z.int(),
  register: registerSchema,
  titleKo: z.string(),
  goalKo: z.string(),
  partnerId: z.string(),
  partnerKo: z.string(),
  turns: z.array(missionTurnSchema),
  registerNote: z.object({
    noteKo: z.string(),
    casual: translationSchema,
    polite: translationSchema,
  }),
});

export const episodeSchema = z.object({
  id: z.string(),
  type: episodeTypeSchema,
  topicId: z.int(),
  /** The featured expression comes first. */
  expressionIds: z.array(z.string()),
  titleKo: z.string(),
  durationSec: z.int(),
  video: assetPathSchema,
  thumbnail: assetPathSchema,
  blueprint: blueprintSchema,
});

export type Register = z.infer<typeof registerSchema>;
export type Contrast = z.infer<typeof contrastSchema>;
export type Subject = z.infer<typeof subjectSchema>;
export type EpisodeType = z.infer<typeof episodeTypeSchema>;
export type VerbId = z.infer<typeof verbIdSchema>;
export type Blueprint = z.infer<typeof blueprintSchema>;
export type Unit = z.infer<typeof unitSchema>;
export type Topic = z.infer<typeof topicSchema>;
export type Character = z.infer<typeof characterSchema>;
export type Expression = z.infer<typeof expressionSchema>;
export type ExpressionExample = Expression["examples"][number];
export type TextPart = Expression["parts"][number];
export type PronWord = z.infer<typeof pronWordSchema>;
export type ContrastSet = z.infer<typeof contrastSetSchema>;
export type ReadingRule = z.infer<typeof readingRuleSchema>;
export type Verb = z.infer<typeof verbSchema>;
export type VerbSentence = z.infer<typeof verbSentenceSchema>;
export type Mission = z.infer<typeof missionSchema>;
export type MissionTurn = z.infer<typeof missionTurnSchema>;
export type Episode = z.infer<typeof episodeSchema>;
