import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { SingleBar } from "cli-progress";
import { z } from "zod";

export type Output<Result> = {
  fileName: string;
  /** Identifies everything that the file is built from. */
  hash: string;
  /** Writes the file. The result is kept in the manifest. */
  build: (filePath: string) => Promise<Result>;
};

export type OutputSet<Result> = {
  /** Holds the files and their manifest.json. */
  directory: string;
  /** Files with this extension that are not in `outputs` are deleted. */
  extension: string;
  outputs: Output<Result>[];
  resultSchema: z.ZodType<Result>;
};

export type UpdateOptions = {
  workerCount: number;
  /** If given, only outdated files that pass are built, and any other outdated file is an error. */
  isSelected?: (fileName: string) => boolean;
};

type Manifest<Result> = Map<string, { hash: string; result: Result }>;

/** Writes a JSON object with one entry per line, which keeps diffs small. */
export function writeJsonEntries(filePath: string, entries: [string, unknown][]): void {
  const lines = entries.map(([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`);
  writeFileSync(`${filePath}.tmp`, `{\n${lines.sort().join(",\n")}\n}\n`);
  renameSync(`${filePath}.tmp`, filePath);
}

function readManifest<Result>(filePath: string, resultSchema: z.ZodType<Result>): Manifest<Result> {
  const schema = z.record(z.string(), z.object({ hash: z.string(), result: resultSchema }));
  const json: unknown = existsSync(filePath) ? JSON.parse(readFileSync(filePath, "utf8")) : {};
  return new Map(Object.entries(schema.parse(json)));
}

/** Calls `runTask` for each of `items`, `workerCount` at a time, with a progress bar. */
export async function runTasks<Item>(
  label: string,
  items: Item[],
  workerCount: number,
  runTask: (item: Item) => Promise<void>,
): Promise<void> {
  const progressBar = new SingleBar({
    format: `${label} [{bar}] {value}/{total}`,
    clearOnComplete: true,
  });
  const queue = [...items];
  async function drainQueue(): Promise<void> {
    for (let item = queue.shift(); item !== undefined; item = queue.shift()) {
      await runTask(item);
      progressBar.increment();
    }
  }
  progressBar.start(items.length, 0);
  const workers = Array.from({ length: workerCount }, drainQueue);
  try {
    await Promise.all(workers);
  } finally {
    // After a failure, the running tasks finish and no other task starts.
    queue.length = 0;
    await Promise.allSettled(workers);
    progressBar.stop();
  }
}

/** Builds the files that are missing or whose hash changed. Returns one result per output. */
export async function updateOutputs<Result>(
  { directory, extension, outputs, resultSchema }: OutputSet<Result>,
  { workerCount, isSelected = (): boolean => true }: UpdateOptions,
): Promise<Result[]> {
  mkdirSync(directory, { recursive: true });
  const manifestPath = path.join(directory, "manifest.json");
  const hashes = new Map(outputs.map(({ fileName, hash }) => [fileName, hash]));
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(extension));
  const manifest = new Map(
    [...readManifest(manifestPath, resultSchema)].filter(
      ([fileName, { hash }]) => hashes.get(fileName) === hash && fileNames.includes(fileName),
    ),
  );
  // The manifest lists only complete files at all times, so an interrupted run can resume.
  writeJsonEntries(manifestPath, [...manifest]);
  const outdated = outputs.filter(
    ({ fileName }) => !manifest.has(fileName) && isSelected(fileName),
  );
  await runTasks(directory, outdated, workerCount, async ({ fileName, hash, build }) => {
    manifest.set(fileName, { hash, result: await build(path.join(directory, fileName)) });
    writeJsonEntries(manifestPath, [...manifest]);
  });

  fileNames
    .filter((fileName) => !hashes.has(fileName))
    .forEach((fileName) => rmSync(path.join(directory, fileName)));
  return outputs.map(({ fileName }) => {
    const entry = manifest.get(fileName);
    if (entry === undefined) {
      throw new Error(`${path.join(directory, fileName)} is also outdated but was not selected`);
    }
    return entry.result;
  });
}
