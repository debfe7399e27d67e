import { useTranslation } from "react-i18next";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { useStoreRequest } from "./use-store-request";

type RestorePurchaseState = { isRestoring: boolean; restorePurchase: () => void };

/** Restores the purchase from the store account and shows each outcome in a toast. */
export function useRestorePurchase(): RestorePurchaseState {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { activeRequest, sendRequest } = useStoreRequest((outcome) =>
    showToast(t(`unlock.outcomes.${outcome}`)),
  );
  return { isRestoring: activeRequest !== null, restorePurchase: () => sendRequest("restore") };
}
