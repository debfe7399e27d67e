type Task = () => Promise<void>;

/** Returns a function that runs each task after the previous one has settled. */
export function createTaskQueue(): (task: Task) => Promise<void> {
  let lastResult = Promise.resolve();
  return function enqueueTask(task) {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}
