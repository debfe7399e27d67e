import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { InputListenerContext } from "@/src/lib/contexts/input-listener-context";
import { useStudyTimer } from "@/src/lib/hooks/use-study-timer";

export const IDLE_TIMEOUT_MS = 60_000;

/** Counts study time while its children are on screen, until 60 s pass without input. */
export default function PracticeTimer({ children }: PropsWithChildren): ReactNode {
  const [isIdle, setIsIdle] = useState(false);
  const idleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useStudyTimer(!isIdle);

  const restartIdleTimer = useCallback(() => {
    setIsIdle(false);
    clearTimeout(idleTimerRef.current);
    idleTimerRef.current = setTimeout(() => setIsIdle(true), IDLE_TIMEOUT_MS);
  }, []);

  useFocusEffect(
    useCallback(() => {
      restartIdleTimer();
      return () => clearTimeout(idleTimerRef.current);
    }, [restartIdleTimer]),
  );

  return (
    <InputListenerContext value={restartIdleTimer}>
      <View onTouchStart={restartIdleTimer} style={styles.container}>
        {children}
      </View>
    </InputListenerContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
