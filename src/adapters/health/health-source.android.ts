import {
  aggregateGroupByPeriod,
  type AggregateResult,
  type AggregateResultRecordType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { SleepStage } from '@/lib/health/sleep';
import {
  type DailyTotal,
  HEALTH_METRICS,
  type HealthSource,
  type SleepSample,
} from '@/lib/interfaces/health';
import type { TimeRange } from '@/lib/time/days';

const RECORD_TYPES = {
  steps: 'Steps',
  activeKcal: 'ActiveCaloriesBurned',
  sleep: 'SleepSession',
} as const;

/** By `SleepSessionRecord.STAGE_TYPE_*`. The others (unknown, sleeping) are `asleep`. */
const SLEEP_STAGES_BY_VALUE: Record<number, SleepStage> = {
  1: 'awake',
  3: 'awake',
  4: 'core',
  5: 'deep',
  6: 'rem',
  7: 'awake',
};

export const healthSource: HealthSource = {
  provider: 'healthConnect',
  // Health Connect shares nothing older than 30 days before the first grant.
  backfillDayCount: 30,
  isAvailable: initializeClient,

  async requestAccess() {
    await requestPermission(
      Object.values(RECORD_TYPES).map(recordType => ({ accessType: 'read', recordType })),
    );
  },

  async listReadableMetrics() {
    if (!(await initializeClient())) return [];
    const permissions = await getGrantedPermissions();
    return HEALTH_METRICS.filter(metric =>
      permissions.some(
        ({ accessType, recordType }) =>
          accessType === 'read' && recordType === RECORD_TYPES[metric],
      ),
    );
  },

  openPermissionSettings: () => openHealthConnectSettings(),

  // An aggregate removes duplicates between sources; a sum of records would not.
  readDailyTotals(metric, range) {
    return metric === 'steps'
      ? aggregateDays(RECORD_TYPES.steps, range, result => result.COUNT_TOTAL)
      : aggregateDays(
          RECORD_TYPES.activeKcal,
          range,
          result => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
        );
  },

  async readSleepSamples(range) {
    const samples: SleepSample[] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords('SleepSession', {
        timeRangeFilter: createFilter(range),
        ...(pageToken && { pageToken }),
      });
      samples.push(...page.records.flatMap(parseSession));
      pageToken = page.pageToken;
    } while (pageToken);
    return samples;
  },
};

async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function aggregateDays<RecordType extends AggregateResultRecordType>(
  recordType: RecordType,
  range: TimeRange,
  getValue: (result: AggregateResult<RecordType>) => number,
): Promise<DailyTotal[]> {
  const days = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: createFilter(range),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is a local date and time without an offset.
  return days.map(({ startTime, result }) => ({
    date: startTime.slice(0, 10),
    value: getValue(result),
  }));
}

function createFilter({ start, end }: TimeRange): {
  operator: 'between';
  startTime: string;
  endTime: string;
} {
  return {
    operator: 'between',
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  };
}

function parseSession(session: RecordResult<'SleepSession'>): SleepSample[] {
  const stages = session.stages?.length ? session.stages : [{ ...session, stage: 0 }];
  return stages.map(({ startTime, endTime, stage }) => ({
    start: Date.parse(startTime),
    end: Date.parse(endTime),
    stage: SLEEP_STAGES_BY_VALUE[stage] ?? 'asleep',
    sourceId: session.metadata?.dataOrigin ?? '',
  }));
}
