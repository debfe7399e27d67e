import { readFileSync } from "node:fs";
import { expect, test } from "@jest/globals";
import { normalizeLoudness } from "@/scripts/media/speech/loudness";
import { decodeWav } from "@/scripts/media/speech/signal";
import { applyTrill } from "@/scripts/media/speech/trill";
import annotations from "@/test/fixtures/speech/annotations.json";
import { assertContrasts, checkContrast } from "./check-contrasts";
import { enhanceContrast } from "./enhance-contrast";
import { measureLabClip } from "./measure-lab-clip";

/** Each fixture is a word as its synthesizer speaks it, without processing. */
function readFixture(name) {
  return normalizeLoudness(decodeWav(readFileSync(`test/fixtures/speech/${name}.wav`)));
}

function measureFixture(name, signal = readFixture(name)) {
  return measureLabClip(signal, annotations[name]);
}

function measureTrilledFixture(name) {
  const signal = readFixture(name);
  applyTrill(signal, annotations[name].rhotic);
  return measureFixture(name, normalizeLoudness(signal));
}

test.each(["perro-mx", "perro-es"])("the unprocessed rr of %s fails", (name) => {
  expect(checkContrast("perro", "r_rr", measureFixture(name))).toEqual([
    expect.stringContaining("expected at least 2 closures in rr"),
  ]);
});

test.each(["perro-mx", "perro-es"])("the rr of %s passes with the trill", (name) => {
  expect(checkContrast("perro", "r_rr", measureTrilledFixture(name))).toEqual([]);
});

test("a tap passes as r", () => {
  expect(checkContrast("pero", "r_rr", measureFixture("pero-mx"))).toEqual([]);
});

test("a trill fails as r", () => {
  expect(checkContrast("pero", "r_rr", measureTrilledFixture("perro-mx"))).toEqual([
    expect.stringContaining("expected 1 closure in r"),
  ]);
});

test.each(["papa-final-mx", "papa-final-es"])(
  "the unprocessed final stress of %s fails",
  (name) => {
    expect(checkContrast("papá", "stress", measureFixture(name))).toEqual([
      expect.stringContaining("expected the stressed vowel"),
    ]);
  },
);

test("final stress passes once the first syllable is attenuated", () => {
  const name = "papa-final-mx";
  const signal = enhanceContrast(readFixture(name), "papá", annotations[name]);
  expect(checkContrast("papá", "stress", measureFixture(name, signal))).toEqual([]);
});

test("gain alone cannot make papá pass as papa", () => {
  const name = "papa-final-mx";
  const signal = enhanceContrast(readFixture(name), "papa", annotations[name]);
  expect(checkContrast("papa", "stress", measureFixture(name, signal))).toEqual([
    expect.stringContaining("expected the stressed vowel"),
  ]);
});

test("a quiet clip fails", () => {
  const signal = readFixture("pero-mx").map((value) => value / 2);
  expect(checkContrast("pero", "r_rr", measureFixture("pero-mx", signal))).toEqual([
    expect.stringContaining("expected a loudness"),
  ]);
});

test("an rr without an annotation fails", () => {
  const measurement = measureLabClip(readFixture("perro-es"), {});
  expect(checkContrast("perro", "r_rr", measurement)).toEqual([
    expect.stringContaining("expected a rhotic range"),
  ]);
});

test("a failure in one accent is an error that names the clip", () => {
  const labSets = [{ contrast: "r_rr", words: [{ id: "perro", es: "perro" }], distractors: [] }];
  const measurements = {
    "perro_mx.m4a": measureTrilledFixture("perro-mx"),
    "perro_es.m4a": measureFixture("perro-es"),
  };
  expect(() => assertContrasts(labSets, measurements)).toThrow("perro_es.m4a: expected at least 2");
});
