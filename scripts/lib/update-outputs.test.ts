import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, expect, test } from "@jest/globals";
import { z } from "zod";
import { updateOutputs } from "./update-outputs";

const FAILING_HASH = "failing";
let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "outputs-"));
});
afterEach(() => rmSync(directory, { recursive: true }));

/** Returns the names of the files that were built. */
async function updateFiles(hashes: Record<string, string>) {
  const builtNames: string[] = [];
  const outputs = Object.entries(hashes).map(([fileName, hash]) => ({
    fileName,
    hash,
    async build(filePath: string) {
      await writeFile(filePath, hash);
      if (hash === FAILING_HASH) {
        throw new Error("The encoder failed");
      }
      builtNames.push(fileName);
      return null;
    },
  }));
  await updateOutputs({ directory, extension: ".txt", outputs, resultSchema: z.null() }, 1);
  return builtNames;
}

test("only a file whose hash changed is built again", async () => {
  await updateFiles({ "a.txt": "1", "b.txt": "1" });
  expect(await updateFiles({ "a.txt": "1", "b.txt": "2" })).toEqual(["b.txt"]);
});

test("a deleted file is built again", async () => {
  await updateFiles({ "a.txt": "1" });
  rmSync(path.join(directory, "a.txt"));
  expect(await updateFiles({ "a.txt": "1" })).toEqual(["a.txt"]);
});

test("a file that is no longer an output is deleted", async () => {
  await updateFiles({ "a.txt": "1", "b.txt": "1" });
  await updateFiles({ "a.txt": "1" });
  expect(readdirSync(directory)).toEqual(["a.txt", "manifest.json"]);
});

test("a run after a failure keeps the files that were completed", async () => {
  await expect(updateFiles({ "a.txt": "1", "b.txt": FAILING_HASH })).rejects.toThrow();
  expect(await updateFiles({ "a.txt": "1", "b.txt": "1" })).toEqual(["b.txt"]);
});

test("a failed build keeps the previous file", async () => {
  await updateFiles({ "a.txt": "1" });
  await expect(updateFiles({ "a.txt": FAILING_HASH })).rejects.toThrow();
  expect(readFileSync(path.join(directory, "a.txt"), "utf8")).toBe("1");
});

test("reverting the input of a failed build builds nothing", async () => {
  await updateFiles({ "a.txt": "1" });
  await expect(updateFiles({ "a.txt": FAILING_HASH })).rejects.toThrow();
  expect(await updateFiles({ "a.txt": "1" })).toEqual([]);
});

test("a manifest with a merge conflict is an error that names it", async () => {
  await writeFile(path.join(directory, "manifest.json"), "{\n<<<<<<< HEAD\n");
  await expect(updateFiles({ "a.txt": "1" })).rejects.toThrow("manifest.json: ");
});
