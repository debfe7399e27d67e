// Usage: npm run media:verify
// Decodes every assembled episode with ffmpeg, and checks lengths, silences and size budgets.
import { readdirSync, statSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { readCollection } from "@/scripts/content/read-content";
import { type Episode, episodeSchema } from "@/src/lib/schemas/content";
import { EPISODE_DIRECTORY, SEGMENT_DIRECTORY } from "./assembly/edit-lists";
import { type Inspection, inspectEpisode } from "./assembly/inspect-episode";
import { runCommand } from "./assembly/run-command";
import { runTasks } from "./assembly/update-outputs";
import { PICTURE_DIRECTORY } from "./pictures/picture-paths";

const MAX_DURATION_ERROR_SEC = 0.5;
const MAX_SILENCE_SEC = 6;
const SIZE_BUDGETS = [
  { name: "Episodes", directories: [EPISODE_DIRECTORY], budgetMb: 320 },
  {
    name: "Committed media",
    directories: [SEGMENT_DIRECTORY, PICTURE_DIRECTORY, "assets/audio"],
    budgetMb: 70,
  },
];

function listProblems({ durationSec }: Episode, inspection: Inspection): string[] {
  const { videoSec, audioSec, longestSilenceSec, errors } = inspection;
  const problems = [...errors];
  if (
    [videoSec, audioSec].some(
      (trackSec) => Math.abs(trackSec - durationSec) > MAX_DURATION_ERROR_SEC,
    )
  ) {
    problems.push(`Video lasts ${videoSec} s and audio ${audioSec} s, expected ${durationSec} s`);
  }
  if (longestSilenceSec > MAX_SILENCE_SEC) {
    problems.push(`A silence lasts ${longestSilenceSec} s, expected at most ${MAX_SILENCE_SEC} s`);
  }
  return problems;
}

function measureSizeMb(directories: string[]): number {
  const files = directories
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: "utf8" }).map((name) =>
        statSync(path.join(directory, name)),
      ),
    )
    .filter((entry) => entry.isFile());
  return files.reduce((total, file) => total + file.size, 0) / 1e6;
}

runCommand(async () => {
  const episodes = readCollection("episodes", episodeSchema);
  const problems: string[] = [];
  let longestSilenceSec = 0;
  await runTasks("Decoding", episodes, availableParallelism(), async (episode) => {
    const inspection = await inspectEpisode(episode.video);
    longestSilenceSec = Math.max(longestSilenceSec, inspection.longestSilenceSec);
    problems.push(
      ...listProblems(episode, inspection).map((problem) => `${episode.video}: ${problem}`),
    );
  });
  console.log(
    `Decoded ${episodes.length} episodes. Longest silence: ${longestSilenceSec.toFixed(2)} s`,
  );

  for (const { name, directories, budgetMb } of SIZE_BUDGETS) {
    const sizeMb = measureSizeMb(directories);
    console.log(`${name}: ${sizeMb.toFixed(1)} MB (budget ${budgetMb} MB)`);
    if (sizeMb > budgetMb) {
      problems.push(`${name}: the size exceeds the budget`);
    }
  }
  if (problems.length > 0) {
    throw new Error(problems.join("\n"));
  }
});
