import { describe, expect, jest, test } from "@jest/globals";
import { act, fireEvent } from "@testing-library/react-native";
import {
  FAKE_PRICE,
  FAKE_PURCHASE_KEY,
  SLOW_DELAY_MS,
  type FakeStoreMode,
} from "@/dev/fake-entitlements";
import { createStoreEntitlements } from "@/src/lib/adapters/store-entitlements";
import { catalog } from "@/src/lib/data/catalog";
import { buildNativeError, createFakeStoreBilling } from "@/test/fakes/fake-store-billing";
import {
  advanceTime,
  createFakeServices,
  launchApp,
  navigateTo,
  setAppState,
} from "@/test/support/app";
import { getControl, getText, pressControl, queryText } from "@/test/support/queries";
import { resetRecords } from "@/test/support/settings";

const BUY_LABEL = /전체 코스 열기$/;
const SUCCESS_TITLE = "전체 코스가 열렸어요";

async function launchUnlockScreen(mode: FakeStoreMode = "normal", { isUnlocked = false } = {}) {
  const services = createFakeServices({ isUnlocked });
  services.entitlements.mode = mode;
  return { ...(await launchApp("/unlock", { services })), ...services };
}

describe("the offer", () => {
  test("counts only the paid content", async () => {
    await launchUnlockScreen();
    const countPaidItems = (items: { topicId: number }[]) =>
      items.filter(({ topicId }) => topicId > 3).length;
    expect(getText(`새 주제 ${catalog.topics.getAll().length - 3}개`)).toBeOnTheScreen();
    expect(getText(`에피소드 ${countPaidItems(catalog.episodes.getAll())}편`)).toBeOnTheScreen();
    expect(getText(`대화 미션 ${countPaidItems(catalog.missions.getAll())}개`)).toBeOnTheScreen();
  });

  test("shows the store's price once it has loaded", async () => {
    await launchUnlockScreen("slow");
    expect(getText("가격을 확인하고 있어요.")).toBeOnTheScreen();
    await advanceTime(SLOW_DELAY_MS);
    expect(getControl(`${FAKE_PRICE}에 전체 코스 열기`)).toBeOnTheScreen();
  });

  test("keeps the buy button enabled when the price is unavailable", async () => {
    await launchUnlockScreen("unreachable");
    expect(getText(/가격을 불러오지 못했어요/)).toBeOnTheScreen();
    expect(getControl("전체 코스 열기")).toBeEnabled();
  });

  test("asks for an unavailable price again on foreground", async () => {
    const { entitlements } = await launchUnlockScreen("unreachable");
    await setAppState("background");
    entitlements.mode = "normal";
    await setAppState("active");
    expect(getControl(`${FAKE_PRICE}에 전체 코스 열기`)).toBeOnTheScreen();
  });
});

describe("a purchase", () => {
  test("returns to the previous screen after its confirmation", async () => {
    const app = await launchApp("/licenses");
    await navigateTo("/unlock");
    await pressControl(BUY_LABEL);
    expect(getText(SUCCESS_TITLE)).toBeOnTheScreen();
    await pressControl("이어서 공부하기");
    expect(app.getPathname()).toBe("/licenses");
  });

  test("shows a spinner until a slow store answers", async () => {
    await launchUnlockScreen("slow");
    await pressControl(BUY_LABEL);
    expect(getControl(BUY_LABEL)).toBeBusy();
    await advanceTime(SLOW_DELAY_MS);
    expect(getText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test("starts once on a double tap", async () => {
    const { entitlements } = await launchUnlockScreen("slow");
    const purchase = jest.spyOn(entitlements, "purchase");
    const button = getControl(BUY_LABEL);
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  describe.each([
    ["unreachable", /스토어에 연결하지 못했어요/],
    ["refused", /요청이 취소됐어요/],
    ["pending", /결제 승인을 기다리고 있어요/],
  ] as const)("in store mode %s", (mode, expectedMessage) => {
    test("stays locked and says why", async () => {
      await launchUnlockScreen(mode);
      await pressControl(BUY_LABEL);
      expect(getText(expectedMessage)).toBeOnTheScreen();
      expect(queryText(SUCCESS_TITLE)).toBeNull();
    });

    test("can be retried", async () => {
      const { entitlements } = await launchUnlockScreen(mode);
      await pressControl(BUY_LABEL);
      entitlements.mode = "normal";
      await pressControl(BUY_LABEL);
      expect(getText(SUCCESS_TITLE)).toBeOnTheScreen();
    });
  });

  test("unlocks by itself when the pending payment is approved", async () => {
    const { entitlements } = await launchUnlockScreen("pending");
    await pressControl(BUY_LABEL);
    await act(() => entitlements.emitStoreUpdate(true));
    expect(getText(SUCCESS_TITLE)).toBeOnTheScreen();
  });
});

describe("restoring", () => {
  test("unlocks an account that owns the course", async () => {
    const { storage } = await launchUnlockScreen();
    storage.values.set(FAKE_PURCHASE_KEY, "true");
    await pressControl("구매 복원");
    expect(getText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test("says when there is nothing to restore", async () => {
    await launchUnlockScreen();
    await pressControl("구매 복원");
    expect(getText(/복원할 구매 내역이 없어요/)).toBeOnTheScreen();
  });
});

describe("the unlock", () => {
  test("is shown at launch without waiting for a slow store", async () => {
    await launchUnlockScreen("slow", { isUnlocked: true });
    expect(getText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test("is read again on foreground", async () => {
    const { storage } = await launchUnlockScreen();
    await setAppState("background");
    storage.values.set(FAKE_PURCHASE_KEY, "true");
    await setAppState("active");
    expect(getText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test("ends when the store reports a refund", async () => {
    const { entitlements } = await launchUnlockScreen("normal", { isUnlocked: true });
    await act(() => entitlements.emitStoreUpdate(false));
    expect(getControl(BUY_LABEL)).toBeOnTheScreen();
  });
});

describe.each([
  ["an error", () => Promise.reject(buildNativeError("ERR_STORE_UNREACHABLE"))],
  ["no purchase", async () => ({ state: "absent", isOnline: false }) as const],
])("after a purchase, when the offline store answers with %s", (_answer, getOfflineStatus) => {
  test("paid episodes stay unlocked through a relaunch and a reset", async () => {
    const billing = createFakeStoreBilling();
    const services = createFakeServices();
    Object.assign(services, { entitlements: createStoreEntitlements(billing, services.storage) });
    const app = await launchApp("/unlock", { services });
    await pressControl(BUY_LABEL);

    billing.getPurchaseStatus.mockImplementation(getOfflineStatus);
    await app.relaunch("/settings");
    expect(getText("구매 완료")).toBeOnTheScreen();

    await resetRecords();
    expect(getText("학습 기록을 초기화했어요")).toBeOnTheScreen();

    const paidEpisode = catalog.episodes.getAll().find(({ topicId }) => topicId > 3)!;
    await app.relaunch(`/player/${paidEpisode.id}`);
    expect(app.getPathname()).toBe(`/player/${paidEpisode.id}`);
  });
});
