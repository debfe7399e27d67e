import { createContext, useSyncExternalStore } from "react";
import type { PlaybackController } from "@/src/lib/data/playback/playback-controller";
import type { PlaybackState } from "@/src/lib/data/playback/playback-state";
import type { EpisodeTimeline } from "@/src/lib/schemas/timeline";
import { useRequiredContext } from "./use-required-context";

export const PlaybackContext = createContext<PlaybackController | null>(null);

/** Provided to the parts of the Player that mount once the video is ready. */
export const TimelineContext = createContext<EpisodeTimeline | null>(null);

/** Returns the controller. It does not subscribe the caller to changes. */
export function usePlaybackController(): PlaybackController {
  return useRequiredContext(PlaybackContext);
}

/** `selector` runs on every time update in the foreground. The caller renders when its result changes. */
export function useControllerState<Value>(
  controller: PlaybackController,
  selector: (state: PlaybackState) => Value,
): Value {
  return useSyncExternalStore(controller.subscribeInForeground, () =>
    selector(controller.store.getState()),
  );
}

/** `useControllerState` for the controller of the enclosing Player. */
export function usePlayback<Value>(selector: (state: PlaybackState) => Value): Value {
  return useControllerState(usePlaybackController(), selector);
}

export function useTimeline(): EpisodeTimeline {
  return useRequiredContext(TimelineContext);
}
