import type { ReactNode } from "react";
import LabScreen from "@/src/lib/components/lab/lab-screen";

export default function LabRoute(): ReactNode {
  return <LabScreen />;
}
