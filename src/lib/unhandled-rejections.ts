import { appendErrorLog } from "./logger";

declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }) => void;
};

/** React Native enables this tracker only in debug builds; a release would drop the rejection. */
export function logUnhandledRejections(): void {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => appendErrorLog(reason),
  });
}
