import { eq } from 'drizzle-orm';
import { strToU8, zipSync } from 'fflate';
import { listTrips } from '@/db/repositories/trips';
import { listVisits } from '@/db/repositories/visits';
import { activities, places, tags, trips, visits, visitTags } from '@/db/schema';
import { getPhotoDirectory } from '@/lib/journal/photo-paths';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import { addPlace, addVisit } from '../../support/history';
import { parseTime } from '../../support/samples';
import {
  addTag,
  dumpPhotos,
  dumpTables,
  editZip,
  editZipJson,
  exportZip,
  importZip,
  startServices,
  startServicesWithHistory,
} from '../../support/storage';

const VISITS_PAGE = 'records/visits-0001.json';

let source, target, zip;

beforeEach(async () => {
  source = await startServicesWithHistory();
  target = await startServices();
  zip = await exportZip(source);
});

async function addCafeVisit(start, end) {
  const cafe = await addPlace(target.database, { eastM: 5000, name: 'Cafe' });
  return addVisit(target.database, cafe, { start, end });
}

it('counts what it added', async () => {
  expect(await importZip(target, zip)).toEqual({
    visitCounts: { added: 2, known: 0, overlapping: 0, deleted: 0, future: 0 },
    tripCount: 1,
    travelogueCount: 1,
    photoCount: 1,
    healthRecordCount: 2,
  });
});

it('changes nothing the second time', async () => {
  await addCafeVisit('12:00', '13:00');
  await addTag(target.database, 'SAM');
  await addPlace(target.database, { name: null });
  await importZip(target, zip);
  const expected = await dumpTables(target.database);

  await importZip(target, zip);

  expect(await dumpTables(target.database)).toEqual(expected);
});

describe('a visit that overlaps a stored one', () => {
  beforeEach(() => addCafeVisit('12:00', '13:00'));

  it('is skipped', async () => {
    await importZip(target, zip);

    const starts = (await listVisits(target.database)).map(visit => visit.start);
    expect(starts).toEqual([parseTime('07:00'), parseTime('12:00')]);
  });

  it('is counted in the summary', async () => {
    const { visitCounts } = await importZip(target, zip);

    expect(visitCounts).toMatchObject({ added: 1, overlapping: 1 });
  });
});

it('keeps an edit that was made after the export', async () => {
  await source.database.update(visits).set({ note: 'Edited' });

  await importZip(source, zip);

  expect(await listVisits(source.database)).toMatchObject([{ note: 'Edited' }, { note: 'Edited' }]);
});

it('restores neither a visit deleted after the export nor the trip to it', async () => {
  await source.database.delete(trips);
  await source.database.update(visits).set({ deleted: true }).where(eq(visits.note, 'Launch day'));

  const { visitCounts } = await importZip(source, zip);

  expect(visitCounts).toMatchObject({ added: 0, known: 1, deleted: 1 });
  expect(await listTrips(source.database)).toEqual([]);
});

it('ends the open visit at the time of the export', async () => {
  await addVisit(source.database, await addPlace(source.database), { start: '18:00' });
  target.phone.clock.setTime(parseTime('48:00'));

  await importZip(target, await exportZip(source));

  const [, , visit] = await listVisits(target.database);
  expect(visit).toMatchObject({ end: parseTime('20:00'), isEndEstimated: true });
});

it('ends a visit that was deleted while open at the start of the next visit', async () => {
  const place = await addPlace(source.database);
  const { id } = await addVisit(source.database, place, { start: '05:00', deleted: true });

  await importZip(target, await exportZip(source));

  const [tombstone] = await target.database.select().from(visits).where(eq(visits.id, id));
  expect(tombstone.end).toBe(parseTime('07:00'));
});

it('skips a visit that ends in the future', async () => {
  target.phone.clock.setTime(parseTime('10:00'));

  const { visitCounts } = await importZip(target, zip);

  expect(visitCounts).toMatchObject({ added: 1, future: 1 });
});

it('skips the later of two visits that overlap within the bundle', async () => {
  const altered = editZipJson(zip, VISITS_PAGE, page => (page[0].end = parseTime('09:00')));

  const { visitCounts } = await importZip(target, altered);

  expect(visitCounts).toMatchObject({ added: 1, overlapping: 1 });
});

it('uses a stored tag of the same kind and name, ignoring case', async () => {
  const tagId = await addTag(target.database, 'SAM');

  await importZip(target, zip);

  expect(await target.database.select().from(visitTags)).toMatchObject([{ tagId }]);
  expect(await target.database.select().from(tags).where(eq(tags.kind, 'person'))).toHaveLength(1);
});

