import { readFileSync } from "node:fs";
import { expect, test } from "@jest/globals";
import appJson from "@/app.json";

test.each([
  ["android/ko-KR/title.txt", 30],
  ["android/ko-KR/short_description.txt", 80],
  ["android/ko-KR/full_description.txt", 4000],
  [`android/ko-KR/changelogs/${appJson.expo.android.versionCode}.txt`, 500],
  ["ios/ko/name.txt", 30],
  ["ios/ko/subtitle.txt", 30],
  ["ios/ko/promotional_text.txt", 170],
  ["ios/ko/description.txt", 4000],
])("%s fits the store's limit of %d characters", (file, maxLength) => {
  const text = readFileSync(`fastlane/metadata/${file}`, "utf8").trim();
  expect(text.length).toBeLessThanOrEqual(maxLength);
});

test("the App Store keywords fit 100 bytes", () => {
  const keywords = readFileSync("fastlane/metadata/ios/ko/keywords.txt", "utf8").trim();
  expect(Buffer.byteLength(keywords)).toBeLessThanOrEqual(100);
});
