import { useFocusEffect, useRoute } from "expo-router";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { ClipPlayerContext } from "@/src/lib/contexts/clip-player-context";
import { useRequiredContext } from "@/src/lib/contexts/use-required-context";

type ClipPlayer = {
  /** Plays `paths` in order, from the start, in place of whatever is playing. */
  playClips: (paths: string[]) => void;
  /** Stops the clips that the current route started. */
  stopClips: () => void;
};

export function useClipPlayer(): ClipPlayer {
  const { queueStore, playQueue, stopQueue } = useRequiredContext(ClipPlayerContext);
  const routeKey = useRoute().key;
  return useMemo(
    () => ({
      playClips: (paths) => playQueue({ paths, routeKey }),
      stopClips: () => {
        if (queueStore.getState().routeKey === routeKey) stopQueue();
      },
    }),
    [queueStore, playQueue, stopQueue, routeKey],
  );
}

export function useIsClipPlaying(path: string): boolean {
  const { queueStore } = useRequiredContext(ClipPlayerContext);
  return useStore(queueStore, ({ paths }) => paths[0] === path);
}

export function useStopClipsOnBlur(): void {
  const { stopClips } = useClipPlayer();
  useFocusEffect(useCallback(() => stopClips, [stopClips]));
}
