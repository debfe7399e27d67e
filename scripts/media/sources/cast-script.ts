import { z } from "zod";
import { textSchema } from "./field-schemas";

const castMemberSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z]+$/),
    nameKo: textSchema,
    /** Synthesizer pitch, in percent. */
    pitchPercent: z.int().min(50).max(200),
    /** Resampling ratio. It scales the formants and the pitch; above 1 is a shorter vocal tract. */
    formantRatio: z.number().min(0.85).max(1.25),
  })
  .transform(({ nameKo, ...voice }) => ({ id: voice.id, nameKo, voice }));

export const castScriptSchema = z.array(castMemberSchema);

export type CastMember = z.infer<typeof castMemberSchema>;
export type Voice = CastMember["voice"];
