import { eq } from 'drizzle-orm';
import { getPlace } from '@/db/repositories/places';
import { updateSettings } from '@/db/repositories/settings';
import { listVisits } from '@/db/repositories/visits';
import { places, visits } from '@/db/schema';
import { HOUR_MS, SECOND_MS } from '@/lib/time/durations';
import { createLookups } from '@/services/lookups/lookups';
import { FAKE_ADDRESS } from '../../dev/fakes/lookups';
import { addPlace, addVisit } from '../support/history';
import { createTestPhone, flushPromises, openTestDatabase } from '../support/phone';
import { parseTime } from '../support/samples';

async function createPendingVisit() {
  const phone = await createTestPhone({ time: '20:00' });
  const database = await openTestDatabase(phone);
  const place = await addPlace(database, { name: null, lookupStatus: 'pending' });
  await addVisit(database, place, { start: '09:40', end: '10:00' });
  const lookups = createLookups(database, phone);
  async function advanceClock(durationMs) {
    await flushPromises();
    phone.clock.advance(durationMs);
    await flushPromises();
  }
  const fetchWeather = jest.spyOn(phone.weatherSource, 'fetchWeather');
  const reverseGeocode = jest.spyOn(phone.geocoder, 'reverseGeocode');
  return { phone, database, place, lookups, advanceClock, fetchWeather, reverseGeocode };
}

it('fetches weather once, for the hour in which the visit starts', async () => {
  const { lookups, advanceClock, fetchWeather } = await createPendingVisit();

  lookups.start();
  await advanceClock(HOUR_MS);

  expect(fetchWeather.mock.calls.map(([, hour]) => hour)).toEqual([parseTime('09:00')]);
});

it('looks up the newest visit first', async () => {
  const { database, place, lookups, advanceClock, fetchWeather } = await createPendingVisit();
  await addVisit(database, place, { start: '15:00', end: '16:00' });

  lookups.start();
  await advanceClock(0);

  expect(fetchWeather.mock.calls.map(([, hour]) => hour)).toEqual([parseTime('15:00')]);
});

it('looks up the viewed range before newer visits', async () => {
  const { database, place, lookups, advanceClock, fetchWeather } = await createPendingVisit();
  await addVisit(database, place, { start: '15:00', end: '16:00' });

  lookups.prioritizeRange({ start: parseTime('08:00'), end: parseTime('09:30') });
  lookups.start();
  await advanceClock(0);

  expect(fetchWeather.mock.calls.map(([, hour]) => hour)).toEqual([parseTime('09:00')]);
});

it('doubles the delay after each refusal', async () => {
  const { lookups, advanceClock, fetchWeather } = await createPendingVisit();
  fetchWeather.mockResolvedValue({ status: 'retryable' });
  const requestCounts = [];

  lookups.start();
  for (const delayS of [29, 1, 59, 1]) {
    await advanceClock(delayS * SECOND_MS);
    requestCounts.push(fetchWeather.mock.calls.length);
  }

  expect(requestCounts).toEqual([1, 2, 2, 3]);
});

it('obeys Retry-After even after a reconnect', async () => {
  const { phone, lookups, advanceClock, fetchWeather } = await createPendingVisit();
  fetchWeather.mockResolvedValue({ status: 'retryable', retryAfterMs: HOUR_MS });
  lookups.start();
  await advanceClock(0);

  phone.connectivity.setOnline(true);
  await advanceClock(HOUR_MS / 2);

  expect(fetchWeather).toHaveBeenCalledTimes(1);
});

it('retries a request that never answers', async () => {
  const { database, place, lookups, advanceClock, reverseGeocode } = await createPendingVisit();
  reverseGeocode.mockReturnValueOnce(new Promise(() => {}));

  lookups.start();
  await advanceClock(15 * SECOND_MS);
  await advanceClock(30 * SECOND_MS);

  expect((await getPlace(database, place.id)).name).toBe(FAKE_ADDRESS.name);
});

it('resumes pending work after a restart', async () => {
  const { phone, database, lookups, advanceClock, fetchWeather } = await createPendingVisit();
  fetchWeather.mockResolvedValueOnce({ status: 'retryable' });
  const stopLookups = lookups.start();
  await advanceClock(0);
  stopLookups();

  createLookups(await openTestDatabase(phone), phone).start();
  await advanceClock(0);

  expect(await listVisits(database)).toMatchObject([{ weatherStatus: 'done' }]);
});

it('marks weather unavailable after a permanent failure', async () => {
  const { database, lookups, advanceClock, fetchWeather } = await createPendingVisit();
  fetchWeather.mockResolvedValue({ status: 'unavailable' });

  lookups.start();
  await advanceClock(0);

  expect(await listVisits(database)).toMatchObject([{ weatherStatus: 'unavailable' }]);
});

it('keeps a name that the user typed while the geocoder was answering', async () => {
  const { database, place, lookups, advanceClock, reverseGeocode } = await createPendingVisit();
  reverseGeocode.mockImplementation(async coordinate => {
    await database.update(places).set({ name: 'Gran’s' }).where(eq(places.id, place.id));
    return { status: 'found', value: { ...FAKE_ADDRESS, ...coordinate } };
  });

  lookups.start();
  await advanceClock(0);

  expect(await getPlace(database, place.id)).toMatchObject({
    name: 'Gran’s',
    city: FAKE_ADDRESS.city,
  });
});

it('does not look up a place whose only visit was deleted', async () => {
  const { database, lookups, advanceClock, reverseGeocode } = await createPendingVisit();
  await database.update(visits).set({ deleted: true });

  lookups.start();
  await advanceClock(0);

  expect(reverseGeocode).not.toHaveBeenCalled();
});

it('sends nothing when both look-ups are switched off', async () => {
  const { database, lookups, advanceClock, fetchWeather, reverseGeocode } =
    await createPendingVisit();
  await updateSettings(database, { nameLookup: false, weatherLookup: false });

  lookups.start();
  await advanceClock(HOUR_MS);

  expect([...fetchWeather.mock.calls, ...reverseGeocode.mock.calls]).toEqual([]);
});
