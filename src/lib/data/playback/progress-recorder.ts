import type { StoreApi } from "zustand/vanilla";
import { savePlaybackProgress } from "@/src/lib/data/actions/playback";
import type { RecordsStore } from "@/src/lib/data/records-store";
import { mergeWatchedSegments } from "@/src/lib/rules/watched-segments";
import type { WatchedSegment } from "@/src/lib/schemas/records";
import type { PlaybackState } from "./playback-state";

const SAVE_INTERVAL_MS = 10_000;

/** Keeps the position and the watched segments in the playback state, and copies them to the records. */
export class ProgressRecorder {
  /** The time of the oldest change that is not in the records. */
  private unsavedSinceMs: number | null = null;

  constructor(
    private readonly playbackStore: StoreApi<PlaybackState>,
    private readonly recordsStore: RecordsStore,
  ) {}

  recordPosition(positionSec: number, segment: WatchedSegment | null): void {
    this.playbackStore.setState(({ watchedSegments }) => ({
      positionSec,
      watchedSegments:
        segment === null ? watchedSegments : mergeWatchedSegments([...watchedSegments, segment]),
    }));
    // Time updates drive the periodic save, because timers stop in the background on Android.
    this.unsavedSinceMs ??= Date.now();
    if (Math.abs(Date.now() - this.unsavedSinceMs) >= SAVE_INTERVAL_MS) this.saveChanges();
  }

  saveChanges(): void {
    if (this.unsavedSinceMs === null) return;
    this.unsavedSinceMs = null;
    const state = this.playbackStore.getState();
    savePlaybackProgress(this.recordsStore, state.episode, state);
  }
}
