import type { ErrorBoundaryProps } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import AppProviders from "@/src/lib/components/root/app-providers";
import ErrorScreen from "@/src/lib/components/root/error-screen";
import RootNavigator from "@/src/lib/components/root/root-navigator";
import { ColorsProvider } from "@/src/lib/contexts/colors-context";
import { ReducedMotionProvider } from "@/src/lib/contexts/reduced-motion-context";
import { useUncaughtErrors } from "@/src/lib/hooks/use-uncaught-errors";
import "@/src/lib/i18n";
import { appendErrorLog } from "@/src/lib/logger";

preventAutoHideAsync().catch(appendErrorLog);

export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <ColorsProvider>
      <ErrorScreen {...props} />
    </ColorsProvider>
  );
}

export default function RootLayout(): ReactNode {
  useUncaughtErrors();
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
