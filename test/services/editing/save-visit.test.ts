import { eq } from 'drizzle-orm';
import { findPlaceAt, getPlace } from '@/db/repositories/places';
import { listTrips } from '@/db/repositories/trips';
import { closeVisit, listVisits } from '@/db/repositories/visits';
import { tags, visitTags } from '@/db/schema';
import { createPlaceChoice } from '@/lib/editing/place-choices';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import { saveVisit } from '@/services/editing/save-visit';
import {
  addTag,
  createMorning,
  describeHistory,
  findVisit,
  NOW,
  runEdit,
  saveAndConfirm,
  seedMorning,
} from '../../support/day';
import { addPlace, addVisit } from '../../support/history';
import { createTestPhone, injectSqlFailures, openTestDatabase } from '../../support/phone';
import { createCoordinate, parseTime, TEST_TIME_ZONE } from '../../support/samples';

const { food, work } = STARTER_ACTIVITIES;
const createRange = (start, end) => ({ start: parseTime(start), end: parseTime(end) });
const requestSave = (database, visitId, changes) =>
  runEdit(database, saveVisit, { visitId, changes }, NOW);

describe('times', () => {
  it('moves the adjacent trips with the edited times', async () => {
    const { database, cafe } = await createMorning();

    await requestSave(database, cafe.id, createRange('08:30', '09:05'));

    expect((await describeHistory(database)).slice(1, 4)).toEqual([
      'Home → Cafe 08:00–08:30',
      'Cafe 08:30–09:05',
      'Cafe → Office 09:05–09:15',
    ]);
  });

  it('writes nothing until an overlap is confirmed', async () => {
    const { database, cafe } = await createMorning();
    const expectedHistory = await describeHistory(database);

    const result = await requestSave(database, cafe.id, { end: parseTime('09:30') });

    expect(result.status).toBe('needsConfirmation');
    expect(await describeHistory(database)).toEqual(expectedHistory);
  });

  it('trims the next visit', async () => {
    const { database, cafe } = await createMorning();

    await saveAndConfirm(database, cafe.id, { end: parseTime('09:30') });

    expect((await describeHistory(database)).slice(2)).toEqual([
      'Cafe 08:15–09:30',
      'Office 09:30–12:00',
    ]);
  });

  it('trims the previous visit', async () => {
    const { database, cafe } = await createMorning();

    await saveAndConfirm(database, cafe.id, { start: parseTime('07:45') });

    expect((await describeHistory(database)).slice(0, 2)).toEqual([
      'Home 07:00–07:45',
      'Cafe 07:45–09:00',
    ]);
  });

  it('offers to delete a neighbour that would be covered entirely', async () => {
    const { database, home, cafe } = await createMorning();

    const { impact } = await requestSave(database, home.id, { end: parseTime('09:05') });

    expect(impact.conflicts).toMatchObject([{ visit: { id: cafe.id }, remainingSpans: [] }]);
  });

  it('relinks the trip of a covered neighbour', async () => {
    const { database, home } = await createMorning();

    await saveAndConfirm(database, home.id, { end: parseTime('09:05') });

    expect(await describeHistory(database)).toEqual([
      'Home 07:00–09:05',
      'Home → Office 09:05–09:15',
      'Office 09:15–12:00',
    ]);
  });

  it('asks before removing a trip that would be left with no time', async () => {
    const { database, cafe } = await createMorning();

    const { impact } = await requestSave(database, cafe.id, { end: parseTime('09:15') });

    expect(impact).toEqual({ conflicts: [], removedTripCount: 1 });
  });

  it('asks again when the overlap changed after the prompt', async () => {
    const { database, places, office } = await createMorning();
    const changes = { start: parseTime('08:45'), end: parseTime('14:00') };
    const { impact } = await requestSave(database, office.id, changes);
    await addVisit(database, places.home, { start: '13:00', end: '13:30' });

    const result = await runEdit(
      database,
      saveVisit,
      { visitId: office.id, changes, confirmedImpact: impact },
      NOW,
    );

    expect(result.status).toBe('needsConfirmation');
  });

  it('joins the trips of a visit that moves to another part of the day', async () => {
    const { database, cafe } = await createMorning();

    await requestSave(database, cafe.id, createRange('15:00', '16:00'));

    expect(await describeHistory(database)).toEqual([
      'Home 07:00–08:00',
      'Home → Office 08:00–09:15',
      'Office 09:15–12:00',
      'Cafe 15:00–16:00',
    ]);
  });

  it.each([
    ['an end before the start', { end: parseTime('08:10') }, { end: 'notAfterStart' }],
    ['an end in the future', { end: NOW + 1 }, { end: 'future' }],
    ['a note of 5,001 characters', { note: 'a'.repeat(5001) }, { note: 'tooLong' }],
  ])('rejects %s', async (_name, changes, errors) => {
    const { database, cafe } = await createMorning();

    expect(await requestSave(database, cafe.id, changes)).toEqual({ status: 'invalid', errors });
  });

  it('accepts a note of 5,000 emoji', async () => {
    const { database, cafe } = await createMorning();

    expect((await requestSave(database, cafe.id, { note: '🍜'.repeat(5000) })).status).toBe(
      'saved',
    );
  });
});

