import type { ReactNode } from "react";
import ReviewScreen from "@/src/lib/components/review/review-screen";

export default function ReviewRoute(): ReactNode {
  return <ReviewScreen />;
}
