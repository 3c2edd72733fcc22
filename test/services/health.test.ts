import { getSettings, updateSettings } from '@/db/repositories/settings';
import { HOUR_MS } from '@/lib/time/durations';
import { createHealthFeature } from '@/runtime/health';
import { loadHealthTotals } from '@/services/health/load-health';
import { syncHealth } from '@/services/health/sync-health';
import { createSleepSample, enableHealthSync } from '../support/health';
import { addPlace, addVisit } from '../support/history';
import { createTestPhone, openTestDatabase } from '../support/phone';
import { TEST_DAY } from '../support/samples';

const NEXT_DAY = '2026-01-15';
const STEPS = [{ date: TEST_DAY, value: 9000 }];
const SLEEP = [{ date: NEXT_DAY, value: 8 * HOUR_MS }];

let phone;
let database;
let source;

const loadTotals = metric =>
  loadHealthTotals(database, metric, { firstDay: '2025-01-01', lastDay: '2027-01-01' });

beforeEach(async () => {
  phone = await createTestPhone({ time: '44:00' });
  database = await openTestDatabase(phone);
  source = phone.healthSource;
  source.dailyTotals.steps = STEPS;
  source.sleepSamples = [createSleepSample('23:00', '31:00')];
});

describe('syncHealth', () => {
  beforeEach(() => enableHealthSync(database, phone));

  it('dates sleep by waking', async () => {
    await syncHealth(database, phone);

    expect(await loadTotals('sleep')).toEqual(SLEEP);
  });

  it('dates sleep by the local time of the visit after the device time zone changes', async () => {
    await addVisit(database, await addPlace(database), { start: '20:00', end: '33:00' });
    phone.clock.setTimeZone('Pacific/Honolulu');

    await syncHealth(database, phone);

    expect(await loadTotals('sleep')).toEqual(SLEEP);
  });

  it('counts nothing twice when it runs again', async () => {
    await syncHealth(database, phone);

    await syncHealth(database, phone);

    expect([await loadTotals('steps'), await loadTotals('sleep')]).toEqual([STEPS, SLEEP]);
  });

  it('updates a day whose total has changed', async () => {
    await syncHealth(database, phone);
    source.dailyTotals.steps = [{ date: TEST_DAY, value: 9500 }];

    await syncHealth(database, phone);

    expect(await loadTotals('steps')).toEqual([{ date: TEST_DAY, value: 9500 }]);
  });

  it('replaces the start of a night that was stored before midnight', async () => {
    source.sleepSamples = [createSleepSample('23:00', '23:40')];
    await syncHealth(database, phone);
    source.sleepSamples.push(createSleepSample('23:40', '31:00'));

    await syncHealth(database, phone);

    expect(await loadTotals('sleep')).toEqual(SLEEP);
  });

  it.each([
    ['fails', { isLocked: true }],
    ['is empty', { dailyTotals: { steps: [], activeKcal: [] }, sleepSamples: [] }],
    ['reports zero', { dailyTotals: { steps: [{ date: TEST_DAY, value: 0 }], activeKcal: [] } }],
  ])('keeps stored days when a read %s', async (_name, changes) => {
    await syncHealth(database, phone);
    Object.assign(source, changes);

    await syncHealth(database, phone);

    expect([await loadTotals('steps'), await loadTotals('sleep')]).toEqual([STEPS, SLEEP]);
  });

  it('stores steps when the sleep read fails', async () => {
    source.readSleepSamples = () => Promise.reject(new Error('PERMISSION_ERROR'));

    await syncHealth(database, phone);

    expect(await loadTotals('steps')).toEqual(STEPS);
  });

  it('backfills a metric that is granted later', async () => {
    const energy = [{ date: '2025-11-01', value: 400 }];
    source.dailyTotals.activeKcal = energy;
    source.grantedMetrics = ['steps'];
    await syncHealth(database, phone);
    source.grantedMetrics = ['steps', 'activeKcal'];

    await syncHealth(database, phone);

    expect(await loadTotals('activeKcal')).toEqual(energy);
  });

  it('stores nothing if sync is switched off during the reads', async () => {
    source.readSleepSamples = async () => {
      await updateSettings(database, { healthSync: false });
      return [];
    };

    await syncHealth(database, phone);

    expect(await loadTotals('steps')).toEqual([]);
  });
});

it.each([
  ['connected', {}, true],
  ['denied', { permissionAnswer: [] }, false],
  ['unavailable', { isInstalled: false }, false],
])('sets health sync according to a connection that is %s', async (expected, changes, isSyncOn) => {
  Object.assign(source, changes);

  const connection = await createHealthFeature({ database, dependencies: phone }).connect();

  expect([connection, (await getSettings(database)).healthSync]).toEqual([expected, isSyncOn]);
});
