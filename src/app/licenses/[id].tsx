import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import LicenseTextScreen from "@/src/lib/components/licenses/license-text-screen";

export default function LicenseTextRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LicenseTextScreen entryIndex={Number(id)} />;
}
