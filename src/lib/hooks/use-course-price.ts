import { useEffect, useState } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import { appendErrorLog } from "@/src/lib/logger";
import { useIsForeground } from "./use-is-foreground";

type CoursePrice = { status: "loading" | "unavailable" } | { status: "ready"; text: string };

/** Asks the store for the price, and again on each return to the foreground until it answers. */
export function useCoursePrice(): CoursePrice {
  const { entitlements } = useServices();
  const [price, setPrice] = useState<CoursePrice>({ status: "loading" });
  const shouldRequest = useIsForeground() && price.status !== "ready";

  useEffect(() => {
    if (!shouldRequest) return;
    entitlements.getPrice().then(
      (text) => setPrice({ status: "ready", text }),
      (error: unknown) => {
        appendErrorLog(error);
        setPrice({ status: "unavailable" });
      },
    );
  }, [entitlements, shouldRequest]);

  return price;
}
