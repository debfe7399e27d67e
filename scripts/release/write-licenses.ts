// Usage: npm run licenses
// Writes the attributions of everything that the release ships.
import { readFileSync, writeFileSync } from "node:fs";
import { ripOne, type Options } from "license-ripper";
import packageJson from "@/package.json";
import { runCommand } from "@/scripts/lib/run-command";
import type { Licenses } from "@/src/lib/schemas/licenses";
import { getPackageDirectories } from "./bundle-sources";
import { readExportedBundles } from "./exported-bundles";
import config from "./licenses-config.json";

const OUTPUT_PATH = "assets/licenses.json";

type Attribution = { name: string; license: string; text: string };

/** Joins hard-wrapped lines, so that the text fits a phone and equal texts compare equal. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^\s*[-=]{3,}\s*$/gm, "")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "")
    .join("\n\n");
}

function readAttribution({ name, license, file }: (typeof config.assets)[number]): Attribution {
  return { name, license, text: unwrapParagraphs(readFileSync(file, "utf8")) };
}

async function readPackageAttribution(directory: string, options: Options): Promise<Attribution> {
  const result = await ripOne(directory, options);
  const files = result?.licenses.filter(({ source }) => source !== "readme") ?? [];
  if (result === undefined || files.length === 0) {
    throw new Error(`${directory} has no licence file. Add an override to licenses-config.json.`);
  }
  const text = unwrapParagraphs(files.map((file) => file.text).join("\n\n"));
  return { name: result.name, license: result.licenseExpression, text };
}

/** Reads the packages in the release bundles, and those that contribute only native code. */
async function readPackageAttributions(): Promise<Attribution[]> {
  const declaredNames = [...Object.keys(packageJson.dependencies), ...config.autolinkedPackages];
  const directories = [
    ...getPackageDirectories(readExportedBundles().flatMap(({ sources }) => sources)),
    ...declaredNames.map((name) => `node_modules/${name}`),
  ];
  const attributions = await Promise.all(
    directories.map((directory) =>
      readPackageAttribution(directory, { overrides: config.overrides }),
    ),
  );
  const attributionsByName = new Map(attributions.map((item) => [item.name, item]));
  return [...attributionsByName.values()].sort((a, b) => a.name.localeCompare(b.name, "en"));
}

async function writeLicenses(): Promise<void> {
  const attributions = [
    ...config.assets.map(readAttribution),
    ...(await readPackageAttributions()),
    ...config.nativeLibraries.map(readAttribution),
  ];
  const texts = [...new Set(attributions.map(({ text }) => text))];
  const entries = attributions.map(({ text, ...entry }) => ({
    ...entry,
    textIndex: texts.indexOf(text),
  }));
  const licenses: Licenses = { entries, texts };
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 1)}\n`);
  console.log(`${OUTPUT_PATH}: ${entries.length} entries, ${texts.length} distinct texts`);
}

runCommand(writeLicenses);
