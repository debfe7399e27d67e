import type { ReactNode } from "react";
import UnlockScreen from "@/src/lib/components/unlock/unlock-screen";

export default function UnlockRoute(): ReactNode {
  return <UnlockScreen />;
}
