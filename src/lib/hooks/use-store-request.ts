import { useRef, useState } from "react";
import { useSetIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { playHaptic } from "@/src/lib/haptics";
import { appendErrorLog } from "@/src/lib/logger";
import type { Entitlements } from "@/src/lib/services";
import { StoreError, type StoreErrorReason } from "@/src/lib/store-error";

export type StoreRequest = "purchase" | "restore";
export type StoreOutcome =
  "purchased" | "pending" | "restored" | "nothingToRestore" | StoreErrorReason;

async function requestOutcome(
  entitlements: Entitlements,
  request: StoreRequest,
): Promise<StoreOutcome> {
  try {
    if (request === "purchase") return await entitlements.purchase();
    return (await entitlements.restore()) ? "restored" : "nothingToRestore";
  } catch (error) {
    appendErrorLog(error);
    return error instanceof StoreError ? error.reason : "failed";
  }
}

type StoreRequestState = {
  activeRequest: StoreRequest | null;
  /** Does nothing while another request is active. */
  sendRequest: (request: StoreRequest) => void;
};

/** Buys or restores the course, applies the unlock and passes the result to `onOutcome`. */
export function useStoreRequest(onOutcome: (outcome: StoreOutcome) => void): StoreRequestState {
  const { entitlements } = useServices();
  const setIsUnlocked = useSetIsUnlocked();
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  // The second tap of a double tap can arrive before `activeRequest` has rendered.
  const isActiveRef = useRef(false);

  function completeRequest(outcome: StoreOutcome): void {
    isActiveRef.current = false;
    setActiveRequest(null);
    if (outcome === "purchased" || outcome === "restored") {
      setIsUnlocked(true);
      playHaptic("success");
    }
    onOutcome(outcome);
  }

  function sendRequest(request: StoreRequest): void {
    if (isActiveRef.current) return;
    isActiveRef.current = true;
    setActiveRequest(request);
    void requestOutcome(entitlements, request).then(completeRequest);
  }

  return { activeRequest, sendRequest };
}
