import { getDetectorProgress } from '@/db/repositories/detector-state';
import { useDatabaseQuery } from './use-database';
import { useNow } from './use-now';

interface LastPosition {
  ageMs: number;
  /** True while the user stays at one place, where the source reports nothing. */
  isStationary: boolean;
}

/** Null before the first sample, and undefined while loading. */
export function useLastPosition(): LastPosition | null | undefined {
  const { now } = useNow();
  // A sample that changes no visit is stored without a commit notification, so `now` is in the key.
  const { data: progress } = useDatabaseQuery(['detectorProgress', now], getDetectorProgress, {
    keepsPreviousData: true,
  });
  if (progress === undefined) return undefined;
  const { newestSampleAt, track } = progress.state;
  if (newestSampleAt === 0) return null;
  return { ageMs: now - newestSampleAt, isStationary: track.stay !== null };
}
