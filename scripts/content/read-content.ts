import { readFileSync } from "node:fs";
import type { z } from "zod";

/** Returns the rows of content/`name`.json, parsed by `rowSchema`. */
export function readCollection<Row>(name: string, rowSchema: z.ZodType<Row>): Row[] {
  return rowSchema.array().parse(JSON.parse(readFileSync(`content/${name}.json`, "utf8")));
}
