import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import AppProviders from "@/src/lib/components/root/app-providers";
import RootNavigator from "@/src/lib/components/root/root-navigator";
import { ColorsProvider } from "@/src/lib/contexts/colors-context";
import { ReducedMotionProvider } from "@/src/lib/contexts/reduced-motion-context";
import "@/src/lib/i18n";
import { appendErrorLog } from "@/src/lib/logger";

preventAutoHideAsync().catch(appendErrorLog);

export default function RootLayout(): ReactNode {
  return (
    <ColorsProvider>
      <ReducedMotionProvider>
        <AppProviders>
          <RootNavigator />
        </AppProviders>
      </ReducedMotionProvider>
    </ColorsProvider>
  );
}