describe('changed fields', () => {
  it('keeps the end and the note of a visit that closed while its editor was open', async () => {
    const database = await openTestDatabase();
    const visit = await addVisit(database, await addPlace(database), { start: '07:00' });
    await runEdit(database, closeVisit, visit, parseTime('08:00'), false);

    await requestSave(database, visit.id, { note: 'Slow morning' });

    expect(await findVisit(database, visit.id)).toMatchObject({
      end: parseTime('08:00'),
      note: 'Slow morning',
    });
  });

  it('skips a tag that was deleted while the editor was open', async () => {
    const { database, cafe } = await createMorning();
    const [keptTag, deletedTag] = [
      await addTag(database, 'kept'),
      await addTag(database, 'deleted'),
    ];
    await database.delete(tags).where(eq(tags.id, deletedTag.id));

    await requestSave(database, cafe.id, { tagIds: [keptTag.id, deletedTag.id] });

    expect(await database.select().from(visitTags)).toEqual([
      { visitId: cafe.id, tagId: keptTag.id },
    ]);
  });

  it('changes nothing when a statement of the edit fails', async () => {
    const phone = await createTestPhone();
    let isDiskFull = false;
    injectSqlFailures(phone, sql => isDiskFull && /^(insert into|update) "trips"/.test(sql));
    const { database, cafe } = await seedMorning(await openTestDatabase(phone));
    const expectedHistory = await describeHistory(database);
    isDiskFull = true;

    await expect(requestSave(database, cafe.id, { start: parseTime('08:30') })).rejects.toThrow();

    expect(await describeHistory(database)).toEqual(expectedHistory);
  });
});

describe('place', () => {
  it('moves only the edited visit', async () => {
    const { database, places, cafe } = await createMorning();
    const laterVisit = await addVisit(database, places.cafe, { start: '13:00', end: '14:00' });

    await requestSave(database, cafe.id, { place: places.office });

    expect((await findVisit(database, cafe.id)).placeId).toBe(places.office.id);
    expect((await findVisit(database, laterVisit.id)).placeId).toBe(places.cafe.id);
  });

  it('makes the detector prefer the chosen place', async () => {
    const { database, places, cafe } = await createMorning();
    const bakery = await addPlace(database, { name: 'Bakery', eastM: 1040 });

    await requestSave(database, cafe.id, { place: bakery });

    expect((await findPlaceAt(database, places.cafe)).name).toBe('Bakery');
  });

  it('stores a new place with the visit', async () => {
    const { database, cafe } = await createMorning();
    const place = createPlaceChoice(
      { ...createCoordinate(1000), name: 'Bakery' },
      TEST_TIME_ZONE,
      NOW,
    );

    await requestSave(database, cafe.id, { place });

    const { placeId } = await findVisit(database, cafe.id);
    expect(await getPlace(database, placeId)).toMatchObject({ name: 'Bakery', lastChosenAt: NOW });
  });

  it('uses the UTC offset of the new place, also for the adjacent trips', async () => {
    const { database, cafe } = await createMorning();
    const paris = await addPlace(database, { lat: 48.85, lon: 2.35 });

    await requestSave(database, cafe.id, { place: paris });

    expect(await findVisit(database, cafe.id)).toMatchObject({
      startOffsetMin: 60,
      endOffsetMin: 60,
    });
    expect(await listTrips(database)).toMatchObject([{ endOffsetMin: 60 }, { startOffsetMin: 60 }]);
  });

  it.each([
    [false, work.id],
    [true, food.id],
  ])(
    'takes the default activity of the new place unless chosen (%s)',
    async (isActivityChosen, expectedId) => {
      const { database, cafe } = await createMorning({
        cafeFields: { activityId: food.id, isActivityChosen },
      });
      const studio = await addPlace(database, { eastM: 1200, defaultActivityId: work.id });

      await requestSave(database, cafe.id, { place: studio });

      expect((await findVisit(database, cafe.id)).activityId).toBe(expectedId);
    },
  );
});

