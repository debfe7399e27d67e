import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { appendErrorLog } from "@/src/lib/logger";
import { useServices } from "./services-context";

const EntitlementContext = createContext(false);

export function EntitlementProvider({ children }: PropsWithChildren): ReactNode {
  const { entitlements } = useServices();
  const [isUnlocked, setIsUnlocked] = useState<boolean | null>(null);

  useEffect(() => {
    entitlements.isUnlocked().then(setIsUnlocked, (error: unknown) => {
      appendErrorLog(error);
      setIsUnlocked(false);
    });
  }, [entitlements]);

  if (isUnlocked === null) return null;
  return <EntitlementContext value={isUnlocked}>{children}</EntitlementContext>;
}

export function useIsUnlocked(): boolean {
  return use(EntitlementContext);
}
