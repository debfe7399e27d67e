import { jest } from "@jest/globals";
import type { PurchaseStatus } from "@/modules/store-billing/store-billing";

export const UNFINISHED_PURCHASE = {
  state: "purchased",
  purchaseId: "1001",
  isFinished: false,
} as const;

export function buildNativeError(code: string) {
  return Object.assign(new Error("The native call was rejected"), { code });
}

/** Returns a stand-in for the native module whose purchases succeed. */
export function createFakeStoreBilling() {
  const listeners = new Set<() => void>();
  const fake = {
    status: { state: "absent" } as PurchaseStatus,
    getPrice: jest.fn(async (_productId: string) => "₩22,000"),
    getPurchaseStatus: jest.fn(async (): Promise<PurchaseStatus> => fake.status),
    purchaseProduct: jest.fn(async (): Promise<PurchaseStatus> => {
      fake.status = UNFINISHED_PURCHASE;
      return fake.status;
    }),
    finishPurchase: jest.fn(async (purchaseId: string) => {
      fake.status = { state: "purchased", purchaseId, isFinished: true };
    }),
    syncPurchases: jest.fn(async () => {}),
    addListener(_eventName: string, listener: () => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitPurchaseUpdate: () => listeners.forEach((listener) => listener()),
  };
  return fake;
}
