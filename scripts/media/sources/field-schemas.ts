import { z } from "zod";

export const textSchema = z.string().trim().min(1);

/** Returns a schema that parses "a | b | c" into the fields of `shape`, in their order. */
export function createRowSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const fieldNames = Object.keys(shape);
  return z
    .string()
    .transform((row) => row.split("|").map((value) => value.trim()))
    .refine((values) => values.length === fieldNames.length, `Expected "${fieldNames.join(" | ")}"`)
    .transform((values): unknown =>
      Object.fromEntries(fieldNames.map((name, index) => [name, values[index]])),
    )
    .pipe(z.object(shape));
}

export const translationSchema = createRowSchema({ es: textSchema, ko: textSchema });

/** Spellings used for synthesis only, by written word. */
export const respellingsSchema = z.record(textSchema, textSchema);

export type Respellings = z.infer<typeof respellingsSchema>;
