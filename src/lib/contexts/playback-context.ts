import { createContext } from "react";
import { useStore } from "zustand";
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

/** `selector` runs on every time update. The caller renders only when its result changes. */
export function usePlayback<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(usePlaybackController().store, selector);
}

export function useTimeline(): EpisodeTimeline {
  return useRequiredContext(TimelineContext);
}
