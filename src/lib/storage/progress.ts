/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns a function that adds to the completed count and reports its share of `totalCount`. */
export function createProgressCounter(
  totalCount: number,
  onProgress?: ProgressListener,
): (count: number) => void {
  let completedCount = 0;
  return count => {
    completedCount += count;
    onProgress?.(completedCount / totalCount);
  };
}
