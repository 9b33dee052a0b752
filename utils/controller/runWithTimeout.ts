/**
 * Rejects as soon as `task` rejects, `signal` aborts or `timeoutMs` elapses. In each case it aborts
 * the signal that it passed to `task`.
 */
export async function runWithTimeout<Result>(
  task: (signal: AbortSignal, restartTimeout: (timeoutMs: number) => void) => Promise<Result>,
  { signal, timeoutMs }: { signal: AbortSignal; timeoutMs: number },
): Promise<Result> {
  if (signal.aborted) throw new Error('signal was aborted before the task started');

  const taskController = new AbortController();
  const abortTask = () => taskController.abort();
  const abortRejection = new Promise<never>((_resolve, reject) => {
    taskController.signal.addEventListener('abort', () => {
      reject(new Error('task was aborted by signal or exceeded its timeout'));
    });
  });
  let timer = setTimeout(abortTask, timeoutMs);
  signal.addEventListener('abort', abortTask);

  function restartTimeout(newTimeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(abortTask, newTimeoutMs);
  }

  try {
    return await Promise.race([task(taskController.signal, restartTimeout), abortRejection]);
  } catch (error) {
    abortTask();
    throw error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortTask);
  }
}
