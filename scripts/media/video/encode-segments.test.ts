import { expect, test } from "@jest/globals";
import { buildVoicedLine } from "@/test/fixtures/media-segments";
import { hashSegmentScript } from "./encode-segments";
import { createSceneStage } from "./stage";

function hashSegment({ es = "Hola.", ko = "안녕.", glossKo = "안녕", scene = "cafe" } = {}) {
  const { request, leadIn } = buildVoicedLine(es, 1, { pauseSec: 1 });
  const caption = { es, ko, glosses: [{ es, lemma: es, ko: glossKo }], glossIndices: [0] };
  return hashSegmentScript({
    stage: createSceneStage(scene, ["mina", "mateo"]),
    lines: [{ request, leadIn, caption }],
  });
}

test("a new translation does not encode a segment again", () => {
  expect(hashSegment({ ko: "안녕하세요." })).toBe(hashSegment());
});

test("a new gloss does not encode a segment again", () => {
  expect(hashSegment({ glossKo: "안녕하세요" })).toBe(hashSegment());
});

test("a new Spanish line encodes a segment again", () => {
  expect(hashSegment({ es: "Adiós." })).not.toBe(hashSegment());
});

test("a new scene encodes a segment again", () => {
  expect(hashSegment({ scene: "market" })).not.toBe(hashSegment());
});
