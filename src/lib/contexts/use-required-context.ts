import { use, type Context } from "react";

/** Returns the value of `context`. Throws if no provider is above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error("useRequiredContext was called outside the provider");
  return value;
}
