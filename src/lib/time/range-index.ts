import type { TimeRange } from './days';

/** The index of the first item for which `isReached` is true; it must be true for all later ones. */
export function findFirstIndex<Item>(items: Item[], isReached: (item: Item) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isReached(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function overlapsRange(left: TimeRange, right: TimeRange): boolean {
  return left.start < right.end && right.start < left.end;
}

/** Of the `ranges` that start before `time`, the last. `ranges` must be sorted by start. */
export function findRangeBefore<Range extends TimeRange>(
  ranges: Range[],
  time: number,
): Range | undefined {
  return ranges[findFirstIndex(ranges, range => range.start >= time) - 1];
}

/** Of the `ranges` that start at or after `time`, the first. `ranges` must be sorted by start. */
export function findRangeAfter<Range extends TimeRange>(
  ranges: Range[],
  time: number,
): Range | undefined {
  return ranges[findFirstIndex(ranges, range => range.start >= time)];
}

/** `ranges` must be sorted by start and by end. */
export function overlapsAnyRange(ranges: TimeRange[], { start, end }: TimeRange): boolean {
  return (findRangeBefore(ranges, end)?.end ?? -Infinity) > start;
}
