import { z } from "zod";
import type { Entitlements, KeyValueStorage } from "@/src/lib/services";
import { StoreError } from "@/src/lib/store-error";

export const FAKE_PURCHASE_KEY = "fakeStore.isPurchased";
export const FAKE_PRICE = "₩19,000";
export const SLOW_DELAY_MS = 2000;

export const fakeStoreModeSchema = z.enum(["normal", "slow", "unreachable", "refused", "pending"]);
export type FakeStoreMode = z.infer<typeof fakeStoreModeSchema>;

type FakeEntitlements = Entitlements & {
  mode: FakeStoreMode;
  /** Reports a change made outside the app: an approved payment (true) or a refund (false). */
  emitStoreUpdate: (isPurchased: boolean) => Promise<void>;
};

/** Returns a store that charges nothing and keeps its one purchase in `storage`. */
export function createFakeEntitlements(
  storage: KeyValueStorage,
  mode: FakeStoreMode = "normal",
): FakeEntitlements {
  const listeners = new Set<() => void>();

  async function connectToStore(): Promise<void> {
    if (fake.mode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    if (fake.mode === "unreachable") throw new StoreError("unreachable", "Network request failed");
  }

  async function isUnlocked(): Promise<boolean> {
    return (await storage.getItem(FAKE_PURCHASE_KEY)) === "true";
  }

  async function queryPurchase(): Promise<boolean> {
    await connectToStore();
    return isUnlocked();
  }

  const fake: FakeEntitlements = {
    mode,
    isUnlocked,
    refresh: queryPurchase,
    restore: queryPurchase,

    async purchase() {
      await connectToStore();
      if (fake.mode === "refused") throw new StoreError("cancelled", "The purchase was cancelled");
      if (fake.mode === "pending") return "pending";
      await storage.setItem(FAKE_PURCHASE_KEY, "true");
      return "purchased";
    },

    async getPrice() {
      await connectToStore();
      return FAKE_PRICE;
    },

    subscribe(onStoreUpdate) {
      listeners.add(onStoreUpdate);
      return () => listeners.delete(onStoreUpdate);
    },

    async emitStoreUpdate(isPurchased) {
      await storage.setItem(FAKE_PURCHASE_KEY, String(isPurchased));
      listeners.forEach((listener) => listener());
    },
  };
  return fake;
}
