import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { AppState } from "react-native";
import { appendErrorLog } from "@/src/lib/logger";
import { useServices } from "./services-context";
import { useRequiredContext } from "./use-required-context";

type SetIsUnlocked = (isUnlocked: boolean) => void;

const IsUnlockedContext = createContext(false);
const SetIsUnlockedContext = createContext<SetIsUnlocked | null>(null);

/** Renders once the stored unlock flag is read. The store's answer is applied when it arrives. */
export function EntitlementProvider({ children }: PropsWithChildren): ReactNode {
  const { entitlements } = useServices();
  const [isUnlocked, setIsUnlocked] = useState<boolean | null>(null);

  useEffect(() => {
    entitlements.isUnlocked().then(setIsUnlocked, (error: unknown) => {
      appendErrorLog(error);
      setIsUnlocked(false);
    });
  }, [entitlements]);

  const isLoaded = isUnlocked !== null;
  useEffect(() => {
    if (!isLoaded) return undefined;

    function refreshEntitlement(): void {
      entitlements.refresh().then(setIsUnlocked, appendErrorLog);
    }

    const unsubscribeFromStore = entitlements.subscribe(refreshEntitlement);
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active") refreshEntitlement();
    });
    refreshEntitlement();
    return () => {
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [entitlements, isLoaded]);

  if (!isLoaded) return null;
  return (
    <SetIsUnlockedContext value={setIsUnlocked}>
      <IsUnlockedContext value={isUnlocked}>{children}</IsUnlockedContext>
    </SetIsUnlockedContext>
  );
}

export function useIsUnlocked(): boolean {
  return use(IsUnlockedContext);
}

export function useSetIsUnlocked(): SetIsUnlocked {
  return useRequiredContext(SetIsUnlockedContext);
}
