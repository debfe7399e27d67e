import { cp } from "node:fs/promises";
import { expect, test } from "@jest/globals";
import { withTemporaryDirectory } from "@/scripts/lib/files";
import { SCRIPTS_DIRECTORY } from "@/scripts/media/directories";
import { readCourse } from "./course";

test("a topic whose id differs from its file name is reported", async () => {
  const problems = await withTemporaryDirectory(async (directory) => {
    await cp(SCRIPTS_DIRECTORY, directory, { recursive: true });
    await cp(`${directory}/topics/06.yaml`, `${directory}/topics/99.yaml`);
    return readCourse(directory).problems;
  });
  expect(problems).toEqual([
    expect.stringContaining("99.yaml:1: id: Expected the number in the file name"),
  ]);
});
