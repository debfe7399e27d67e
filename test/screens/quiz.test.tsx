import { describe, expect, jest, test } from "@jest/globals";
import { act, fireEvent } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter, Platform } from "react-native";
import { catalog } from "@/src/lib/data/catalog";
import { fakeAudio } from "@/test/fakes/fake-expo-audio";
import { TODAY } from "@/test/fixtures/records";
import { advanceTime, launchApp, navigateTo, setAppState } from "@/test/support/app";
import {
  getControl,
  getText,
  pressControl,
  queryAllControls,
  queryText,
} from "@/test/support/queries";
import {
  answerTurn,
  finishClips,
  finishMission,
  getQuestionNumber,
  NEXT_LABEL,
  pressAfterGuard,
} from "@/test/support/quiz";

const LEAVE_TITLE = "여기서 그만할까요?";
// The engine is tested through a mission, whose questions come in a fixed order.
const mission = catalog.missions.getById("mission_01");
const [firstTurn, secondTurn] = mission.turns;

async function openMission() {
  const app = await launchApp("/missions");
  await navigateTo("/missions/mission_01");
  return app;
}

async function answerFirstTurn({ isCorrect }: { isCorrect: boolean }) {
  const app = await openMission();
  await answerTurn(firstTurn, { isCorrect });
  finishClips();
  return app;
}

/** Emits the native event of Android's back button, or of an iOS back swipe that was prevented. */
async function triggerSystemBack() {
  if (Platform.OS === "android") act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  else
    fireEvent(getControl("닫기"), "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
  await advanceTime(0);
}

describe("advancing", () => {
  test("a correct answer advances after a second", async () => {
    await answerFirstTurn({ isCorrect: true });
    await advanceTime(900);
    expect(getQuestionNumber()).toBe(1);
    await advanceTime(100);
    expect(getQuestionNumber()).toBe(2);
  });

  test("a correct answer waits for its audio to end", async () => {
    await openMission();
    await answerTurn(firstTurn, { isCorrect: true });
    await advanceTime(3000);
    expect(getQuestionNumber()).toBe(1);
    finishClips();
    await advanceTime(1000);
    expect(getQuestionNumber()).toBe(2);
  });

  test("an incorrect answer does not advance by itself", async () => {
    await answerFirstTurn({ isCorrect: false });
    await advanceTime(5000);
    expect(getQuestionNumber()).toBe(1);
  });

  test("with a screen reader a correct answer waits for the Next button", async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    await answerFirstTurn({ isCorrect: true });
    await advanceTime(5000);
    expect(getQuestionNumber()).toBe(1);
    await pressControl(NEXT_LABEL);
    expect(getQuestionNumber()).toBe(2);
  });

  test("a correct answer does not advance in the background", async () => {
    await answerFirstTurn({ isCorrect: true });
    await setAppState("background");
    await advanceTime(5000);
    expect(getQuestionNumber()).toBe(1);
  });

  test("a failed clip shows a message", async () => {
    await openMission();
    act(fakeAudio.failClip);
    expect(getText("소리를 재생할 수 없어요")).toBeOnTheScreen();
  });

  test("a failed clip blocks neither answering nor advancing", async () => {
    await openMission();
    act(fakeAudio.failClip);
    await answerTurn(firstTurn, { isCorrect: true });
    act(fakeAudio.failClip);
    await advanceTime(1000);
    expect(fakeAudio.getPlayingPaths()).toEqual([secondTurn.audio]);
  });

  test("Retry starts a new attempt that is saved separately", async () => {
    const app = await openMission();
    await finishMission(mission, 2);
    await pressAfterGuard("다시 풀기");
    await finishMission(mission, 5);
    expect((await app.readRecords()).quizAttempts).toMatchObject([{ score: 2 }, { score: 5 }]);
  });
});

describe("the second tap of a double tap", () => {
  test("on a mission row does not answer the first question", async () => {
    await openMission();
    await advanceTime(80);
    await pressControl(firstTurn.choices[0]);
    expect(queryAllControls(NEXT_LABEL)).toHaveLength(0);
  });

  test("on a choice does not dismiss the explanation", async () => {
    await answerFirstTurn({ isCorrect: false });
    await advanceTime(80);
    await pressControl(NEXT_LABEL);
    expect(getQuestionNumber()).toBe(1);
  });

  test("on Next does not answer the next question", async () => {
    await answerFirstTurn({ isCorrect: false });
    await pressAfterGuard(NEXT_LABEL);
    await advanceTime(80);
    await pressControl(secondTurn.choices[0]);
    expect(queryAllControls(NEXT_LABEL)).toHaveLength(0);
  });

  test("on the last Next does not dismiss the result", async () => {
    await openMission();
    await finishMission(mission, 3);
    await advanceTime(80);
    await pressControl("다시 풀기");
    expect(getText(`3/${mission.turns.length}`)).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  test("before the first answer needs no confirmation", async () => {
    const app = await openMission();
    await pressControl("닫기");
    expect(app.getPathname()).toBe("/missions");
  });

  test("stops the audio", async () => {
    await openMission();
    await pressControl("닫기");
    expect(fakeAudio.getPlayingPaths()).toEqual([]);
  });

  test("part-way by the Android back button or the iOS swipe asks first", async () => {
    const app = await answerFirstTurn({ isCorrect: false });
    await triggerSystemBack();
    expect(getText(LEAVE_TITLE)).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/missions/mission_01");
  });

  test("can be cancelled, and the quiz waits meanwhile", async () => {
    await answerFirstTurn({ isCorrect: true });
    await pressControl("닫기");
    await advanceTime(5000);
    await pressControl("계속하기");
    expect(queryText(LEAVE_TITLE)).toBeNull();
    expect(getQuestionNumber()).toBe(1);
  });

  test("part-way saves no attempt", async () => {
    const app = await answerFirstTurn({ isCorrect: true });
    await pressControl("닫기");
    await pressControl("그만하기");
    expect(app.getPathname()).toBe("/missions");
    expect((await app.readRecords()).quizAttempts).toEqual([]);
  });

  test("a mission that was opened by a link returns to Home", async () => {
    const app = await launchApp("/missions/mission_01");
    await answerTurn(firstTurn, { isCorrect: false });
    await pressControl("닫기");
    await pressControl("그만하기");
    expect(app.getPathname()).toBe("/");
  });
});

const PRACTICE_URLS = [
  "/lab",
  "/lab/guide",
  "/lab/quiz",
  "/verbs",
  "/verbs/quiz",
  "/missions/mission_01",
];

describe.each(PRACTICE_URLS)("study time on %s", (url) => {
  test("counts in the foreground and not in the background", async () => {
    const app = await launchApp(url);
    await advanceTime(15_000);
    await setAppState("background");
    await advanceTime(20_000);
    expect((await app.readRecords()).dayLogs).toEqual([{ date: TODAY, studySeconds: 15 }]);
  });

  test("stops after 60 s without input", async () => {
    const app = await launchApp(url);
    await advanceTime(80_000);
    expect((await app.readRecords()).dayLogs).toEqual([{ date: TODAY, studySeconds: 60 }]);
  });
});
