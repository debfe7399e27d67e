// Date tests also run in a zone with daylight saving; see the test:time-zones script.
process.env.TZ = process.env.TEST_TIME_ZONE ?? "Asia/Seoul";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };
const assetTransform = { "\\.(m4a|mp4|webp)$": "<rootDir>/test/support/asset-path-transformer.js" };
const modulePathIgnorePatterns = ["<rootDir>/.cache/"];
// A global is slow to look up in Jest's sandbox, and React reads these for every element.
const sandboxInjectedGlobals = ["Array", "Error", "Map", "Math", "Object", "Set", "Symbol"];

/** Screen tests (.test.tsx) run once under each platform's preset. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    moduleNameMapper: { "\\.svg$": "<rootDir>/test/fakes/fake-svg.ts", ...moduleNameMapper },
    transform: assetTransform,
    modulePathIgnorePatterns,
    sandboxInjectedGlobals,
  };
}

/** Tests that need no React Native (.test.ts) run once, in Node. */
const unitProject = {
  displayName: "unit",
  testEnvironment: "node",
  testMatch: ["<rootDir>/{src,dev,scripts,test}/**/*.test.ts"],
  moduleNameMapper,
  transform: { ...assetTransform, "\\.[jt]s$": "babel-jest" },
  modulePathIgnorePatterns,
  sandboxInjectedGlobals,
};

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  // A worker grows with each screen test file, and a large heap is slow to collect and to exit.
  workerIdleMemoryLimit: "700MB",
  projects: [unitProject, createScreenProject("ios"), createScreenProject("android")],
};
