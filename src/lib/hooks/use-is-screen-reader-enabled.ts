import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { appendErrorLog } from "@/src/lib/logger";

export function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled, appendErrorLog);
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
