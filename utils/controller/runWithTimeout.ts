/**
 * Runs `task` with a signal that aborts with `signal` or after `timeoutMs`, and rejects at that
 * moment even if `task` never settles.
 */
export async function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  { signal, timeoutMs }: { signal: AbortSignal; timeoutMs: number },
): Promise<Result> {
  if (signal.aborted) throw new Error('signal was aborted before the task started');

  const taskController = new AbortController();
  const abortTask = () => taskController.abort();
  const abortRejection = new Promise<never>((_resolve, reject) => {
    taskController.signal.addEventListener('abort', () => {
      reject(new Error(`Task was aborted by signal or exceeded timeoutMs ${timeoutMs}`));
    });
  });
  const timer = setTimeout(abortTask, timeoutMs);
  signal.addEventListener('abort', abortTask);

  try {
    return await Promise.race([task(taskController.signal), abortRejection]);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortTask);
  }
}
