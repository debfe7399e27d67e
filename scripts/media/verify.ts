// Usage: npm run media:verify
// Decodes every assembled episode with ffmpeg, and checks lengths, silences and size budgets.
import { readdirSync, statSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { readCollection } from "@/scripts/content/collections";
import { assertNoProblems } from "@/scripts/lib/errors";
import { runCommand } from "@/scripts/lib/run-command";
import { runTasks } from "@/scripts/lib/run-tasks";
import { type Episode, episodeSchema } from "@/src/lib/schemas/content";
import { inspectEpisode, type Inspection } from "./assembly/inspect-episode";
import {
  AUDIO_DIRECTORY,
  EPISODE_DIRECTORY,
  PICTURE_DIRECTORY,
  SEGMENT_DIRECTORY,
} from "./directories";

const MAX_DURATION_ERROR_SEC = 0.5;
const MAX_SILENCE_SEC = 6;
const SIZE_BUDGETS = [
  { name: "Episodes", directories: [EPISODE_DIRECTORY], budgetMb: 320 },
  {
    name: "Committed media",
    directories: [SEGMENT_DIRECTORY, PICTURE_DIRECTORY, AUDIO_DIRECTORY],
    budgetMb: 70,
  },
];

function listProblems({ durationSec, video }: Episode, inspection: Inspection): string[] {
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
  return problems.map((problem) => `${video}: ${problem}`);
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
  const inspections = await runTasks("Decoding", episodes, availableParallelism(), (episode) =>
    inspectEpisode(episode.video),
  );
  const problems = episodes.flatMap((episode, index) => listProblems(episode, inspections[index]));
  const longestSilenceSec = Math.max(
    ...inspections.map((inspection) => inspection.longestSilenceSec),
  );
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
  assertNoProblems(problems);
});
