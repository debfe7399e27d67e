import { defineConfig } from "@playwright/test";
import { baseConfig } from "@/dev/chromium/base-config";

export default defineConfig(baseConfig, {
  testMatch: "*.states.ts",
  fullyParallel: true,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
});
