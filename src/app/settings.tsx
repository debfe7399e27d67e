import type { ReactNode } from "react";
import SettingsScreen from "@/src/lib/components/settings/settings-screen";

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen />;
}
