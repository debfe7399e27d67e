import { z } from "zod";
import { recordsSchema, SCHEMA_VERSION, timestampSchema } from "./records";

export const backupSchema = recordsSchema.extend({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
});

export type Backup = z.infer<typeof backupSchema>;
