import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import {
  readJsonFile,
  withTemporaryDirectory,
  writeFileAtomically,
  writeJsonEntries,
} from "./files";
import { runTasks } from "./run-tasks";

export type Output<Result> = {
  fileName: string;
  /** Identifies everything that the file is built from. */
  hash: string;
  /** Writes the file. The result is kept in the manifest. */
  build: (filePath: string) => Promise<Result>;
};

type OutputSet<Result> = {
  /** Holds the files and their manifest.json. */
  directory: string;
  /** Files with this extension that are not in `outputs` are deleted. */
  extension: string;
  outputs: Output<Result>[];
  resultSchema: z.ZodType<Result>;
};

type Manifest<Result> = Record<string, { hash: string; result: Result }>;

function readManifest<Result>(filePath: string, resultSchema: z.ZodType<Result>): Manifest<Result> {
  const schema = z.record(z.string(), z.object({ hash: z.string(), result: resultSchema }));
  return existsSync(filePath) ? readJsonFile(filePath, schema) : {};
}

/**
 * Builds the files that are missing or whose hash changed, and returns one result per output.
 * A failed build leaves the previous file and its manifest entry unchanged.
 */
export async function updateOutputs<Result>(
  { directory, extension, outputs, resultSchema }: OutputSet<Result>,
  workerCount: number,
): Promise<Result[]> {
  mkdirSync(directory, { recursive: true });
  const manifestPath = path.join(directory, "manifest.json");
  const manifest = readManifest(manifestPath, resultSchema);
  const existingNames = readdirSync(directory).filter((fileName) => fileName.endsWith(extension));

  function isOutdated({ fileName, hash }: Output<Result>): boolean {
    return (
      !existingNames.includes(fileName) ||
      !(fileName in manifest) ||
      manifest[fileName].hash !== hash
    );
  }

  await runTasks(directory, outputs.filter(isOutdated), workerCount, ({ fileName, hash, build }) =>
    withTemporaryDirectory(async (buildDirectory) => {
      const buildPath = path.join(buildDirectory, fileName);
      manifest[fileName] = { hash, result: await build(buildPath) };
      writeFileAtomically(path.join(directory, fileName), readFileSync(buildPath));
      // Saved after every file, so that an interrupted run can resume.
      writeJsonEntries(manifestPath, Object.entries(manifest));
    }),
  );

  const outputNames = outputs.map(({ fileName }) => fileName);
  existingNames
    .filter((fileName) => !outputNames.includes(fileName))
    .forEach((fileName) => rmSync(path.join(directory, fileName)));
  writeJsonEntries(
    manifestPath,
    outputNames.map((fileName) => [fileName, manifest[fileName]]),
  );
  return outputNames.map((fileName) => manifest[fileName].result);
}
