import { parseSearchTerms } from '@/lib/text/search-terms';
import { loadSearchIndex, searchVisits } from '@/services/library/search';
import { addPlace, addVisit } from '../../support/history';
import { openTestDatabase } from '../../support/phone';
import { addTag, tagVisit } from '../../support/labels';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  const cafe = await addPlace(database, { name: 'Café Łódź', city: 'São Paulo' });
  const bar = await addPlace(database, { name: 'Joe’s "Bar"', city: 'Αθήνα' });
  const market = await addPlace(database, { name: 'Market', city: 'São Paulo' });
  await addVisit(database, cafe, { start: '08:00', end: '09:00', note: 'Crème brûlée' });
  const barVisit = await addVisit(database, bar, { start: '10:00', end: '11:00', note: 'a_b' });
  await addVisit(database, market, { start: '12:00', end: '13:00', note: '50% off\\' });
  await addVisit(database, market, { start: '14:00', end: '15:00', note: 'secret', deleted: true });
  await tagVisit(database, barVisit, await addTag(database, 'Tomás', { kind: 'person' }));
});

async function runSearch(text, limit = 10) {
  return searchVisits(database, await loadSearchIndex(database), parseSearchTerms(text), limit);
}

async function searchPlaceNames(text) {
  return (await runSearch(text)).items.map(visit => visit.place.name);
}

it.each([
  ['a place name', 'CAFE lodz', 'Café Łódź'],
  ['a city', 'ΑΘΗΝΑ', 'Joe’s "Bar"'],
  ['a note', 'brulee', 'Café Łódź'],
  ['a tag', 'tomas', 'Joe’s "Bar"'],
  ['unaccented text with an accented term', 'márket', 'Market'],
])('finds %s, ignoring case and accents', async (_field, text, expectedName) => {
  expect(await searchPlaceNames(text)).toEqual([expectedName]);
});

it.each([
  ['%', 'Market'],
  ['\\', 'Market'],
  ['_', 'Joe’s "Bar"'],
  ["'", 'Joe’s "Bar"'],
  ['"', 'Joe’s "Bar"'],
])('treats %s as ordinary text', async (text, expectedName) => {
  expect(await searchPlaceNames(text)).toEqual([expectedName]);
});

it('requires every word, in any field', async () => {
  expect(await searchPlaceNames('paulo creme')).toEqual(['Café Łódź']);
});

it('lists the newest visit first', async () => {
  expect(await searchPlaceNames('sao')).toEqual(['Market', 'Café Łódź']);
});

it('excludes deleted visits', async () => {
  expect(await searchPlaceNames('secret')).toEqual([]);
});

it('finds nothing for blank text', async () => {
  expect(await searchPlaceNames('  ')).toEqual([]);
});

it('reports that there are more results than the limit', async () => {
  expect(await runSearch('sao', 1)).toMatchObject({ items: [expect.anything()], hasMore: true });
});

it('finds the same visits for a term that hundreds of places match', async () => {
  for (let index = 0; index < 500; index += 1) await addPlace(database, { city: 'São Paulo' });

  expect(await searchPlaceNames('sao')).toEqual(['Market', 'Café Łódź']);
});
