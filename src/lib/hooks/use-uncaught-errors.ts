import { useEffect, useState } from "react";
import { appendErrorLog } from "@/src/lib/logger";

/**
 * Sends errors thrown in event handlers and timers to the log. A fatal one is rethrown to the error
 * boundary, because React Native's own handler would end the process and lose the log with it.
 */
export function useUncaughtErrors(): void {
  const [fatalError, setFatalError] = useState<Error | null>(null);

  useEffect(() => {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      if (isFatal === true) {
        setFatalError(error instanceof Error ? error : new Error(String(error)));
      } else {
        appendErrorLog(error);
        previousHandler(error, isFatal);
      }
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  }, []);

  if (fatalError !== null) throw fatalError;
}
