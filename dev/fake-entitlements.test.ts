import { expect, jest, test } from "@jest/globals";
import { createFakeStorage } from "@/test/fakes/fake-storage";
import { createFakeEntitlements } from "./fake-entitlements";

jest.useFakeTimers();

test("the fake starts locked", async () => {
  expect(await createFakeEntitlements(createFakeStorage()).isUnlocked()).toBe(false);
});

test("a purchase persists the unlock", async () => {
  const storage = createFakeStorage();
  await createFakeEntitlements(storage).purchase();
  expect(await createFakeEntitlements(storage).isUnlocked()).toBe(true);
});

test("a slow purchase unlocks after 2 s", async () => {
  const entitlements = createFakeEntitlements(createFakeStorage(), "slow");
  entitlements.purchase();
  await jest.advanceTimersByTimeAsync(1999);
  expect(await entitlements.isUnlocked()).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(await entitlements.isUnlocked()).toBe(true);
});

test.each([
  ["unreachable", "unreachable"],
  ["refused", "cancelled"],
] as const)("in mode %s a purchase rejects as %s and unlocks nothing", async (mode, reason) => {
  const entitlements = createFakeEntitlements(createFakeStorage(), mode);
  await expect(entitlements.purchase()).rejects.toMatchObject({ reason });
  expect(await entitlements.isUnlocked()).toBe(false);
});

test("a pending purchase unlocks nothing", async () => {
  const entitlements = createFakeEntitlements(createFakeStorage(), "pending");
  expect(await entitlements.purchase()).toBe("pending");
  expect(await entitlements.isUnlocked()).toBe(false);
});
