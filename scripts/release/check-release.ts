// Usage: npm run check:release
// Exports the iOS and Android bundles, and fails if either contains development code.
import { execSync } from "node:child_process";
import { findSourceErrors } from "./bundle-sources";
import { EXPORT_DIRECTORY, PLATFORMS, readExportedBundles } from "./exported-bundles";

const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(" ");
execSync(`npx expo export ${platformOptions} --source-maps --output-dir ${EXPORT_DIRECTORY}`, {
  // The standard output lists every bundled asset.
  stdio: ["ignore", "ignore", "inherit"],
  env: { ...process.env, APP_VARIANT: "release", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});

for (const { platform, bytecodeSizeBytes, sources } of readExportedBundles()) {
  const sizeMb = (bytecodeSizeBytes / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB of Hermes bytecode from ${sources.length} sources`);
  for (const message of findSourceErrors(sources)) {
    console.error(`${platform}: ${message}`);
    process.exitCode = 1;
  }
}
