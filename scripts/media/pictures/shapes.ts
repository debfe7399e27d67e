import * as materialIcons from "@mdi/js";
import { drawScene, PALETTE, STAGE_HEIGHT, STAGE_WIDTH, type ViewBox } from "./art";

export type Circle = { x: number; y: number; radius: number };

const ICON_GRID_SIZE = 24;
const ICON_PATHS = new Map(Object.entries(materialIcons));

/** Returns the SVG path data of the Material Design icon `name`, such as `door-open`. */
export function findIconPath(name: string): string | undefined {
  const exportName = `mdi-${name}`.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());
  const path = ICON_PATHS.get(exportName);
  return typeof path === "string" ? path : undefined;
}

/** Draws the icon `name` across the diameter of `area`. */
export function drawIcon(name: string, area: Circle, color: string): string {
  const path = findIconPath(name);
  if (path === undefined) {
    throw new Error(`"${name}" is not the name of a Material Design icon`);
  }
  const { x, y, radius } = area;
  const transform = `translate(${x - radius} ${y - radius}) scale(${(2 * radius) / ICON_GRID_SIZE})`;
  return `<path d="${path}" fill="${color}" transform="${transform}"/>`;
}

export function drawCircle({ x, y, radius }: Circle, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

/** Draws a white icon on a disc with a white rim. */
export function drawBadge(icon: string, area: Circle, color: string): string {
  return (
    drawCircle({ ...area, radius: area.radius + 10 }, PALETTE.white) +
    drawCircle(area, color) +
    drawIcon(icon, { ...area, radius: area.radius * 0.68 }, PALETTE.white)
  );
}

/** Draws a badge with a tail that points `tailAngleDeg` clockwise from the right. */
export function drawSpeechBubble(
  icon: string,
  area: Circle & { tailAngleDeg: number },
  color: string,
): string {
  const { x, y, radius, tailAngleDeg } = area;
  const tail = `d="M${radius - 20} -30L${radius + 30} 0L${radius - 20} 30Z" transform="translate(${x} ${y}) rotate(${tailAngleDeg})"`;
  return (
    `<path ${tail} stroke="${PALETTE.white}" stroke-width="20" stroke-linejoin="round"/>` +
    drawBadge(icon, area, color) +
    `<path ${tail} fill="${color}"/>`
  );
}

/** Magnifies `markup` by `factor` about the point at `focusX` and half the stage height. */
export function zoomMarkup(markup: string, factor: number, focusX: number): string {
  const focusY = STAGE_HEIGHT / 2;
  return `<g transform="translate(${focusX} ${focusY}) scale(${factor}) translate(${-focusX} ${-focusY})">${markup}</g>`;
}

/** Fills `area` with the centre of a scene. */
export function drawSceneCrop(sceneId: string, [x, y, width, height]: ViewBox): string {
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="0 0 ${STAGE_WIDTH} ${STAGE_HEIGHT}" preserveAspectRatio="xMidYMid slice">${drawScene(sceneId)}</svg>`;
}

/** Draws a scene as a card with a white border, rotated about its centre. */
export function drawSceneCard(sceneId: string, area: ViewBox, angleDeg: number): string {
  const [x, y, width, height] = area;
  const border = `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="14" fill="none" stroke="${PALETTE.white}" stroke-width="14"/>`;
  return `<g transform="rotate(${angleDeg} ${x + width / 2} ${y + height / 2})">${drawSceneCrop(sceneId, area)}${border}</g>`;
}
