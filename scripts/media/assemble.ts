// Usage: npm run media:assemble
// Joins the committed media segments into the episodes. Needs only Node.
import { runCommand } from "@/scripts/lib/run-command";
import { assembleEpisodes } from "./assembly/assemble-episodes";
import { readEditLists } from "./assembly/edit-lists";
import { EPISODE_DIRECTORY, SEGMENT_DIRECTORY } from "./directories";

runCommand(async () => {
  const editLists = readEditLists();
  await assembleEpisodes(editLists, SEGMENT_DIRECTORY, EPISODE_DIRECTORY);
  console.log(`${Object.keys(editLists).length} episodes in ${EPISODE_DIRECTORY} are up to date.`);
});
