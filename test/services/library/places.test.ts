import { savePlaceAddress } from '@/db/repositories/lookups';
import { findPlaceAt, getPlace } from '@/db/repositories/places';
import { findRuleTagId, saveTransportRule } from '@/db/repositories/transport-rules';
import { listVisits } from '@/db/repositories/visits';
import { transportRules, visits, widgetConfigs } from '@/db/schema';
import {
  DEFAULT_ACTIVITY_ID,
  STARTER_ACTIVITIES,
  TRANSPORT_TAGS,
} from '@/lib/labels/starter-labels';
import { HOUR_MS } from '@/lib/time/durations';
import { listMergeCandidates, loadPlaceDetail } from '@/services/library/load-place';
import { mergePlaces } from '@/services/library/merge-places';
import { renamePlace, setPlaceDefaultActivity, updatePlace } from '@/services/library/places';
import { addPlace, addVisit } from '../../support/history';
import { openTestDatabase } from '../../support/phone';
import { createCoordinate, parseTime } from '../../support/samples';
import { listCoveredCells } from '../../support/labels';

const NOW = parseTime('20:00');
const MORNING = { start: '09:00', end: '10:00' };
const { food, work } = STARTER_ACTIVITIES;
const { bus, train } = TRANSPORT_TAGS;
let database;
let place;

beforeEach(async () => {
  database = await openTestDatabase();
  place = await addPlace(database, { name: 'Cafe' });
});

describe('editing a place', () => {
  it('keeps a typed name when the geocoder replies later', async () => {
    await renamePlace(database, place.id, ' Corner Café ');

    await savePlaceAddress(database, place.id, {
      name: '1 High St',
      city: 'London',
      region: null,
      countryCode: 'GB',
    });

    expect((await getPlace(database, place.id)).name).toBe('Corner Café');
  });

  it('rejects a blank name', async () => {
    await expect(renamePlace(database, place.id, ' ')).rejects.toThrow('empty');
  });

  it('matches later stops within a larger radius', async () => {
    await updatePlace(database, place.id, { radiusM: 200 });

    expect(await findPlaceAt(database, createCoordinate(180))).toMatchObject({
      id: place.id,
      name: 'Cafe',
    });
  });

  it('applies a default activity to past visits, except those the user has set', async () => {
    await addVisit(database, place, MORNING);
    await addVisit(database, place, {
      start: '11:00',
      activityId: work.id,
      isActivityChosen: true,
    });

    await setPlaceDefaultActivity(database, place.id, food.id);

    expect(await listVisits(database)).toMatchObject([
      { activityId: food.id },
      { activityId: work.id },
    ]);
  });

  it('returns visits to the default activity when the default is cleared', async () => {
    await addVisit(database, place, MORNING);
    await setPlaceDefaultActivity(database, place.id, food.id);

    await setPlaceDefaultActivity(database, place.id, null);

    expect(await listVisits(database)).toMatchObject([{ activityId: DEFAULT_ACTIVITY_ID }]);
  });
});

describe('place statistics', () => {
  it('totals the live visits, counting the open one up to now', async () => {
    await addVisit(database, place, { start: '07:00', end: '08:00', rating: 1, deleted: true });
    await addVisit(database, place, { ...MORNING, rating: 4 });
    await addVisit(database, place, { start: '18:00', rating: 5 });

    expect(await loadPlaceDetail(database, place.id, NOW)).toMatchObject({
      usage: { count: 2, durationMs: 3 * HOUR_MS },
      averageRating: 4.5,
      firstStart: parseTime('09:00'),
    });
  });

  it('offers nearby places as duplicates, nearest first', async () => {
    await addPlace(database, { name: 'Far', eastM: 6000 });
    await addPlace(database, { name: 'Second', eastM: 900 });
    await addVisit(database, await addPlace(database, { name: 'First', eastM: 100 }), MORNING);

    expect(await listMergeCandidates(database, place)).toMatchObject([
      { name: 'First', visitCount: 1 },
      { name: 'Second', visitCount: 0 },
    ]);
  });
});

