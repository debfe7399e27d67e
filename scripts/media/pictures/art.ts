import { renderAsync } from "@resvg/resvg-js";
import { getCharacterPath, getScenePath, readArt, RESVG_OPTIONS } from "./art-files";

/** Size of a scene, in the units that every composition uses. */
export const STAGE_WIDTH = 640;
export const STAGE_HEIGHT = 360;

const CHARACTER_WIDTH = 320;
const VARIANT_GROUP_PATTERN = /<g id="(eyes|mouth|pose)-(\w+)"(?: display="none")?>/g;

export const PALETTE = {
  pink: "#E62E83",
  yellow: "#FFB627",
  orange: "#F7852A",
  red: "#E8483C",
  teal: "#14A99F",
  blue: "#2B54C6",
  violet: "#9A7BE0",
  cream: "#FFF6E6",
  ink: "#2A2238",
  white: "#FFFFFF",
};

export type Pose = "rest" | "wave" | "explain" | "chest";
export type Mouth = "closed" | "half" | "open";
export type Appearance = { pose: Pose; mouth: Mouth; eyes: "open" | "closed" };

export const NEUTRAL_APPEARANCE: Appearance = { pose: "rest", mouth: "closed", eyes: "open" };

/** Position of a character's 320x440 drawing, which faces right unless `isMirrored`. */
export type Placement = { centerX: number; top: number; scale: number; isMirrored: boolean };
export type ViewBox = [x: number, y: number, width: number, height: number];
export type Size = { width: number; height: number };

/** Prefixes every id and reference, so that drawings can share one document. */
function prefixIds(markup: string, prefix: string): string {
  return markup.replace(/ id="|href="#|url\(#/g, `$&${prefix}-`);
}

export function drawScene(sceneId: string): string {
  return prefixIds(readArt(getScenePath(sceneId)), sceneId);
}

export function drawCharacter(id: string, appearance: Appearance, placement: Placement): string {
  const markup = readArt(getCharacterPath(id)).replace(
    VARIANT_GROUP_PATTERN,
    (_, part: keyof Appearance, variant: string) =>
      appearance[part] === variant ? "<g>" : '<g display="none">',
  );
  const { centerX, top, scale, isMirrored } = placement;
  const scaleX = isMirrored ? -scale : scale;
  const transform = `translate(${centerX} ${top}) scale(${scaleX} ${scale}) translate(${-CHARACTER_WIDTH / 2} 0)`;
  return `<g transform="${transform}">${prefixIds(markup, id)}</g>`;
}

/** Covers the stage with `color`. */
export function drawFill(color: string, opacity = 1): string {
  return `<rect width="${STAGE_WIDTH}" height="${STAGE_HEIGHT}" fill="${color}" fill-opacity="${opacity}"/>`;
}

/** Draws a scene lightened, so that characters stand out from it. */
export function drawBackgroundScene(sceneId: string): string {
  return drawScene(sceneId) + drawFill(PALETTE.cream, 0.28);
}

/** Returns an SVG document of `size` pixels that is filled by the `viewBox` area of `markup`. */
export function createSvg(
  markup: string,
  size: Size,
  viewBox: ViewBox = [0, 0, STAGE_WIDTH, STAGE_HEIGHT],
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" viewBox="${viewBox.join(" ")}" preserveAspectRatio="xMidYMid slice">${markup}</svg>`;
}

/** Returns the RGBA pixels of `svg`. */
export async function rasterizeSvg(svg: string): Promise<Buffer> {
  const image = await renderAsync(svg, RESVG_OPTIONS);
  return image.pixels;
}
