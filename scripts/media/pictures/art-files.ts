import { existsSync, readFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { getErrorMessage } from "@/scripts/lib/errors";
import { ART_DIRECTORY } from "@/scripts/media/directories";

/** The art has no text, and loading the system fonts is slow. */
export const RESVG_OPTIONS = { font: { loadSystemFonts: false } };

const markupByPath = new Map<string, string>();

export function getScenePath(sceneId: string): string {
  return `${ART_DIRECTORY}/scenes/${sceneId}.svg`;
}

export function getCharacterPath(characterId: string): string {
  return `${ART_DIRECTORY}/characters/${characterId}.svg`;
}

/** Returns the root element of `svg` as a group that keeps its presentation attributes. */
export function parseArt(filePath: string, svg: string): string {
  try {
    // Parsed alone, so that the line and column of a syntax error refer to `filePath`.
    new Resvg(svg, RESVG_OPTIONS);
  } catch (error) {
    throw new Error(`${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
  return svg
    .replaceAll("\r\n", "\n")
    .replace(/^.*?<svg/s, "<g")
    .replace(/<\/svg>\s*$/, "</g>");
}

export function readArt(filePath: string): string {
  let markup = markupByPath.get(filePath);
  if (markup === undefined) {
    if (!existsSync(filePath)) {
      throw new Error(`${filePath} does not exist`);
    }
    markup = parseArt(filePath, readFileSync(filePath, "utf8"));
    markupByPath.set(filePath, markup);
  }
  return markup;
}
