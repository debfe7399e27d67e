import { z } from "zod";

export const licensesSchema = z.object({
  entries: z.array(z.object({ name: z.string(), license: z.string(), textIndex: z.int() })),
  /** Each distinct licence text, once. */
  texts: z.array(z.string()),
});

export type Licenses = z.infer<typeof licensesSchema>;
export type LicenseEntry = Licenses["entries"][number];
