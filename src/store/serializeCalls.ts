/**
 * Wraps `task` so that runs never overlap. Each call settles with a run that started after it;
 * the calls made during one run share the next.
 */
export function serializeCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let latestRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  function startRun(): Promise<Result> {
    queuedRun = null;
    return task();
  }

  return () => {
    queuedRun ??= latestRun.then(startRun, startRun);
    latestRun = queuedRun;
    return queuedRun;
  };
}
