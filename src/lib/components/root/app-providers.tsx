import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import ToastProvider from "@/src/lib/components/toast-provider";
import { ClipPlayerContext } from "@/src/lib/contexts/clip-player-context";
import { EntitlementProvider } from "@/src/lib/contexts/entitlement-context";
import { RecordsContext } from "@/src/lib/contexts/records-context";
import { useAppFonts } from "@/src/lib/hooks/use-app-fonts";
import { useRecordsLoader } from "@/src/lib/hooks/use-records-loader";
import { useSharedClipPlayer } from "@/src/lib/hooks/use-shared-clip-player";
import NoticeFrame from "./notice-frame";
import UpdateRequiredScreen from "./update-required-screen";

function ClipPlayerProvider({ children }: PropsWithChildren): ReactNode {
  const clipPlayer = useSharedClipPlayer();
  return <ClipPlayerContext value={clipPlayer}>{children}</ClipPlayerContext>;
}

/** Loads the fonts and the records behind the splash screen, then provides the app's state. */
export default function AppProviders({ children }: PropsWithChildren): ReactNode {
  const areFontsReady = useAppFonts();
  const loader = useRecordsLoader();
  const isLoading = !areFontsReady || loader.status === "loading";

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (loader.status === "failed") throw loader.error;
  if (loader.status === "newerSchema") return <UpdateRequiredScreen />;
  return (
    <RecordsContext value={loader.contextValue}>
      <EntitlementProvider>
        <ToastProvider>
          <ClipPlayerProvider>
            <NoticeFrame>{children}</NoticeFrame>
          </ClipPlayerProvider>
        </ToastProvider>
      </EntitlementProvider>
    </RecordsContext>
  );
}
