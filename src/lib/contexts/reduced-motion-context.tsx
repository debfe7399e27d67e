import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { AccessibilityInfo } from "react-native";
import { appendErrorLog } from "@/src/lib/logger";

const ReducedMotionContext = createContext(false);

export function ReducedMotionProvider({ children }: PropsWithChildren): ReactNode {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced, appendErrorLog);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}

export function useIsMotionReduced(): boolean {
  return use(ReducedMotionContext);
}
