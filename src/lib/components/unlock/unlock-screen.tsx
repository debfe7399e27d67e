import type { ReactNode } from "react";
import Screen from "@/src/lib/components/screen";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import UnlockOffer from "./unlock-offer";
import UnlockSuccess from "./unlock-success";

export default function UnlockScreen(): ReactNode {
  const isUnlocked = useIsUnlocked();
  return <Screen background="surface">{isUnlocked ? <UnlockSuccess /> : <UnlockOffer />}</Screen>;
}
