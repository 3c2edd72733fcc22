import {
  type DailyMetric,
  type DailyTotal,
  HEALTH_METRICS,
  type HealthMetric,
  type HealthSource,
  type SleepSample,
} from '@/lib/interfaces/health';
import { getDayInZone } from '@/lib/time/days';

export interface FakeHealthSource extends HealthSource {
  isInstalled: boolean;
  /** Makes every read reject, as a locked phone does. */
  isLocked: boolean;
  /** What the user grants at the permission prompt. */
  permissionAnswer: HealthMetric[];
  grantedMetrics: HealthMetric[];
  dailyTotals: Record<DailyMetric, DailyTotal[]>;
  sleepSamples: SleepSample[];
  openedSettingsCount: number;
}

export interface HealthFakes {
  healthSource: FakeHealthSource;
}

export function createHealthFakes(): HealthFakes {
  function assertReadable(metric: HealthMetric): void {
    if (source.isLocked) throw new Error('Protected health data is inaccessible');
    if (!source.grantedMetrics.includes(metric)) throw new Error(`No permission for ${metric}`);
  }

  const source: FakeHealthSource = {
    provider: 'healthKit',
    backfillDayCount: 365,
    isInstalled: true,
    isLocked: false,
    permissionAnswer: [...HEALTH_METRICS],
    grantedMetrics: [],
    dailyTotals: { steps: [], activeKcal: [] },
    sleepSamples: [],
    openedSettingsCount: 0,
    isAvailable: async () => source.isInstalled,
    async requestAccess() {
      source.grantedMetrics = source.permissionAnswer;
    },
    listReadableMetrics: async () => source.grantedMetrics,
    openPermissionSettings() {
      source.openedSettingsCount += 1;
    },
    async readDailyTotals(metric, { start, end }, timeZone) {
      assertReadable(metric);
      const [firstDay, lastDay] = [getDayInZone(start, timeZone), getDayInZone(end, timeZone)];
      return source.dailyTotals[metric].filter(({ date }) => firstDay <= date && date <= lastDay);
    },
    async readSleepSamples({ start, end }) {
      assertReadable('sleep');
      return source.sleepSamples.filter(sample => sample.end > start && sample.start < end);
    },
  };
  return { healthSource: source };
}
