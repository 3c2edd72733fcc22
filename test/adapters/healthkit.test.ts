import * as HealthKit from '@kingstinct/react-native-healthkit';
import { healthSource } from '@/adapters/health/health-source.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  isHealthDataAvailableAsync: async () => true,
  getRequestStatusForAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  queryCategorySamples: jest.fn(),
}));

const RANGE = { start: Date.parse('2026-01-13T15:00Z'), end: Date.parse('2026-01-15T03:00Z') };

it('requests read access only', async () => {
  await healthSource.requestAccess();

  expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({ toRead: expect.any(Array) });
});

it.each([
  [0, []],
  [1, []],
  [2, ['steps', 'activeKcal', 'sleep']],
])('with request status %d lists %j as readable', async (status, expectedMetrics) => {
  HealthKit.getRequestStatusForAuthorization.mockResolvedValue(status);

  expect(await healthSource.listReadableMetrics()).toEqual(expectedMetrics);
});

it('dates each sum in the device time zone and skips days without one', async () => {
  HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
    {
      startDate: new Date(RANGE.start),
      sumQuantity: { unit: 'count', quantity: 8000 },
      sources: [],
    },
    { startDate: new Date('2026-01-14T15:00Z'), sources: [] },
  ]);

  expect(await healthSource.readDailyTotals('steps', RANGE, 'Asia/Tokyo')).toEqual([
    { date: '2026-01-14', value: 8000 },
  ]);
});

it('maps the sleep values and skips an unknown one', async () => {
  HealthKit.queryCategorySamples.mockResolvedValue(
    [0, 1, 2, 3, 4, 5, 6].map(value => ({
      value,
      startDate: new Date(RANGE.start),
      endDate: new Date(RANGE.end),
      sourceRevision: { source: { bundleIdentifier: 'watch' } },
    })),
  );

  expect(await healthSource.readSleepSamples(RANGE)).toEqual(
    ['inBed', 'asleep', 'awake', 'core', 'deep', 'rem'].map(stage => ({
      ...RANGE,
      stage,
      sourceId: 'watch',
    })),
  );
});
