import type { ReactNode } from "react";
import StatsScreen from "@/src/lib/components/stats/stats-screen";

export default function StatsRoute(): ReactNode {
  return <StatsScreen />;
}
