import { describe, expect, jest, test } from "@jest/globals";
import type { PurchaseStatus } from "@/modules/store-billing/store-billing";
import { createFakeStorage } from "@/test/fakes/fake-storage";
import {
  buildNativeError,
  createFakeStoreBilling,
  UNFINISHED_PURCHASE,
} from "@/test/fakes/fake-store-billing";
import { createStoreEntitlements, UNLOCK_KEY } from "./store-entitlements";

const ABSENT_WHILE_ONLINE = { state: "absent", isOnline: true } as const;
const UNREACHABLE_ERROR = buildNativeError("ERR_STORE_UNREACHABLE");

function createFixture({ isUnlocked = false } = {}) {
  const billing = createFakeStoreBilling();
  const storage = createFakeStorage(isUnlocked ? [[UNLOCK_KEY, "true"]] : []);
  const isUnlockedAfterRelaunch = () => createStoreEntitlements(billing, storage).isUnlocked();
  const entitlements = createStoreEntitlements(billing, storage);
  return { billing, storage, entitlements, isUnlockedAfterRelaunch };
}

test("isUnlocked does not ask the store", async () => {
  const { billing, entitlements } = createFixture({ isUnlocked: true });
  expect(await entitlements.isUnlocked()).toBe(true);
  expect(billing.getPurchaseStatus).not.toHaveBeenCalled();
});

test("the price is the store's text", async () => {
  expect(await createFixture().entitlements.getPrice()).toBe("₩22,000");
});

test("a subscriber receives store updates until it unsubscribes", () => {
  const { billing, entitlements } = createFixture();
  const listener = jest.fn();
  const unsubscribe = entitlements.subscribe(listener);
  billing.emitPurchaseUpdate();
  unsubscribe();
  billing.emitPurchaseUpdate();
  expect(listener).toHaveBeenCalledTimes(1);
});

describe("purchase", () => {
  test("the unlock survives a relaunch", async () => {
    const { entitlements, isUnlockedAfterRelaunch } = createFixture();
    expect(await entitlements.purchase()).toBe("purchased");
    expect(await isUnlockedAfterRelaunch()).toBe(true);
  });

  test("the unlock is stored before the purchase is finished", async () => {
    const { billing, storage, entitlements } = createFixture();
    let flagAtFinish;
    billing.finishPurchase.mockImplementation(async () => {
      flagAtFinish = storage.values.get(UNLOCK_KEY);
    });
    await entitlements.purchase();
    expect(flagAtFinish).toBe("true");
  });

  test("a paid purchase unlocks although storage is full", async () => {
    const { storage, entitlements } = createFixture();
    storage.setItem = () => Promise.reject(new Error("disk full"));
    await entitlements.purchase();
    expect(await entitlements.isUnlocked()).toBe(true);
  });

  test("a pending payment grants nothing", async () => {
    const { billing, entitlements } = createFixture();
    billing.purchaseProduct.mockResolvedValue({ state: "pending" });
    expect(await entitlements.purchase()).toBe("pending");
    expect(await entitlements.isUnlocked()).toBe(false);
  });

  test.each(["absent", "revoked"] as const)("a result in state %s is a failure", async (state) => {
    const { billing, entitlements } = createFixture();
    billing.purchaseProduct.mockResolvedValue({ state });
    await expect(entitlements.purchase()).rejects.toMatchObject({ reason: "failed" });
  });

  test.each([
    ["ERR_STORE_UNREACHABLE", "unreachable"],
    ["ERR_STORE_CANCELLED", "cancelled"],
    ["ERR_STORE_ALREADY_OWNED", "alreadyOwned"],
    ["ERR_MISSING_ACTIVITY", "failed"],
  ])("the native code %s rejects as %s", async (code, reason) => {
    const { billing, entitlements } = createFixture();
    billing.purchaseProduct.mockRejectedValue(buildNativeError(code));
    await expect(entitlements.purchase()).rejects.toMatchObject({ reason });
  });

  test.each<PurchaseStatus>([UNFINISHED_PURCHASE, { state: "pending" }])(
    "an already owned product resolves to its state, $state",
    async (status) => {
      const { billing, entitlements } = createFixture();
      billing.status = status;
      billing.purchaseProduct.mockRejectedValue(buildNativeError("ERR_STORE_ALREADY_OWNED"));
      expect(await entitlements.purchase()).toBe(status.state);
    },
  );
});

