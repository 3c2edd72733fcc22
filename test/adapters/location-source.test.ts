import BackgroundGeolocation from 'react-native-background-geolocation';
import { createLocationSource, registerLocationTask } from '@/adapters/location/location-source';
import { MINUTE_MS } from '@/lib/time/durations';
import { createI18n } from '@/locales/create-i18n';

jest.mock('react-native-background-geolocation', () => {
  const methodNames =
    'ready start getState setConfig requestPermission getProviderState isPowerSaveMode getLocations destroyLocation getCurrentPosition registerHeadlessTask';
  const methods = Object.fromEntries(methodNames.split(' ').map(name => [name, jest.fn()]));
  return {
    __esModule: true,
    default: { ...jest.requireActual('@transistorsoft/background-geolocation-types'), ...methods },
  };
});

const RECORD = {
  uuid: 'a',
  timestamp: '2026-01-14T09:00:00.000Z',
  recorded_at: '2026-01-14T09:05:00.000Z',
  is_moving: false,
  coords: { latitude: 51.5, longitude: -0.1, accuracy: 12, speed: -1 },
};

const createSource = () => createLocationSource(createI18n().t);

async function readRecord(record) {
  BackgroundGeolocation.getLocations.mockResolvedValue([record]);
  return (await createSource().readQueue(200))[0];
}

beforeEach(() => jest.resetAllMocks());

it('configures recording that survives termination and reboot', async () => {
  await createSource().prepare();

  expect(BackgroundGeolocation.ready.mock.calls[0][0].app).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

it('times a position by its fix, and reads speed -1 as unknown', async () => {
  expect((await readRecord(RECORD)).sample).toEqual({
    ts: Date.parse(RECORD.timestamp),
    lat: 51.5,
    lon: -0.1,
    accuracyM: 12,
    speedMps: null,
    event: null,
  });
});

it('times a motion change by when it was recorded', async () => {
  expect((await readRecord({ ...RECORD, event: 'motionchange' })).sample).toMatchObject({
    ts: Date.parse(RECORD.recorded_at),
    event: 'stationary',
  });
});

it('keeps the uuid of a malformed record, so that it can be removed', async () => {
  expect(await readRecord({ uuid: 'a', timestamp: 'never' })).toEqual({ uuid: 'a', sample: null });
});

it.each([
  [0, 'undetermined'],
  [1, 'denied'],
  [2, 'denied'],
  [3, 'always'],
  [4, 'whenInUse'],
])('reads authorization status %d as %s', async (status, expectedPermission) => {
  BackgroundGeolocation.getProviderState.mockResolvedValue({
    status,
    enabled: true,
    accuracyAuthorization: 0,
  });

  expect((await createSource().getAccess()).permission).toBe(expectedPermission);
});

it('asks for location twice and then for motion', async () => {
  BackgroundGeolocation.requestPermission.mockResolvedValue(4);

  await createSource().requestPermission();

  expect(BackgroundGeolocation.requestPermission.mock.calls.flat()).toEqual([
    'location',
    'location',
    'motion',
  ]);
});

it('asks no further after a refusal', async () => {
  BackgroundGeolocation.requestPermission.mockRejectedValue(2);

  await createSource().requestPermission();

  expect(BackgroundGeolocation.requestPermission).toHaveBeenCalledTimes(1);
});

it('does not restart a running source', async () => {
  BackgroundGeolocation.getState.mockResolvedValue({ enabled: true });

  await createSource().start();

  expect(BackgroundGeolocation.start).not.toHaveBeenCalled();
});

describe('requestPosition', () => {
  function mockFix(ageMs) {
    const timestamp = new Date(Date.now() - ageMs).toISOString();
    BackgroundGeolocation.getCurrentPosition.mockResolvedValue({ ...RECORD, timestamp });
  }

  beforeEach(() => {
    BackgroundGeolocation.getState.mockResolvedValue({ enabled: true });
  });

  it('returns the coordinate of a recent fix', async () => {
    mockFix(0);

    expect(await createSource().requestPosition()).toEqual({ lat: 51.5, lon: -0.1 });
  });

  it('has no position when the library returns an old fix', async () => {
    mockFix(10 * MINUTE_MS);

    expect(await createSource().requestPosition()).toBeNull();
  });

  it('has no position when the request times out', async () => {
    BackgroundGeolocation.getCurrentPosition.mockRejectedValue(408);

    expect(await createSource().requestPosition()).toBeNull();
  });

  it.each([true, false])('passes enabled=%s as the persist option', async enabled => {
    BackgroundGeolocation.getState.mockResolvedValue({ enabled });
    mockFix(0);

    await createSource().requestPosition();

    expect(BackgroundGeolocation.getCurrentPosition.mock.lastCall[0].persist).toBe(enabled);
  });
});

it('runs the headless task for a location event only', async () => {
  const task = jest.fn();
  registerLocationTask(task);
  const [handleEvent] = BackgroundGeolocation.registerHeadlessTask.mock.calls[0];

  await handleEvent({ name: 'activitychange' });
  await handleEvent({ name: 'location' });

  expect(task).toHaveBeenCalledTimes(1);
});
