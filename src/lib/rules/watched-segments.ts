import type { EpisodeProgress, WatchedSegment } from "@/src/lib/schemas/records";

export const COMPLETION_PERCENT = 90;

export function roundPosition(positionSec: number): number {
  return Math.round(positionSec * 100) / 100;
}

/** Returns the union of `segments`: rounded to 0.01 s, sorted, disjoint and non-empty. */
export function mergeWatchedSegments(segments: WatchedSegment[]): WatchedSegment[] {
  const sortedSegments = segments
    .map(([startSec, endSec]): WatchedSegment => [roundPosition(startSec), roundPosition(endSec)])
    .filter(([startSec, endSec]) => startSec < endSec)
    .sort((first, second) => first[0] - second[0]);
  const mergedSegments: WatchedSegment[] = [];
  for (const [startSec, endSec] of sortedSegments) {
    const lastSegment = mergedSegments.at(-1);
    if (lastSegment !== undefined && startSec <= lastSegment[1]) {
      lastSegment[1] = Math.max(lastSegment[1], endSec);
    } else {
      mergedSegments.push([startSec, endSec]);
    }
  }
  return mergedSegments;
}

/** Returns the total length of `mergedSegments`, which must be disjoint. */
export function getWatchedSeconds(mergedSegments: WatchedSegment[]): number {
  return roundPosition(
    mergedSegments.reduce((total, [startSec, endSec]) => total + endSec - startSec, 0),
  );
}

/** Returns the rounded percentage to display: at most 89 until the episode is completed. */
export function getProgressPercent(
  progress: EpisodeProgress | undefined,
  durationSec: number,
): number {
  if (progress === undefined) return 0;
  const percent = Math.round((getWatchedSeconds(progress.watchedSegments) / durationSec) * 100);
  return Math.min(percent, progress.completed ? 100 : COMPLETION_PERCENT - 1);
}
