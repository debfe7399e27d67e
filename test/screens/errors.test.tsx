import { afterEach, beforeEach, describe, expect, jest, test } from "@jest/globals";
import { act } from "@testing-library/react-native";
import { catalog } from "@/src/lib/data/catalog";
import * as recordsStore from "@/src/lib/data/records-store";
import { getLogText } from "@/src/lib/logger";
import { advanceTime, launchApp } from "@/test/support/app";
import { NOT_FOUND_TITLE } from "@/test/support/labels";
import { getText, pressControl, queryText } from "@/test/support/queries";

const ERROR_TITLE = "문제가 생겼어요";
const SHARE_LABEL = "오류 기록 공유하기";

describe("the error boundary", () => {
  const spies: { mockRestore: () => void }[] = [];

  function injectError(target: object, methodName: string, message: string) {
    const spy = jest
      .spyOn(target as Record<string, () => void>, methodName)
      .mockImplementation(() => {
        throw new Error(message);
      });
    spies.push(spy);
    return spy;
  }

  beforeEach(() => {
    // React prints every error that a boundary catches.
    spies.push(jest.spyOn(console, "error").mockImplementation(() => {}));
  });

  afterEach(() => {
    spies.splice(0).forEach((spy) => spy.mockRestore());
  });

  test("replaces a screen that fails to render", async () => {
    injectError(catalog.topics, "getById", "Unreadable content");
    await launchApp("/unlock");
    expect(getText(ERROR_TITLE)).toBeOnTheScreen();
  });

  test("returns to the app on Retry", async () => {
    const spy = injectError(recordsStore, "createRecordsStore", "Provider failure");
    await launchApp("/licenses");
    spy.mockRestore();
    await pressControl("다시 시도하기");
    expect(queryText(ERROR_TITLE)).toBeNull();
    expect(getText("오픈소스 라이선스")).toBeOnTheScreen();
  });

  test("shares the log although the providers have failed", async () => {
    injectError(recordsStore, "createRecordsStore", "The store was not created");
    const { services } = await launchApp("/licenses");
    await pressControl(SHARE_LABEL);
    expect(services.backupFiles.sharedFiles[0].text).toContain("The store was not created");
  });

  test("says when the log could not be shared", async () => {
    injectError(catalog.topics, "getById", "Unreadable content");
    const { services } = await launchApp("/unlock");
    services.backupFiles.shareFile = () => Promise.reject(new Error("disk full"));
    await pressControl(SHARE_LABEL);
    expect(getText(/공유하지 못했어요/)).toBeOnTheScreen();
  });

  test("shows and logs an uncaught error", async () => {
    await launchApp("/licenses");
    act(() => ErrorUtils.getGlobalHandler()(new Error("Timer failure"), true));
    await advanceTime(0);
    expect(getText(ERROR_TITLE)).toBeOnTheScreen();
    expect(getLogText()).toContain("Timer failure");
  });
});

test("an unknown link leads to Home", async () => {
  const app = await launchApp("/no/such/route");
  expect(getText(NOT_FOUND_TITLE)).toBeOnTheScreen();
  await pressControl("홈으로 가기");
  expect(app.getPathname()).toBe("/");
});
