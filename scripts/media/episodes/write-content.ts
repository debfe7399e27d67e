import { mkdirSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";
import { CONTENT_DIRECTORY, writeCollection } from "@/scripts/content/collections";
import { writeLoaderIndex } from "@/scripts/content/loader-index";
import { writeJsonEntries } from "@/scripts/lib/files";
import { EDIT_LISTS_PATH, type EditList } from "@/scripts/media/assembly/edit-lists";
import { getAvatarPath, getCoverPath } from "@/scripts/media/pictures/picture-paths";
import { getUnitIndex, type OutlinedCourse } from "@/scripts/media/sources/outline";
import type { MediaSegment } from "@/scripts/media/video/media-segment";
import type { Character, Topic, Unit } from "@/src/lib/schemas/content";
import type { ComposedEpisode } from "./compose-episode";
import { buildTimelineFiles } from "./timeline-files";

const TIMELINE_DIRECTORY = `${CONTENT_DIRECTORY}/timelines`;

function writeTimelines(segments: MediaSegment[], episodes: ComposedEpisode[]): void {
  const files = buildTimelineFiles(segments, episodes);
  mkdirSync(TIMELINE_DIRECTORY, { recursive: true });
  for (const [fileId, file] of Object.entries(files)) {
    writeJsonEntries(path.join(TIMELINE_DIRECTORY, `${fileId}.json`), Object.entries(file));
  }
  writeLoaderIndex(
    "timeline-index.ts",
    "TIMELINE_LOADERS: Record<string, () => unknown>",
    Object.keys(files).map((fileId) => [fileId, `./timelines/${fileId}.json`]),
  );
  readdirSync(TIMELINE_DIRECTORY)
    .filter((fileName) => !(path.basename(fileName, ".json") in files))
    .forEach((fileName) => rmSync(path.join(TIMELINE_DIRECTORY, fileName)));
}

export function writeEditLists(episodes: ComposedEpisode[]): void {
  writeJsonEntries(
    EDIT_LISTS_PATH,
    episodes.map(({ episode, steps }): [string, EditList] => [
      episode.id,
      steps.map(({ segment, frameCount }) => [segment.id, frameCount]),
    ]),
  );
}

/** Writes the units, topics, characters, episodes and timelines that the app bundles. */
export function writeContent(
  course: OutlinedCourse,
  segments: MediaSegment[],
  episodes: ComposedEpisode[],
): void {
  const { outline, topics, cast } = course;
  writeCollection(
    "units",
    outline.units.map(({ nameKo, verbIds }, index): Unit => ({ id: index + 1, nameKo, verbIds })),
  );
  writeCollection(
    "topics",
    topics.map(({ id, nameKo, register, sceneKo, summaryKo }): Topic => ({
      id,
      nameKo,
      unitId: getUnitIndex(outline, id) + 1,
      register,
      sceneKo,
      summaryKo,
      cover: getCoverPath(id),
    })),
  );
  writeCollection(
    "characters",
    cast.map(({ id, nameKo }): Character => ({ id, nameKo, avatar: getAvatarPath(id) })),
  );
  writeCollection(
    "episodes",
    episodes.map(({ episode }) => episode),
  );
  writeTimelines(segments, episodes);
}
