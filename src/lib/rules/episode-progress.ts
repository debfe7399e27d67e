import type { Episode } from "@/src/lib/schemas/content";
import type { EpisodeProgress, WatchedSegment } from "@/src/lib/schemas/records";
import {
  COMPLETION_PERCENT,
  getWatchedSeconds,
  mergeWatchedSegments,
  roundPosition,
} from "./watched-segments";

const RESTART_MARGIN_SEC = 5;
/** `durationSec` is rounded, so a file ends up to 0.5 s from it. */
const END_TOLERANCE_SEC = 0.6;
/** A shorter unwatched range is not worth returning to. */
const MIN_UNWATCHED_SEC = 1;

export type PlaybackProgress = { watchedSegments: WatchedSegment[]; positionSec: number };

/** Returns `progress` with `playback` merged in. A segment that reaches the end of the file ends at `durationSec`. */
export function updateEpisodeProgress(
  progress: EpisodeProgress | undefined,
  { id, durationSec }: Pick<Episode, "id" | "durationSec">,
  playback: PlaybackProgress,
  now: Date,
): EpisodeProgress {
  const watchedSegments = mergeWatchedSegments(
    [...(progress?.watchedSegments ?? []), ...playback.watchedSegments].map(
      ([startSec, endSec]) => [
        startSec,
        endSec >= durationSec - END_TOLERANCE_SEC ? durationSec : endSec,
      ],
    ),
  );
  const completionSec = (durationSec * COMPLETION_PERCENT) / 100;
  return {
    episodeId: id,
    watchedSegments,
    lastPositionSec: roundPosition(Math.min(playback.positionSec, durationSec)),
    completed: progress?.completed === true || getWatchedSeconds(watchedSegments) >= completionSec,
    updatedAt: now.toISOString(),
  };
}

/** Returns the saved position, or 0 if there is none or it is within 5 s of the end. */
export function getResumePosition(
  progress: EpisodeProgress | undefined,
  durationSec: number,
): number {
  const positionSec = progress?.lastPositionSec ?? 0;
  return durationSec - positionSec <= RESTART_MARGIN_SEC ? 0 : positionSec;
}

/** Returns the start of the first range that the sorted, disjoint `mergedSegments` leave out. */
export function getFirstUnwatchedPosition(mergedSegments: WatchedSegment[]): number {
  let positionSec = 0;
  for (const [startSec, endSec] of mergedSegments) {
    if (startSec - positionSec >= MIN_UNWATCHED_SEC) break;
    positionSec = endSec;
  }
  return positionSec;
}