describe('weather', () => {
  it.each([
    ['is fetched again for another place', places => ({ place: places.office }), 'pending'],
    ['is fetched again for another start hour', () => ({ start: parseTime('07:59') }), 'pending'],
    ['is kept within the same hour', () => ({ start: parseTime('08:45') }), 'done'],
  ])('%s', async (_name, getChanges, expectedStatus) => {
    const { database, places, cafe } = await createMorning({
      cafeFields: { weatherStatus: 'done' },
    });

    await saveAndConfirm(database, cafe.id, getChanges(places));

    expect((await findVisit(database, cafe.id)).weatherStatus).toBe(expectedStatus);
  });
});

describe('label once', () => {
  it('labels the visits at the place that the user has not labelled', async () => {
    const { database, places, cafe } = await createMorning();
    await addVisit(database, places.cafe, { start: '01:00', end: '02:00' });
    await addVisit(database, places.cafe, {
      start: '03:00',
      end: '04:00',
      activityId: work.id,
      isActivityChosen: true,
    });

    await requestSave(database, cafe.id, { activityId: food.id, appliesActivityToPlace: true });

    const cafeVisits = (await listVisits(database)).filter(
      visit => visit.placeId === places.cafe.id,
    );
    expect(cafeVisits.map(visit => visit.activityId)).toEqual([food.id, work.id, food.id]);
  });

  it('sets no default unless asked', async () => {
    const { database, places, cafe } = await createMorning();

    await requestSave(database, cafe.id, { activityId: food.id });

    expect((await getPlace(database, places.cafe.id)).defaultActivityId).toBeNull();
  });
});

describe('adding a visit', () => {
  it('stores a manual visit in free time', async () => {
    const { database, places } = await createMorning();

    const { visitId } = await requestSave(database, null, {
      place: places.cafe,
      ...createRange('13:00', '14:00'),
    });

    expect(await findVisit(database, visitId)).toMatchObject({
      source: 'manual',
      ...createRange('13:00', '14:00'),
    });
  });

  it('splits the visit that contains it', async () => {
    const { database, places } = await createMorning();

    await saveAndConfirm(database, null, {
      place: places.office,
      ...createRange('07:20', '07:40'),
    });

    expect((await describeHistory(database)).slice(0, 4)).toEqual([
      'Home 07:00–07:20',
      'Office 07:20–07:40',
      'Home 07:40–08:00',
      'Home → Cafe 08:00–08:15',
    ]);
  });

  it('splits the trip that contains it, where the route passes the place', async () => {
    const { database } = await createMorning();
    const kiosk = await addPlace(database, { name: 'Kiosk', eastM: 250 });

    await requestSave(database, null, { place: kiosk, ...createRange('08:04', '08:07') });

    expect((await describeHistory(database)).slice(1, 4)).toEqual([
      'Home → Kiosk 08:00–08:04',
      'Kiosk 08:04–08:07',
      'Kiosk → Cafe 08:07–08:15',
    ]);
    expect((await listTrips(database)).map(trip => trip.distanceM)).toEqual([250, 750, 1000]);
  });
});
