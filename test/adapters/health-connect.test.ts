import * as HealthConnect from 'react-native-health-connect';
import { healthSource } from '@/adapters/health/health-source.android';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  getGrantedPermissions: jest.fn(),
  aggregateGroupByPeriod: jest.fn(),
  readRecords: jest.fn(),
}));

const TIMES = { startTime: '2026-01-13T23:00:00Z', endTime: '2026-01-14T07:00:00Z' };
const RANGE = { start: Date.parse(TIMES.startTime), end: Date.parse(TIMES.endTime) };

const createSession = stages => ({
  ...TIMES,
  stages: stages.map(stage => ({ ...TIMES, stage })),
  metadata: { dataOrigin: 'com.example.watch' },
});

it('is unavailable while the provider needs an update', async () => {
  HealthConnect.getSdkStatus.mockResolvedValue(2);

  expect(await healthSource.isAvailable()).toBe(false);
});

it('lists only the metrics with read permission', async () => {
  HealthConnect.getSdkStatus.mockResolvedValue(3);
  HealthConnect.getGrantedPermissions.mockResolvedValue([
    { accessType: 'read', recordType: 'SleepSession' },
    { accessType: 'write', recordType: 'Steps' },
  ]);

  expect(await healthSource.listReadableMetrics()).toEqual(['sleep']);
});

it.each([
  ['steps', { COUNT_TOTAL: 420 }],
  ['activeKcal', { ACTIVE_CALORIES_TOTAL: { inCalories: 420_000, inKilocalories: 420 } }],
])('reads the daily aggregate of %s', async (metric, result) => {
  HealthConnect.aggregateGroupByPeriod.mockResolvedValue([
    { result, startTime: '2026-01-14T00:00', endTime: '2026-01-15T00:00' },
  ]);

  expect(await healthSource.readDailyTotals(metric, RANGE, 'Europe/Paris')).toEqual([
    { date: '2026-01-14', value: 420 },
  ]);
});

it('maps the sleep stages', async () => {
  HealthConnect.readRecords.mockResolvedValue({
    records: [createSession([0, 1, 2, 3, 4, 5, 6, 7])],
  });

  const samples = await healthSource.readSleepSamples(RANGE);

  expect(samples.map(({ stage }) => stage).join(' ')).toBe(
    'asleep awake asleep awake core deep rem awake',
  );
});

it('treats a session without stages as asleep', async () => {
  HealthConnect.readRecords.mockResolvedValue({ records: [createSession([])] });

  expect(await healthSource.readSleepSamples(RANGE)).toEqual([
    { ...RANGE, stage: 'asleep', sourceId: 'com.example.watch' },
  ]);
});

it('reads every page of sessions', async () => {
  HealthConnect.readRecords.mockImplementation(async (_recordType, { pageToken }) =>
    pageToken === 'second'
      ? { records: [createSession([5])], pageToken: '' }
      : { records: [createSession([4])], pageToken: 'second' },
  );

  expect(await healthSource.readSleepSamples(RANGE)).toMatchObject([
    { stage: 'core' },
    { stage: 'deep' },
  ]);
});
