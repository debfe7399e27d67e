import type { PurchaseStatus, StoreBilling } from "@/modules/store-billing/store-billing";
import { appendErrorLog } from "@/src/lib/logger";
import type { Entitlements, KeyValueStorage } from "@/src/lib/services";
import { StoreError, type StoreErrorReason } from "@/src/lib/store-error";

/** The id of the non-consumable product in App Store Connect and in the Play Console. */
const PRODUCT_ID = "full_course";
export const UNLOCK_KEY = "purchase.isUnlocked";

const REASONS_BY_ERROR_CODE: Partial<Record<string, StoreErrorReason>> = {
  ERR_STORE_UNREACHABLE: "unreachable",
  ERR_STORE_CANCELLED: "cancelled",
  ERR_STORE_ALREADY_OWNED: "alreadyOwned",
};

type NativeError = Error & { code: string };

function throwStoreError({ code, message }: NativeError): never {
  throw new StoreError(REASONS_BY_ERROR_CODE[code] ?? "failed", `${code}: ${message}`);
}

/** Returns entitlements that follow the app store and keep the unlock flag in `storage`. */
export function createStoreEntitlements(
  billing: StoreBilling,
  storage: KeyValueStorage,
): Entitlements {
  /** True if the store has reported the purchase since launch. It outranks a stale query. */
  let isPurchaseConfirmed = false;

  async function isUnlocked(): Promise<boolean> {
    const storedFlag = await storage.getItem(UNLOCK_KEY);
    return isPurchaseConfirmed || storedFlag === "true";
  }

  function getPrice(): Promise<string> {
    return billing.getPrice(PRODUCT_ID).catch(throwStoreError);
  }

  function getPurchaseStatus(): Promise<PurchaseStatus> {
    return billing.getPurchaseStatus(PRODUCT_ID).catch(throwStoreError);
  }

  async function grantUnlock(status: PurchaseStatus & { state: "purchased" }): Promise<void> {
    isPurchaseConfirmed = true;
    // The learner has paid, so neither failure rejects. The next refresh repeats both steps.
    await storage.setItem(UNLOCK_KEY, "true").catch(appendErrorLog);
    if (!status.isFinished) billing.finishPurchase(status.purchaseId).catch(appendErrorLog);
  }

  async function isRefundVerified(status: PurchaseStatus): Promise<boolean> {
    if (status.state === "revoked") return true;
    if (status.state !== "absent" || status.isOnline !== true) return false;
    // Play's cache can be empty. It counts only if it stays empty after Play has answered a request.
    await getPrice();
    const nextStatus = await getPurchaseStatus();
    return nextStatus.state === "absent" && nextStatus.isOnline === true && !isPurchaseConfirmed;
  }

  async function refresh(): Promise<boolean> {
    const status = await getPurchaseStatus();
    if (status.state === "purchased") {
      await grantUnlock(status);
      return true;
    }
    if ((await isUnlocked()) && (await isRefundVerified(status))) {
      isPurchaseConfirmed = false;
      await storage.removeItem(UNLOCK_KEY);
    }
    return isUnlocked();
  }

  /** Google Play answers "already owned" after an interrupted payment and during a pending one. */
  async function recoverOwnedPurchase(error: NativeError): Promise<PurchaseStatus> {
    if (error.code !== "ERR_STORE_ALREADY_OWNED") throwStoreError(error);
    const status = await getPurchaseStatus();
    if (status.state === "absent") throwStoreError(error);
    return status;
  }

  async function purchase(): Promise<"purchased" | "pending"> {
    const status = await billing.purchaseProduct(PRODUCT_ID).catch(recoverOwnedPurchase);
    if (status.state === "pending") return "pending";
    if (status.state !== "purchased") {
      throw new StoreError("failed", `purchaseProduct resolved with state "${status.state}"`);
    }
    await grantUnlock(status);
    return "purchased";
  }

  async function restore(): Promise<boolean> {
    await billing.syncPurchases().catch(throwStoreError);
    const status = await getPurchaseStatus();
    if (status.state !== "purchased") return false;
    await grantUnlock(status);
    return true;
  }

  function subscribe(onStoreUpdate: () => void): () => void {
    const subscription = billing.addListener("onPurchaseUpdate", onStoreUpdate);
    return () => subscription.remove();
  }

  return { isUnlocked, refresh, purchase, restore, getPrice, subscribe };
}
