import { expect, test } from "@jest/globals";
import { loadCourse } from "@/scripts/media/sources/course";
import {
  type Appearance,
  createSvg,
  drawCharacter,
  drawScene,
  NEUTRAL_APPEARANCE,
  rasterizeSvg,
} from "./art";

const VARIANTS: Partial<Appearance>[] = [
  {},
  { eyes: "closed" },
  { mouth: "half" },
  { mouth: "open" },
  { pose: "wave" },
  { pose: "explain" },
  { pose: "chest" },
];

async function renderVariant(characterId: string, variant: Partial<Appearance>) {
  const placement = { centerX: 320, top: 0, scale: 0.8, isMirrored: false };
  const markup = drawCharacter(characterId, { ...NEUTRAL_APPEARANCE, ...variant }, placement);
  const pixels = await rasterizeSvg(createSvg(markup, { width: 160, height: 90 }));
  return pixels.toString("base64");
}

test.each(loadCourse().cast.map(({ id }) => id))(
  "every pose, mouth and eye state of %s looks different",
  async (id) => {
    const pictures = await Promise.all(VARIANTS.map((variant) => renderVariant(id, variant)));
    expect(new Set(pictures).size).toBe(VARIANTS.length);
  },
);

test("a missing scene is an error that names its file", () => {
  expect(() => drawScene("moon")).toThrow("media/art/scenes/moon.svg does not exist");
});
