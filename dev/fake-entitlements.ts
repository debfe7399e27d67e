import type { Entitlements, KeyValueStorage } from "@/src/lib/services";

export const FAKE_PURCHASE_KEY = "fakeStore.isPurchased";

export function createFakeEntitlements(storage: KeyValueStorage): Entitlements {
  async function isUnlocked(): Promise<boolean> {
    return (await storage.getItem(FAKE_PURCHASE_KEY)) === "true";
  }

  async function purchase(): Promise<"purchased"> {
    await storage.setItem(FAKE_PURCHASE_KEY, "true");
    return "purchased";
  }

  return { isUnlocked, purchase, restore: isUnlocked, getPrice: () => Promise.resolve("₩19,000") };
}
