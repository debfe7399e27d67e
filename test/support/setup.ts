import { afterEach, beforeEach, jest } from "@jest/globals";
import { Dimensions } from "react-native";
import { resetFakeAppState } from "@/test/fakes/fake-app-state";
import { resetFakeAudio } from "@/test/fakes/fake-expo-audio";
import { resetFakeVideo } from "@/test/fakes/fake-expo-video";

jest.mock("expo-audio", () => require("@/test/fakes/fake-expo-audio"));
jest.mock("expo-video", () => require("@/test/fakes/fake-expo-video"));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-09T09:00:00") });
  // The preset defaults to a fontScale of 2.
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1 } });
  resetFakeAppState();
  resetFakeAudio();
  resetFakeVideo();
});

afterEach(() => {
  jest.clearAllTimers();
});
