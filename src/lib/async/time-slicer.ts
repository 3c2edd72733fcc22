const SLICE_MS = 16;

export class CancelledError extends Error {
  constructor() {
    super('The operation was cancelled through its AbortSignal');
    this.name = 'CancelledError';
  }
}

/** Long-running work awaits this between its steps. */
export type YieldIfDue = () => Promise<void>;

/**
 * Returns a function that yields to the event loop once the work has run for `SLICE_MS`, and
 * throws `CancelledError` once `signal` is aborted. It measures real time, so it takes no `Clock`.
 */
export function createTimeSlicer(signal?: AbortSignal): YieldIfDue {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}
