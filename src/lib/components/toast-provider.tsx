import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/src/lib/contexts/colors-context";
import { ToastContext } from "@/src/lib/contexts/toast-context";
import { RADII } from "@/src/lib/theme";
import AppText from "./app-text";
import FadeIn from "./fade-in";

const TOAST_DURATION_MS = 2500;

/** Shows toasts over the header, where they cover no sentence and no main control. */
export default function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast === null) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast !== null && (
        <View style={[styles.container, { top: insets.top + 4 }]}>
          <FadeIn
            key={toast.message}
            offsetY={-12}
            style={[styles.toast, { backgroundColor: colors.text }]}
          >
            <AppText color="surface" isBold isCentered>
              {toast.message}
            </AppText>
          </FadeIn>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: 10, right: 10, pointerEvents: "none" },
  toast: { paddingHorizontal: 20, paddingVertical: 12, borderRadius: RADII.button },
});
