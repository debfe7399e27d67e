import { findEpisodeProgress } from "@/src/lib/data/selectors";
import { getResumePosition } from "@/src/lib/rules/episode-progress";
import { mergeWatchedSegments } from "@/src/lib/rules/watched-segments";
import type { Episode } from "@/src/lib/schemas/content";
import type { Records, WatchedSegment } from "@/src/lib/schemas/records";
import type { Cue, EpisodeTimeline, SubtitleMode } from "@/src/lib/schemas/timeline";

/** In "recall", playback is paused until the learner asks for the answer. */
export type PlaybackStatus = "loading" | "playing" | "paused" | "recall" | "ended" | "error";

export type PlaybackState = {
  episode: Episode;
  /** `null` until the video is ready, so that joining the cues does not delay the first frame. */
  timeline: EpisodeTimeline | null;
  status: PlaybackStatus;
  positionSec: number;
  /** The saved segments merged with those played since. */
  watchedSegments: WatchedSegment[];
  isRepeatingLine: boolean;
  /** `null` until the learner presses the subtitle toggle. */
  selectedSubtitleMode: SubtitleMode | null;
  /** The recall answer that the learner asked to see. It is shown in every subtitle mode. */
  revealedCue: Cue | null;
};

/** Returns the state of `episode` as it starts to load. */
export function createPlaybackState(episode: Episode, records: Records): PlaybackState {
  const progress = findEpisodeProgress(records, episode.id);
  return {
    episode,
    timeline: null,
    status: "loading",
    positionSec: getResumePosition(progress, episode.durationSec),
    watchedSegments: mergeWatchedSegments(progress?.watchedSegments ?? []),
    isRepeatingLine: false,
    selectedSubtitleMode: null,
    revealedCue: null,
  };
}
