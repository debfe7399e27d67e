import { randomUUID } from "node:crypto";
import { readFileSync, renameSync, writeFileSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { z } from "zod";
import { getErrorMessage } from "./errors";

export function readJsonFile<Data>(filePath: string, schema: z.ZodType<Data>): Data {
  const json = readFileSync(filePath, "utf8");
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new Error(`${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}

/** Renames a complete file to `filePath`, so that a concurrent reader never sees a partial one. */
export function writeFileAtomically(filePath: string, data: string | Uint8Array): void {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  writeFileSync(temporaryPath, data);
  renameSync(temporaryPath, filePath);
}

/** Writes a JSON object with one entry per line, which keeps diffs small. */
export function writeJsonEntries(filePath: string, entries: [string, unknown][]): void {
  const lines = entries.map(([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`);
  writeFileAtomically(filePath, `{\n${lines.sort().join(",\n")}\n}\n`);
}

/** Calls `callback` with a new directory, and removes that directory afterwards. */
export async function withTemporaryDirectory<Result>(
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), "orejita-"));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
