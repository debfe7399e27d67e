import { statSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { readJsonFile } from "@/scripts/lib/files";

export const EXPORT_DIRECTORY = ".cache/release";
export const PLATFORMS = ["ios", "android"] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

type ExportedBundle = {
  platform: string;
  bytecodeSizeBytes: number;
  /** Paths relative to the project root, with a leading slash. */
  sources: string[];
};

/** Reads the bundles that `npm run check:release` exported. */
export function readExportedBundles(): ExportedBundle[] {
  const metadata = readJsonFile(path.join(EXPORT_DIRECTORY, "metadata.json"), metadataSchema);
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(EXPORT_DIRECTORY, metadata.fileMetadata[platform].bundle);
    const { sources } = readJsonFile(`${bundlePath}.map`, sourceMapSchema);
    return { platform, bytecodeSizeBytes: statSync(bundlePath).size, sources };
  });
}
