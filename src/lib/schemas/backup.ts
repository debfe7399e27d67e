import { z } from "zod";
import { recordsSchema, SCHEMA_VERSION } from "./records";

export const backupSchema = recordsSchema.extend({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: z.iso.datetime({ offset: true }),
});

export type Backup = z.infer<typeof backupSchema>;