it('keeps a starter activity that was renamed on this phone', async () => {
  const isHome = eq(activities.id, STARTER_ACTIVITIES.home.id);
  await target.database.update(activities).set({ name: 'Zuhause' }).where(isHome);

  await importZip(target, zip);

  const [activity] = await target.database.select().from(activities).where(isHome);
  expect(activity.name).toBe('Zuhause');
});

it('names a stored unnamed place at the same position instead of duplicating it', async () => {
  const { id } = await addPlace(target.database, { eastM: 20, name: null });

  await importZip(target, zip);

  const stored = await target.database.select().from(places);
  expect(stored).toMatchObject([{ id, name: 'Home' }, { name: 'Office' }]);
});

it('keeps a differently named place at the same position apart', async () => {
  await addPlace(target.database, { eastM: 20, name: 'Bakery' });

  await importZip(target, zip);

  const stored = await target.database.select().from(places);
  expect(stored.map(place => place.name)).toEqual(['Bakery', 'Home', 'Office']);
});

it('brings back the missing photos of a stored travelogue', async () => {
  const expected = dumpPhotos(source.phone);
  await source.phone.fileSystem.remove(getPhotoDirectory(source.phone.fileSystem));

  await importZip(source, zip);

  expect(dumpPhotos(source.phone)).toEqual(expected);
});

it('exports a history whose photos are missing', async () => {
  await source.phone.fileSystem.remove(getPhotoDirectory(source.phone.fileSystem));

  const summary = await importZip(target, await exportZip(source));

  expect(summary).toMatchObject({ travelogueCount: 1, photoCount: 0 });
});

describe('a bad file changes nothing', () => {
  const addEntry = (path, bytes = strToU8('x')) => editZip(zip, entries => (entries[path] = bytes));
  const editManifest = edit => editZipJson(zip, 'manifest.json', edit);
  const editRecord = (kind, changes) =>
    editZipJson(zip, `records/${kind}-0001.json`, page => Object.assign(page[0], changes));

  it.each([
    ['truncated', 'damaged', () => zip.slice(0, zip.length / 2)],
    ['a Takeout archive', 'notBundle', () => zipSync({ 'Takeout/Records.json': strToU8('{}') })],
    ['another manifest', 'notBundle', () => addEntry('manifest.json', strToU8('{"name":"x"}'))],
    ['a newer version', 'newerVersion', () => editManifest(manifest => (manifest.version = 2))],
    ['a parent path', 'unexpectedFiles', () => addEntry('../roamleaf.sqlite')],
    ['a parent path in photos', 'unexpectedFiles', () => addEntry('photos/../../a.jpg')],
    ['an unknown file', 'unexpectedFiles', () => addEntry('notes.txt')],
    ['an oversized entry', 'tooLarge', () => addEntry('photos/a.jpg', new Uint8Array(50_000_001))],
    [
      'a huge count',
      'tooLarge',
      () => editManifest(({ recordCounts }) => (recordCounts.trips = 1e12)),
    ],
    ['a missing page', 'damaged', () => editZip(zip, entries => delete entries[VISITS_PAGE])],
    ['invalid JSON', 'damaged', () => addEntry(VISITS_PAGE, strToU8('[{'))],
    ['a missing record', 'damaged', () => editZipJson(zip, VISITS_PAGE, page => page.pop())],
    ['a field of the wrong type', 'damaged', () => editRecord('visits', { start: 'noon' })],
    ['a rating out of range', 'damaged', () => editRecord('visits', { rating: 9 })],
    ['an unknown place id', 'damaged', () => editRecord('visits', { placeId: 'unknown' })],
    ['an unknown time zone', 'damaged', () => editRecord('places', { timeZone: 'Mars/Base' })],
    ['an invalid route', 'damaged', () => editRecord('trips', { pathJson: '{}' })],
    ['a cover outside photos', 'damaged', () => editRecord('travelogues', { coverUri: '../a' })],
    ['no records', 'empty', async () => exportZip(await startServices())],
  ])('%s is refused as %s', async (_description, problem, createZip) => {
    const expected = await dumpTables(target.database);

    await expect(importZip(target, await createZip())).rejects.toMatchObject({ problem });

    expect(await dumpTables(target.database)).toEqual(expected);
    expect(dumpPhotos(target.phone)).toEqual({});
  });

  it('an entry whose size differs from the declared one is refused as damaged', async () => {
    const { archiver } = target.phone;
    const { listEntries } = archiver;
    archiver.listEntries = async path =>
      (await listEntries(path)).map(entry => ({ ...entry, size: 1 }));

    await expect(importZip(target, zip)).rejects.toMatchObject({ problem: 'damaged' });
  });
});
