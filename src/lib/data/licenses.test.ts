import { expect, test } from "@jest/globals";
import packageJson from "@/package.json";
import { getLicenses } from "./licenses";

test("every dependency of the app has an entry", () => {
  const names = getLicenses().entries.map(({ name }) => name);
  expect(Object.keys(packageJson.dependencies).filter((name) => !names.includes(name))).toEqual([]);
});

test("every entry has a full licence text", () => {
  const { entries, texts } = getLicenses();
  expect(entries.filter(({ textIndex }) => !/warrant/i.test(texts[textIndex]))).toEqual([]);
});

test("the licences add less than 150 kB to the bundle", () => {
  expect(JSON.stringify(getLicenses()).length).toBeLessThan(150_000);
});
