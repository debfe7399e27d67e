export type StoreErrorReason = "unreachable" | "cancelled" | "alreadyOwned" | "failed";

/** The rejection value of an `Entitlements` function that asks the app store. */
export class StoreError extends Error {
  readonly reason: StoreErrorReason;

  constructor(reason: StoreErrorReason, message: string) {
    super(message);
    this.name = "StoreError";
    this.reason = reason;
  }
}
