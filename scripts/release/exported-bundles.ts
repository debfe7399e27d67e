import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

export const EXPORT_DIRECTORY = ".cache/release";
export const PLATFORMS = ["ios", "android"] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export type ExportedBundle = {
  platform: string;
  bytecodeSizeBytes: number;
  /** Paths relative to the project root, with a leading slash. */
  sources: string[];
};

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

/** Reads the bundles that `npm run check:release` exported. */
export function readExportedBundles(): ExportedBundle[] {
  const metadata = metadataSchema.parse(readJson(path.join(EXPORT_DIRECTORY, "metadata.json")));
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(EXPORT_DIRECTORY, metadata.fileMetadata[platform].bundle);
    const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
    return { platform, bytecodeSizeBytes: statSync(bundlePath).size, sources };
  });
}
