import type { ReactNode } from "react";
import LicensesScreen from "@/src/lib/components/licenses/licenses-screen";

export default function LicensesRoute(): ReactNode {
  return <LicensesScreen />;
}
