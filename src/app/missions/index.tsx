import type { ReactNode } from "react";
import MissionListScreen from "@/src/lib/components/missions/mission-list-screen";

export default function MissionListRoute(): ReactNode {
  return <MissionListScreen />;
}
