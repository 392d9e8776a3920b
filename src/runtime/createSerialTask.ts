/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one follow-up
 * run, and each call's promise settles with a run that started after the call.
 */
export function createSerialTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let isQueued = false;

  function startRun(): Promise<void> {
    isQueued = false;
    return task();
  }

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