describe('merging places', () => {
  let duplicate;

  beforeEach(async () => {
    duplicate = await addPlace(database, { name: 'Duplicate', eastM: 120 });
  });

  it('moves every visit, also a deleted one', async () => {
    await addVisit(database, duplicate, MORNING);
    await addVisit(database, duplicate, { start: '11:00', end: '12:00', deleted: true });

    await mergePlaces(database, place.id, duplicate.id);

    expect(await database.select().from(visits)).toMatchObject([
      { placeId: place.id },
      { placeId: place.id },
    ]);
  });

  it('deletes the duplicate', async () => {
    await mergePlaces(database, place.id, duplicate.id);

    expect(await loadPlaceDetail(database, duplicate.id, NOW)).toBeNull();
  });

  it('matches a later stop at the position of the duplicate', async () => {
    await mergePlaces(database, place.id, duplicate.id);

    expect((await findPlaceAt(database, duplicate)).id).toBe(place.id);
  });

  it('keeps the radius when the duplicate is far away', async () => {
    await mergePlaces(database, place.id, (await addPlace(database, { eastM: 800 })).id);

    expect((await getPlace(database, place.id)).radiusM).toBe(place.radiusM);
  });

  it('gives an unnamed place the name of the duplicate', async () => {
    const unnamed = await addPlace(database, { name: null, eastM: 200 });

    await mergePlaces(database, unnamed.id, duplicate.id);

    expect((await getPlace(database, unnamed.id)).name).toBe('Duplicate');
  });

  it('applies the default activity of the place to the moved visits', async () => {
    await setPlaceDefaultActivity(database, place.id, food.id);
    await addVisit(database, duplicate, MORNING);

    await mergePlaces(database, place.id, duplicate.id);

    expect(await listVisits(database)).toMatchObject([{ activityId: food.id }]);
  });

  it('moves coverage from the cell of the duplicate to the cell of the place', async () => {
    await addVisit(database, await addPlace(database, { eastM: 20_000 }), MORNING);
    const [{ placeId: distantId }] = await listVisits(database);

    await mergePlaces(database, place.id, distantId);

    expect(await listCoveredCells(database)).toEqual([
      { cellId: place.cellId, firstVisit: parseTime('09:00') },
    ]);
  });

  it('moves the transport rules of the duplicate', async () => {
    const office = await addPlace(database, { eastM: 3000 });
    await saveTransportRule(database, [duplicate.id, office.id], bus.id);

    await mergePlaces(database, place.id, duplicate.id);

    expect(await findRuleTagId(database, [office.id, place.id])).toBe(bus.id);
  });

  it('keeps the rule of the place when both have one for a destination', async () => {
    const office = await addPlace(database, { eastM: 3000 });
    await saveTransportRule(database, [place.id, office.id], train.id);
    await saveTransportRule(database, [duplicate.id, office.id], bus.id);

    await mergePlaces(database, place.id, duplicate.id);

    expect(await findRuleTagId(database, [place.id, office.id])).toBe(train.id);
  });

  it('drops the rule between the two places', async () => {
    await saveTransportRule(database, [place.id, duplicate.id], bus.id);

    await mergePlaces(database, place.id, duplicate.id);

    expect(await database.select().from(transportRules)).toEqual([]);
  });

  it('points a widget of the duplicate at the place', async () => {
    await database
      .insert(widgetConfigs)
      .values({ id: 'widget', metric: 'place', targetId: duplicate.id, range: 'week' });

    await mergePlaces(database, place.id, duplicate.id);

    expect(await database.select().from(widgetConfigs)).toMatchObject([{ targetId: place.id }]);
  });

  it('refuses to merge a place with itself', async () => {
    await expect(mergePlaces(database, place.id, place.id)).rejects.toThrow('itself');
  });
});
