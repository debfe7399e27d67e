// Usage: npm run media:assemble
// Joins the committed media segments into the episodes. Needs only Node.
import { assembleEpisodes } from "./assembly/assemble-episodes";
import { EPISODE_DIRECTORY, readEditLists, SEGMENT_DIRECTORY } from "./assembly/edit-lists";
import { runCommand } from "./assembly/run-command";

runCommand(async () => {
  const editLists = readEditLists();
  await assembleEpisodes(editLists, SEGMENT_DIRECTORY, EPISODE_DIRECTORY);
  console.log(`${Object.keys(editLists).length} episodes in ${EPISODE_DIRECTORY} are up to date.`);
});