describe("refresh", () => {
  test("a payment approved while the app was closed unlocks", async () => {
    const { billing, entitlements } = createFixture();
    billing.status = UNFINISHED_PURCHASE;
    expect(await entitlements.refresh()).toBe(true);
  });

  test("no sign-in prompt is shown", async () => {
    const { billing, entitlements } = createFixture();
    await entitlements.refresh();
    expect(billing.syncPurchases).not.toHaveBeenCalled();
  });

  test("a failed acknowledgement is repeated until it succeeds", async () => {
    const { billing, entitlements } = createFixture();
    billing.finishPurchase.mockRejectedValueOnce(UNREACHABLE_ERROR);
    await entitlements.purchase();
    await entitlements.refresh();
    await entitlements.refresh();
    expect(billing.finishPurchase.mock.calls).toEqual([["1001"], ["1001"]]);
  });

  test("a store error keeps the unlock", async () => {
    const { billing, entitlements, isUnlockedAfterRelaunch } = createFixture({ isUnlocked: true });
    billing.getPurchaseStatus.mockRejectedValue(UNREACHABLE_ERROR);
    await expect(entitlements.refresh()).rejects.toMatchObject({ reason: "unreachable" });
    expect(await isUnlockedAfterRelaunch()).toBe(true);
  });

  test.each<PurchaseStatus>([
    { state: "absent" },
    { state: "absent", isOnline: false },
    { state: "pending" },
  ])("the answer %j keeps the unlock", async (status) => {
    const { billing, entitlements } = createFixture({ isUnlocked: true });
    billing.status = status;
    expect(await entitlements.refresh()).toBe(true);
  });

  test("an empty answer keeps the unlock if the device is online but Play is unreachable", async () => {
    const { billing, entitlements, isUnlockedAfterRelaunch } = createFixture({ isUnlocked: true });
    billing.status = ABSENT_WHILE_ONLINE;
    billing.getPrice.mockRejectedValue(UNREACHABLE_ERROR);
    await expect(entitlements.refresh()).rejects.toMatchObject({ reason: "unreachable" });
    expect(await isUnlockedAfterRelaunch()).toBe(true);
  });

  test("an empty cache that the second query finds filled keeps the unlock", async () => {
    const { billing, entitlements } = createFixture({ isUnlocked: true });
    billing.status = UNFINISHED_PURCHASE;
    billing.getPurchaseStatus.mockResolvedValueOnce(ABSENT_WHILE_ONLINE);
    expect(await entitlements.refresh()).toBe(true);
  });

  test("a stale empty answer just after a purchase keeps the unlock", async () => {
    const { billing, entitlements } = createFixture();
    await entitlements.purchase();
    billing.status = ABSENT_WHILE_ONLINE;
    expect(await entitlements.refresh()).toBe(true);
  });

  test("an App Store refund locks without a relaunch", async () => {
    const { billing, entitlements } = createFixture();
    await entitlements.purchase();
    billing.status = { state: "revoked" };
    expect(await entitlements.refresh()).toBe(false);
  });

  test("a purchase that a reachable Play no longer lists is a refund", async () => {
    const { billing, entitlements, isUnlockedAfterRelaunch } = createFixture({ isUnlocked: true });
    billing.status = ABSENT_WHILE_ONLINE;
    expect(await entitlements.refresh()).toBe(false);
    expect(await isUnlockedAfterRelaunch()).toBe(false);
  });
});

describe("restore", () => {
  test("a purchase that the sync delivers unlocks", async () => {
    const { billing, entitlements, isUnlockedAfterRelaunch } = createFixture();
    billing.syncPurchases.mockImplementation(async () => {
      billing.status = UNFINISHED_PURCHASE;
    });
    expect(await entitlements.restore()).toBe(true);
    expect(await isUnlockedAfterRelaunch()).toBe(true);
  });

  test("an account without the purchase resolves to false", async () => {
    expect(await createFixture().entitlements.restore()).toBe(false);
  });

  test("an offline restore rejects instead of reporting no purchase", async () => {
    const { billing, entitlements } = createFixture();
    billing.syncPurchases.mockRejectedValue(UNREACHABLE_ERROR);
    await expect(entitlements.restore()).rejects.toMatchObject({ reason: "unreachable" });
  });
});
