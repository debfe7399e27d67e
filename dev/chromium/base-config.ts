import { availableParallelism } from "node:os";
import path from "node:path";
import type { PlaywrightTestConfig } from "@playwright/test";
import { findChromium } from "./find-chromium";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
export const PHONE_VIEWPORT = { width: 390, height: 844 };

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8091";
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const WORKER_COUNT = Math.min(availableParallelism(), 4);

/** Runs Playwright in the system's Chromium against the dev entry's browser preview. */
export const baseConfig: PlaywrightTestConfig = {
  // The first page load includes building the bundle.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  outputDir: path.join(PROJECT_DIRECTORY, "test-results"),
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: "ko-KR",
    timezoneId: "Asia/Seoul",
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ["--autoplay-policy=no-user-gesture-required", "--disable-quic"],
    },
  },
  webServer: {
    // By default, Metro uses one worker on two cores.
    command: `npx expo start dev --localhost --port ${PREVIEW_PORT} --max-workers ${WORKER_COUNT}`,
    cwd: PROJECT_DIRECTORY,
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_NO_WEB_SETUP: "0",
    },
  },
};
