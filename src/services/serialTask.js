/**
 * Returns a function that runs `task` after the run in progress, if any. Calls that arrive meanwhile
 * share one run. A task derives its work from current state, so the next run repeats a failed one.
 */
export function createSerialTask(task) {
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function runTask() {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun
        .then(runTask)
        .catch(error => console.warn(`Task ${task.name} failed.`, error));
    }
    return latestRun;
  };
}
