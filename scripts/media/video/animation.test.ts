import { expect, test } from "@jest/globals";
import { buildVoicedLine } from "@/test/fixtures/media-segments";
import { animateCharacter, chooseMouth, choosePose } from "./animation";
import { layOutLines } from "./layout";

// The line is spoken in frames 8 to 23, and its second sentence from frame 16.
const line = buildVoicedLine("Claro. Gracias.", 2.048, { pauseSec: 1.024 });
const layout = layOutLines([line]);

test.each([
  ["a", "open"],
  ["i", "half"],
  ["m", "closed"],
])("the phone %s shows the %s mouth", (symbol, expected) => {
  expect(chooseMouth([{ ...line.speech.phones[0], symbol }], 0)).toBe(expected);
});

test.each([
  ["Buenos días, señora.", "wave"],
  ["Muchas gracias.", "chest"],
  ["¿Con todo?", "explain"],
  ["Es de pollo.", "rest"],
])("%s is spoken in the %s pose", (sentence, expected) => {
  expect(choosePose(sentence)).toBe(expected);
});

test("the speaker's mouth is open exactly while the line is spoken", () => {
  const mouths = animateCharacter(layout, "mateo", 0).map((frame) => frame.mouth);
  expect([mouths.indexOf("open"), mouths.lastIndexOf("open")]).toEqual([8, 23]);
});

test("the listener's mouth stays closed", () => {
  const mouths = animateCharacter(layout, "mina", 1).map((frame) => frame.mouth);
  expect(new Set(mouths)).toEqual(new Set(["closed"]));
});

test("a gesture starts one frame before its sentence", () => {
  expect(animateCharacter(layout, "mateo", 0).findIndex(({ pose }) => pose === "chest")).toBe(15);
});

test("two characters blink at different times", () => {
  const blinkIndices = [0, 1].map((phase) =>
    animateCharacter(layout, "mina", phase).findIndex(({ eyes }) => eyes === "closed"),
  );
  expect(blinkIndices).toEqual([9, 21]);
});
