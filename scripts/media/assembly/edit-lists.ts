import { readFileSync } from "node:fs";
import { z } from "zod";

export const SEGMENT_DIRECTORY = "media/segments";
export const EPISODE_DIRECTORY = "assets/episodes";
export const EDIT_LISTS_PATH = "media/segments/edit-lists.json";

const editListSchema = z.array(z.tuple([z.string(), z.int().positive()])).min(1);

/** The media segments of one episode, each with the number of its frames that is played. */
export type EditList = [segmentId: string, frameCount: number][];

/** Returns the edit list of every episode, by episode id. */
export function readEditLists(): Record<string, EditList> {
  return z
    .record(z.string(), editListSchema)
    .parse(JSON.parse(readFileSync(EDIT_LISTS_PATH, "utf8")));
}
