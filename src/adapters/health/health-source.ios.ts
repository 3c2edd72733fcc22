import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { SleepStage } from '@/lib/health/sleep';
import { HEALTH_METRICS, type HealthSource } from '@/lib/interfaces/health';
import { getDayInZone, type TimeRange } from '@/lib/time/days';
import { HOUR_MS } from '@/lib/time/durations';

const QUANTITIES = {
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  activeKcal: { identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal' },
} as const;
const SLEEP_IDENTIFIER = 'HKCategoryTypeIdentifierSleepAnalysis';
const AUTHORIZATION = {
  toRead: [QUANTITIES.steps.identifier, QUANTITIES.activeKcal.identifier, SLEEP_IDENTIFIER],
} as const;

/** Indexed by `HKCategoryValueSleepAnalysis`. */
const SLEEP_STAGES_BY_VALUE: SleepStage[] = ['inBed', 'asleep', 'awake', 'core', 'deep', 'rem'];
const NO_LIMIT = 0;

export const healthSource: HealthSource = {
  provider: 'healthKit',
  backfillDayCount: 365,
  isAvailable: () => isHealthDataAvailableAsync(),

  async requestAccess() {
    await requestAuthorization(AUTHORIZATION);
  },

  // Querying a type that was never requested can crash the app.
  async listReadableMetrics() {
    if (!(await isHealthDataAvailableAsync())) return [];
    const status = await getRequestStatusForAuthorization(AUTHORIZATION);
    return status === AuthorizationRequestStatus.unnecessary ? [...HEALTH_METRICS] : [];
  },

  openPermissionSettings: () => void Linking.openSettings(),

  // A statistics query merges sources; a sum of samples would count the phone and the watch.
  async readDailyTotals(metric, range, timeZone) {
    const { identifier, unit } = QUANTITIES[metric];
    const days = await queryStatisticsCollectionForQuantity(
      identifier,
      ['cumulativeSum'],
      new Date(range.start),
      { day: 1 },
      { unit, filter: createFilter(range) },
    );
    return days.flatMap(({ startDate, sumQuantity }) => {
      if (startDate === undefined || sumQuantity === undefined) return [];
      // Noon identifies the day even if a DST change has moved the interval's start off midnight.
      const date = getDayInZone(startDate.getTime() + 12 * HOUR_MS, timeZone);
      return [{ date, value: sumQuantity.quantity }];
    });
  },

  async readSleepSamples(range) {
    const samples = await queryCategorySamples(SLEEP_IDENTIFIER, {
      limit: NO_LIMIT,
      filter: createFilter(range),
    });
    return samples.flatMap(({ value, startDate, endDate, sourceRevision }) => {
      const stage = SLEEP_STAGES_BY_VALUE[value];
      if (stage === undefined) return [];
      const sourceId = sourceRevision.source.bundleIdentifier;
      return [{ stage, sourceId, start: startDate.getTime(), end: endDate.getTime() }];
    });
  },
};

function createFilter({ start, end }: TimeRange): { date: { startDate: Date; endDate: Date } } {
  return { date: { startDate: new Date(start), endDate: new Date(end) } };
}
