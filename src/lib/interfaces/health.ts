import type { SleepInterval } from '@/lib/health/sleep';
import type { DayKey, TimeRange } from '@/lib/time/days';

export const HEALTH_METRICS = ['steps', 'activeKcal', 'sleep'] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];
export type DailyMetric = Exclude<HealthMetric, 'sleep'>;

export interface DailyTotal {
  date: DayKey;
  value: number;
}

/** Samples may overlap, within one source and between sources. */
export interface SleepSample extends SleepInterval {
  /** The app or device that wrote the sample. */
  sourceId: string;
}

/** Read-only access to the system health store. Reads reject while the phone is locked. */
export interface HealthSource {
  provider: 'healthKit' | 'healthConnect';
  /** How many days of history the first sync reads. */
  backfillDayCount: number;
  isAvailable(): Promise<boolean>;
  /** Shows the system's permission prompt, if it still has a question to ask. */
  requestAccess(): Promise<void>;
  /** HealthKit does not reveal a refusal: the metric is listed, and its reads are empty. */
  listReadableMetrics(): Promise<HealthMetric[]>;
  /** Opens the system page where the user changes the permissions. */
  openPermissionSettings(): void;
  /** Totals with duplicates between sources removed. `range` starts at a midnight in `timeZone`. */
  readDailyTotals(metric: DailyMetric, range: TimeRange, timeZone: string): Promise<DailyTotal[]>;
  readSleepSamples(range: TimeRange): Promise<SleepSample[]>;
}

export interface HealthDependencies {
  healthSource: HealthSource;
}
