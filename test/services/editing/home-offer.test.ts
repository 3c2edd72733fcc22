import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import { findHomeCandidate } from '@/services/editing/home-offer';
import { addPlace, addVisit } from '../../support/history';
import { openTestDatabase } from '../../support/phone';
import { parseTime } from '../../support/samples';

const NOW = parseTime('108:00');

/** A visit on each of `dayCount` days, between the same two hours. */
async function createStays(dayCount, startHour, endHour, placeFields = {}) {
  const database = await openTestDatabase();
  const place = await addPlace(database, { name: '12 Elm Road', ...placeFields });
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const [start, end] = [startHour, endHour].map(hour => `${hour + 24 * dayIndex}:00`);
    await addVisit(database, place, { start, end });
  }
  return database;
}

it('finds the place of three nights', async () => {
  expect(await findHomeCandidate(await createStays(3, 22, 31), NOW)).toMatchObject({
    place: { name: '12 Elm Road' },
    nightCount: 3,
  });
});

it('counts each night of one long visit', async () => {
  expect((await findHomeCandidate(await createStays(1, 22, 80), NOW)).nightCount).toBe(3);
});

it('finds nothing after two nights', async () => {
  expect(await findHomeCandidate(await createStays(2, 22, 31), NOW)).toBeNull();
});

it('does not count daytime visits', async () => {
  expect(await findHomeCandidate(await createStays(4, 9, 18), NOW)).toBeNull();
});

it('skips a place that has a default activity', async () => {
  const database = await createStays(3, 22, 31, {
    defaultActivityId: STARTER_ACTIVITIES.travel.id,
  });

  expect(await findHomeCandidate(database, NOW)).toBeNull();
});

it('finds nothing when another place is already Home', async () => {
  const database = await createStays(3, 22, 31);
  await addPlace(database, { eastM: 900, defaultActivityId: STARTER_ACTIVITIES.home.id });

  expect(await findHomeCandidate(database, NOW)).toBeNull();
});
