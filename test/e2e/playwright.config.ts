import { defineConfig } from "@playwright/test";
import { baseConfig } from "@/dev/chromium/base-config";

export default defineConfig(baseConfig, { testMatch: "*.e2e.ts", fullyParallel: true, workers: 2 });
