import { writeFileSync } from "node:fs";
import type { z } from "zod";
import { readJsonFile } from "@/scripts/lib/files";

export const CONTENT_DIRECTORY = "content";

function getCollectionPath(name: string): string {
  return `${CONTENT_DIRECTORY}/${name}.json`;
}

export function readCollection<Row>(name: string, rowSchema: z.ZodType<Row>): Row[] {
  return readJsonFile(getCollectionPath(name), rowSchema.array());
}

/** The "compact" `format` has one row per line, and "indented" has one field per line. */
export function writeCollection(
  name: string,
  rows: object[],
  format: "compact" | "indented" = "compact",
): void {
  const json =
    format === "indented"
      ? JSON.stringify(rows, null, 2)
      : `[\n${rows.map((row) => JSON.stringify(row)).join(",\n")}\n]`;
  writeFileSync(getCollectionPath(name), `${json}\n`);
}
