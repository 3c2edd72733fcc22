import { resolveWithin } from '@/lib/async/timers';
import type { Clock } from '@/lib/interfaces/clock';
import type { LookupResult } from '@/lib/interfaces/lookups';
import { HOUR_MS, SECOND_MS } from '@/lib/time/durations';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const INITIAL_BACKOFF_MS = 30 * SECOND_MS;
const MAXIMUM_BACKOFF_MS = HOUR_MS;

export interface LookupJob<Row, Value> {
  /** The pause between two requests. */
  intervalMs: number;
  /** The next row to look up, or undefined when there is none or look-ups are not possible now. */
  findPending(): Promise<Row | undefined>;
  request(row: Row): Promise<LookupResult<Value>>;
  /** Stores the result. Returns false if the row is still pending. */
  save(row: Row, result: LookupResult<Value>): Promise<boolean>;
}

export interface LookupQueue {
  /** Starts working, unless a request or a pause is in progress. */
  wake(): void;
  /** Ends a back-off early, because its likely cause has gone. A server's own delay still holds. */
  resetBackoff(): void;
}

/** Looks up pending rows one at a time, and backs off exponentially while requests fail. */
export function createLookupQueue<Row, Value>(
  job: LookupJob<Row, Value>,
  clock: Clock,
): LookupQueue {
  let isRunning = false;
  let hasPendingWake = false;
  let cancelPause: (() => void) | null = null;
  let failureCount = 0;
  let earliestRequestAt = 0;

  function pause(delayMs: number): void {
    cancelPause = clock.schedule(() => {
      cancelPause = null;
      wake();
    }, delayMs);
  }

  function getBackoffMs(): number {
    failureCount += 1;
    return Math.min(MAXIMUM_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  }

  /** Returns the delay before the next request, or null when no row is pending. */
  async function processNextRow(): Promise<number | null> {
    const row = await job.findPending();
    if (row === undefined) return null;
    const result = await resolveWithin(clock, REQUEST_TIMEOUT_MS, job.request(row), {
      status: 'retryable',
    });
    const minimumDelayMs = Math.max(
      job.intervalMs,
      (result.status === 'retryable' && result.retryAfterMs) || 0,
    );
    earliestRequestAt = clock.getTime() + minimumDelayMs;
    if (await job.save(row, result)) failureCount = 0;
    else return Math.max(minimumDelayMs, getBackoffMs());
    return minimumDelayMs;
  }

  function wake(): void {
    hasPendingWake = isRunning;
    if (isRunning || cancelPause !== null) return;
    isRunning = true;
    void processNextRow()
      .catch(getBackoffMs)
      .then(delayMs => {
        isRunning = false;
        if (delayMs !== null) pause(delayMs);
        else if (hasPendingWake) wake();
      });
  }

  function resetBackoff(): void {
    failureCount = 0;
    if (cancelPause === null) return wake();
    cancelPause();
    pause(Math.max(0, earliestRequestAt - clock.getTime()));
  }

  return { wake, resetBackoff };
}
