import { format } from "node:util";
import { afterAll, afterEach, beforeEach, jest } from "@jest/globals";
import { Dimensions } from "react-native";
import type * as AssetIndex from "@/content/asset-index";
import { resetFakeAppState } from "@/test/fakes/fake-app-state";
import { resetFakeAudio } from "@/test/fakes/fake-expo-audio";
import { resetFakeVideo } from "@/test/fakes/fake-expo-video";
import { TODAY } from "@/test/fixtures/records";

jest.mock("expo-audio", () => require("@/test/fakes/fake-expo-audio"));
jest.mock("expo-video", () => require("@/test/fakes/fake-expo-video"));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

// Jest reads a required file as text before transforming it, which takes long for 400 videos.
// A mock gives the transformer's result without the read, and still fails if the file is missing.
jest.mock("@/content/asset-index", () => {
  const { ASSET_LOADERS } = jest.requireActual<typeof AssetIndex>("@/content/asset-index");
  const entries = Object.entries(ASSET_LOADERS).map(([assetPath, loadAsset]) => [
    assetPath,
    () => {
      jest.doMock(`@/${assetPath}`, () => assetPath);
      return loadAsset();
    },
  ]);
  return { ASSET_LOADERS: Object.fromEntries(entries) };
});

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
// React reads this clock for each component, and the preset's mock function would keep every call.
performance.now = Date.now;

// A test that expects a message replaces the console method with a spy.
const consoleMessages: string[] = [];
for (const level of ["warn", "error"] as const) {
  console[level] = (...values) => consoleMessages.push(`console.${level}: ${format(...values)}`);
}

function assertNoConsoleMessages() {
  if (consoleMessages.length > 0) throw new Error(consoleMessages.splice(0).join("\n\n"));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T09:00:00`) });
  // The preset defaults to a fontScale of 2.
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1 } });
  resetFakeAppState();
  resetFakeAudio();
  resetFakeVideo();
});

afterEach(() => {
  jest.clearAllTimers();
  assertNoConsoleMessages();
});

afterAll(assertNoConsoleMessages);
