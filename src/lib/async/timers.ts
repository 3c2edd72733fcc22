import type { Clock } from '@/lib/interfaces/clock';

/** Settles like `promise`, or resolves with `timeoutValue` once `timeoutMs` has passed. */
export function resolveWithin<T>(
  clock: Clock,
  timeoutMs: number,
  promise: Promise<T>,
  timeoutValue: T,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.schedule(() => resolve(timeoutValue), timeoutMs);
    promise.then(resolve, reject).finally(cancelTimeout);
  });
}

/** Calls `callback` every `intervalMs`. Returns a function that stops it. */
export function repeatEvery(clock: Clock, intervalMs: number, callback: () => void): () => void {
  let cancelTimer = clock.schedule(handleTimer, intervalMs);
  function handleTimer(): void {
    cancelTimer = clock.schedule(handleTimer, intervalMs);
    callback();
  }
  return () => cancelTimer();
}
