import { findTag } from '@/db/repositories/labels';
import { findRuleTagId, saveTransportRule } from '@/db/repositories/transport-rules';
import { listTrips } from '@/db/repositories/trips';
import { listVisits } from '@/db/repositories/visits';
import { visitTags } from '@/db/schema';
import { TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import { PALETTE } from '@/lib/theme/colors';
import { HOUR_MS } from '@/lib/time/durations';
import { loadTagDetail, loadTagUsage } from '@/services/library/load-stats';
import { loadRecentTrips } from '@/services/library/load-target-history';
import { deleteTag, saveTag } from '@/services/library/tags';
import { addPlace, addVisit } from '../../support/history';
import { openTestDatabase } from '../../support/phone';
import { parseTime } from '../../support/samples';
import { addTag, addTrip, listCoveredCells, tagVisit } from '../../support/labels';

const NOW = parseTime('20:00');
let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

describe('saving a tag', () => {
  it('trims the name', async () => {
    expect((await addTag(database, '  lunch ')).name).toBe('lunch');
  });

  it('rejects a name that the kind already has, ignoring case', async () => {
    await addTag(database, 'Émile', { kind: 'person' });

    await expect(addTag(database, ' éMILE', { kind: 'person' })).rejects.toThrow('duplicate');
  });

  it('accepts a name that only another kind has', async () => {
    await addTag(database, 'Paris', { kind: 'person' });

    await expect(addTag(database, 'Paris')).resolves.toMatchObject({ kind: 'general' });
  });

  it('rejects a blank name', async () => {
    await expect(addTag(database, '   ')).rejects.toThrow('empty');
  });

  it('accepts 40 characters, counting an emoji as one', async () => {
    expect((await addTag(database, '🎉'.repeat(40))).name).toBe('🎉'.repeat(40));
  });

  it('rejects 41 characters', async () => {
    await expect(addTag(database, 'x'.repeat(41))).rejects.toThrow('tooLong');
  });

  it('changes the case of its own name and its colour', async () => {
    const tag = await addTag(database, 'lunch');

    await saveTag(database, { ...tag, name: 'Lunch', color: PALETTE.red });

    expect(await findTag(database, tag.id)).toMatchObject({ name: 'Lunch', color: PALETTE.red });
  });

  it('keeps a renamed built-in transport tag built in', async () => {
    const tag = await findTag(database, TRANSPORT_TAGS.driving.id);

    expect(await saveTag(database, { ...tag, name: 'Car' })).toMatchObject({
      builtInTransport: 'driving',
    });
  });

  it('refuses to turn a transport tag into a visit tag', async () => {
    const tag = await addTag(database, 'Ferry', { kind: 'transport' });

    await expect(saveTag(database, { ...tag, kind: 'general' })).rejects.toThrow('cannot change');
  });
});

describe('deleting a tag', () => {
  it('removes only its links to visits', async () => {
    const visit = await addVisit(database, await addPlace(database), {
      start: '09:00',
      end: '10:00',
    });
    const [lunch, holiday] = [await addTag(database, 'lunch'), await addTag(database, 'holiday')];
    await tagVisit(database, visit, lunch);
    await tagVisit(database, visit, holiday);

    await deleteTag(database, lunch.id);

    expect(await database.select().from(visitTags)).toEqual([
      { visitId: visit.id, tagId: holiday.id },
    ]);
    expect(await listVisits(database)).toEqual([visit]);
  });

  it.each(Object.keys(TRANSPORT_TAGS))('refuses the built-in transport %s', async transport => {
    await expect(deleteTag(database, TRANSPORT_TAGS[transport].id)).rejects.toThrow(
      'cannot be deleted',
    );
  });
});

describe('deleting a custom transport tag', () => {
  let metro;

  beforeEach(async () => {
    metro = await addTag(database, 'Metro', { kind: 'transport' });
  });

  it('returns each trip to its automatic transport', async () => {
    const chosen = { transportTagId: metro.id, isTransportChosen: true };
    await addTrip(database, { ...chosen, automaticTransport: 'driving' });
    await addTrip(database, {
      ...chosen,
      automaticTransport: 'flying',
      start: '10:00',
      end: '11:00',
    });

    await deleteTag(database, metro.id);

    expect(await listTrips(database)).toMatchObject([
      { transportTagId: TRANSPORT_TAGS.driving.id, isTransportChosen: false },
      { transportTagId: TRANSPORT_TAGS.flying.id, isTransportChosen: false },
    ]);
  });

  it('keeps the cells of a trip that returns to ground travel', async () => {
    await addTrip(database, { transportTagId: metro.id, distanceM: 40_000 });
    const cells = await listCoveredCells(database);

    await deleteTag(database, metro.id);

    expect(cells.length).toBeGreaterThan(3);
    expect(await listCoveredCells(database)).toEqual(cells);
  });

  it('uncovers the cells that only a trip returning to Flying covered', async () => {
    await addVisit(database, await addPlace(database), { start: '12:00', end: '13:00' });
    const visitCells = await listCoveredCells(database);
    await addTrip(database, {
      transportTagId: metro.id,
      automaticTransport: 'flying',
      distanceM: 40_000,
    });

    await deleteTag(database, metro.id);

    expect(await listCoveredCells(database)).toEqual(visitCells);
  });

  it('removes its transport rules', async () => {
    const pair = [(await addPlace(database)).id, (await addPlace(database, { eastM: 900 })).id];
    await saveTransportRule(database, pair, metro.id);

    await deleteTag(database, metro.id);

    expect(await findRuleTagId(database, pair)).toBeUndefined();
  });
});

describe('tag statistics', () => {
  async function addTaggedVisit(times) {
    const tag = await addTag(database, 'Sam', { kind: 'person' });
    await tagVisit(database, await addVisit(database, await addPlace(database), times), tag);
    return tag;
  }

  it('counts an open visit up to now', async () => {
    const tag = await addTaggedVisit({ start: '18:00' });

    expect(await loadTagDetail(database, tag.id, NOW)).toMatchObject({
      usage: { count: 1, durationMs: 2 * HOUR_MS },
      placeCount: 1,
    });
  });

  it('excludes a deleted visit', async () => {
    const tag = await addTaggedVisit({ start: '09:00', end: '10:00', deleted: true });

    const tags = await loadTagUsage(database, NOW);

    expect(tags.find(({ id }) => id === tag.id).usage.count).toBe(0);
  });

  it('sums the trips and distance of a transport tag', async () => {
    await addTrip(database, { distanceM: 2000 });
    await addTrip(database, { distanceM: 3000, start: '10:00', end: '12:00' });

    const { usage } = await loadTagDetail(database, TRANSPORT_TAGS.cycling.id, NOW);

    expect(usage).toEqual({ count: 2, durationMs: 3 * HOUR_MS, distanceM: 5000 });
  });

  it('lists a trip with the names of its places', async () => {
    const from = await addVisit(database, await addPlace(database), {
      start: '07:00',
      end: '08:00',
    });
    const office = await addPlace(database, { name: 'Office', eastM: 2000 });
    const to = await addVisit(database, office, { start: '09:00' });
    await addTrip(database, { fromVisitId: from.id, toVisitId: to.id });

    const { items } = await loadRecentTrips(database, TRANSPORT_TAGS.cycling.id, 5);

    expect(items).toMatchObject([{ originName: 'Home', destinationName: 'Office' }]);
  });

  it('has no detail for a deleted tag', async () => {
    const tag = await addTag(database, 'lunch');
    await deleteTag(database, tag.id);

    expect(await loadTagDetail(database, tag.id, NOW)).toBeNull();
  });
});
