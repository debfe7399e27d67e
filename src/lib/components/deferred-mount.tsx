import { useDeferredValue, type PropsWithChildren, type ReactNode } from "react";

/** Mounts `children` in a background render, so that content below the fold does not delay a screen. */
export default function DeferredMount({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
