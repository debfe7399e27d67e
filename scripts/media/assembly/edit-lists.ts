import { z } from "zod";
import { readJsonFile } from "@/scripts/lib/files";
import { SEGMENT_DIRECTORY } from "@/scripts/media/directories";

export const EDIT_LISTS_PATH = `${SEGMENT_DIRECTORY}/edit-lists.json`;

const editListSchema = z.array(z.tuple([z.string(), z.int().positive()])).min(1);

/** The media segments of one episode, each with the number of its frames that is played. */
export type EditList = [segmentId: string, frameCount: number][];

/** Returns the edit list of every episode, by episode id. */
export function readEditLists(): Record<string, EditList> {
  return readJsonFile(EDIT_LISTS_PATH, z.record(z.string(), editListSchema));
}
