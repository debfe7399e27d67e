import type { RecordsStore } from "@/src/lib/data/records-store";
import { findEpisodeProgress } from "@/src/lib/data/selectors";
import { updateEpisodeProgress, type PlaybackProgress } from "@/src/lib/rules/episode-progress";
import type { Episode } from "@/src/lib/schemas/content";

/** Merges `playback` into the progress of `episode` and makes it the episode to resume. */
export function savePlaybackProgress(
  store: RecordsStore,
  episode: Episode,
  playback: PlaybackProgress,
): void {
  const records = store.getState();
  const { settings } = records;
  const savedProgress = findEpisodeProgress(records, episode.id);
  store.setState({
    episodeProgress: [
      ...records.episodeProgress.filter((progress) => progress !== savedProgress),
      updateEpisodeProgress(savedProgress, episode, playback, new Date()),
    ],
    // An unchanged reference is not written to storage.
    settings:
      settings.lastEpisodeId === episode.id ? settings : { ...settings, lastEpisodeId: episode.id },
  });
}
