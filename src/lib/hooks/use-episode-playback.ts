import { useIsFocused } from "expo-router";
import { useVideoPlayer } from "expo-video";
import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { useRecords, useRecordsStore } from "@/src/lib/contexts/records-context";
import {
  PlaybackController,
  type PlaybackOptions,
} from "@/src/lib/data/playback/playback-controller";
import { getVideoSource } from "@/src/lib/data/playback/video-source";
import type { Episode } from "@/src/lib/schemas/content";

function usePlaybackOptions(isFocused: boolean): PlaybackOptions {
  const isUnlocked = useIsUnlocked();
  const rate = useRecords(({ settings }) => settings.playbackRate);
  const isRecallOn = useRecords(({ settings }) => settings.recallOn);
  // A Player under another screen gives up the lock-screen controls.
  const isScreenOffListeningOn =
    useRecords(({ settings }) => settings.screenOffListeningOn) && isFocused;
  return useMemo(
    () => ({ rate, isRecallOn, isScreenOffListeningOn, isUnlocked }),
    [rate, isRecallOn, isScreenOffListeningOn, isUnlocked],
  );
}

/** Plays `initialEpisode` from its saved position for as long as the caller is mounted. */
export function useEpisodePlayback(initialEpisode: Episode): PlaybackController {
  const recordsStore = useRecordsStore();
  const isFocused = useIsFocused();
  const options = usePlaybackOptions(isFocused);
  const player = useVideoPlayer(getVideoSource(initialEpisode));
  const [controller] = useState(
    () => new PlaybackController(player, initialEpisode, recordsStore, options),
  );

  useLayoutEffect(() => controller.setOptions(options), [controller, options]);

  // The cleanup of a layout effect runs before useVideoPlayer releases the player.
  useLayoutEffect(() => controller.connect(), [controller]);

  useLayoutEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      controller.setIsInBackground(state === "background"),
    );
    return () => subscription.remove();
  }, [controller]);

  useEffect(() => {
    if (!isFocused) controller.pause();
  }, [controller, isFocused]);

  return controller;
}
