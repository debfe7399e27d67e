import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { CONTENT_DIRECTORY } from "./collections";
import { writeLoaderIndex } from "./loader-index";

const ASSET_PATH_PATTERN = /(?<=")assets\/[^"]+/g;

/** Returns every asset path that a collection in content/ refers to. */
export function listContentAssetPaths(): string[] {
  const assetPaths = readdirSync(CONTENT_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => readFileSync(path.join(CONTENT_DIRECTORY, fileName), "utf8"))
    .flatMap((json) => json.match(ASSET_PATH_PATTERN) ?? []);
  return [...new Set(assetPaths)].sort();
}

export function writeAssetIndex(): void {
  const assetPaths = listContentAssetPaths();
  const missingPath = assetPaths.find((assetPath) => !existsSync(assetPath));
  if (missingPath !== undefined) {
    throw new Error(`${CONTENT_DIRECTORY} refers to ${missingPath}, which does not exist`);
  }
  writeLoaderIndex(
    "asset-index.ts",
    "ASSET_LOADERS: Record<string, () => number>",
    assetPaths.map((assetPath) => [assetPath, `../${assetPath}`]),
  );
}
