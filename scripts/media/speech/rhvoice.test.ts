import { readFileSync } from "node:fs";
import { expect, test } from "@jest/globals";
import { formatPhones, getWordPhones } from "./pronunciation";
import { assertVoiceData, parsePhoneLabels } from "./rhvoice";

const phones = parsePhoneLabels(readFileSync("test/fixtures/speech/si-un-cafe.lab", "utf8"));

test("labels give each word its phones, syllables and stress", () => {
  expect(formatPhones(getWordPhones(phones, 2))).toBe("k a . ˈf e");
});

test("a pause is a gap between two phones", () => {
  const [, lastOfFirstWord, firstOfSecondWord] = phones;
  expect(firstOfSecondWord.startSec - lastOfFirstWord.endSec).toBeCloseTo(0.3, 1);
});

test("an unset RHVOICE_DATA_PATH is named in the error", () => {
  expect(() => assertVoiceData(undefined)).toThrow("RHVOICE_DATA_PATH is not set");
});

test("a directory without the voice is an error that names the missing file", () => {
  expect(() => assertVoiceData("scripts")).toThrow("has no voices/mateo/voice.info");
});
