import { TIMELINE_LOADERS } from "@/content/timeline-index";
import type { Episode } from "@/src/lib/schemas/content";
import { type TimelineFile, timelineFileSchema } from "@/src/lib/schemas/stored-timeline";
import type { EpisodeTimeline } from "@/src/lib/schemas/timeline";
import { joinTimeline } from "./join-timeline";

const filesById = new Map<string, TimelineFile>();

function loadTimelineFile(fileId: string): TimelineFile {
  const file = filesById.get(fileId) ?? timelineFileSchema.parse(TIMELINE_LOADERS[fileId]());
  filesById.set(fileId, file);
  return file;
}

/** Returns the cues, steps and chapters of `episode`. Each call builds a new timeline. */
export function getEpisodeTimeline(episode: Episode): EpisodeTimeline {
  return joinTimeline(episode, loadTimelineFile);
}
