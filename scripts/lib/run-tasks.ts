import { SingleBar } from "cli-progress";
import pLimit from "p-limit";

/** Calls `runTask` for each of `items`, `workerCount` at a time. A failure cancels the queued calls. */
export async function runTasks<Item, Result>(
  progressLabel: string,
  items: Item[],
  workerCount: number,
  runTask: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(workerCount);
  const progressBar = new SingleBar({
    format: `${progressLabel} [{bar}] {value}/{total}`,
    clearOnComplete: true,
  });
  progressBar.start(items.length, 0);
  try {
    return await Promise.all(
      items.map((item) => limit(runTask, item).finally(() => progressBar.increment())),
    );
  } finally {
    limit.clearQueue();
    progressBar.stop();
  }
}
