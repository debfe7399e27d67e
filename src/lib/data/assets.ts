import { ASSET_LOADERS } from "@/content/asset-index";

/** Returns the bundler's id for the project-relative `path`, or `undefined` if it is not bundled. */
export function findAsset(path: string): number | undefined {
  return path in ASSET_LOADERS ? ASSET_LOADERS[path]() : undefined;
}
