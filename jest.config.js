const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "scripts",
      testEnvironment: "node",
      testMatch: ["<rootDir>/scripts/**/*.test.ts"],
      moduleNameMapper,
    },
  ],
};
