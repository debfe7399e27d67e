import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import MilestoneOverlay from "@/src/lib/components/milestones/milestone-overlay";
import { useColors } from "@/src/lib/contexts/colors-context";
import { useIsMotionReduced } from "@/src/lib/contexts/reduced-motion-context";

export default function RootNavigator(): ReactNode {
  const { background } = useColors();
  const isMotionReduced = useIsMotionReduced();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}
      >
        <Stack.Screen name="(tabs)" />
        {/* Since iOS 26, a swipe anywhere goes back, which would cancel a drag of the seek bar. */}
        <Stack.Screen name="player/[id]" options={{ fullScreenGestureEnabled: false }} />
      </Stack>
      <MilestoneOverlay />
    </ThemeProvider>
  );
}
