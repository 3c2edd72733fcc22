import { deleteBlock, moveBlock } from '@/db/repositories/travelogue-blocks';
import { listTravelogueSummaries } from '@/db/repositories/travelogues';
import { mergeVisits } from '@/services/editing/restructure-visits';
import { undoEdit } from '@/services/editing/undo';
import { addVisitBlocks, restoreBlock, saveTextEdits } from '@/services/journal/edit-travelogue';
import { loadTravelogue, loadVisitsInRange } from '@/services/journal/load-travelogue';
import { addPlace, addVisit } from '../../support/history';
import { addTravelogue } from '../../support/journal';
import { openTestDatabase } from '../../support/phone';
import { TEST_DAY } from '../../support/samples';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

const loadBlocks = async id => (await loadTravelogue(database, id)).blocks;
const loadTexts = async id => (await loadBlocks(id)).map(block => block.text);

it.each([
  [0, 2, ['b', 'c', 'a']],
  [2, 0, ['c', 'a', 'b']],
])('moves the block at index %i to index %i', async (fromIndex, toIndex, expectedTexts) => {
  const id = await addTravelogue(database, { blocks: ['a', 'b', 'c'] });

  await moveBlock(database, id, (await loadBlocks(id))[fromIndex].id, toIndex);

  expect(await loadTexts(id)).toEqual(expectedTexts);
});

it('restores a removed block at its index', async () => {
  const id = await addTravelogue(database, { blocks: ['a', 'b', 'c'] });
  const [, block] = await loadBlocks(id);
  await deleteBlock(database, block.id);

  await restoreBlock(database, id, block, 1);

  expect(await loadTexts(id)).toEqual(['a', 'b', 'c']);
});

it.each([
  ['  Two\nlines ', 'Two lines'],
  ['   ', 'Untitled'],
])('stores the typed title %j as %j', async (title, expectedTitle) => {
  const id = await addTravelogue(database);

  await saveTextEdits(database, id, { title, blockTexts: {} }, 'Untitled');

  expect((await loadTravelogue(database, id)).title).toBe(expectedTitle);
});

it('does not add a visit twice', async () => {
  const visit = await addVisit(database, await addPlace(database), { start: '09:00' });
  const id = await addTravelogue(database, { blocks: [{ type: 'visit', visitId: visit.id }] });

  await addVisitBlocks(database, id, [visit.id]);

  expect(await loadBlocks(id)).toHaveLength(1);
});

it('offers the visits that touch the days, and no others', async () => {
  const place = await addPlace(database);
  await addVisit(database, place, { start: '-5:00', end: '-4:00' });
  const overnight = await addVisit(database, place, { start: '-2:00', end: '07:00' });
  const evening = await addVisit(database, place, { start: '23:00', end: '25:00' });
  await addVisit(database, place, { start: '26:00', end: '27:00' });

  const visits = await loadVisitsInRange(database, { from: TEST_DAY, to: TEST_DAY });

  expect(visits.map(visit => visit.id)).toEqual([overnight.id, evening.id]);
});

it('counts each place once in the list, without deleted visits', async () => {
  const [home, cafe] = [await addPlace(database), await addPlace(database, { eastM: 900 })];
  const visits = [
    await addVisit(database, home, { start: '01:00', end: '02:00' }),
    await addVisit(database, cafe, { start: '03:00', end: '04:00', deleted: true }),
    await addVisit(database, home, { start: '05:00', end: '06:00' }),
  ];
  await addTravelogue(database, {
    blocks: visits.map(({ id }) => ({ type: 'visit', visitId: id })),
  });

  expect(await listTravelogueSummaries(database)).toMatchObject([{ placeCount: 1 }]);
});

describe('the block of a visit that is merged into its neighbour', () => {
  let kept, absorbed;
  beforeEach(async () => {
    const place = await addPlace(database);
    kept = await addVisit(database, place, { start: '01:00', end: '02:00' });
    absorbed = await addVisit(database, place, { start: '03:00', end: '04:00' });
  });

  const addTravelogueWithVisits = visits =>
    addTravelogue(database, { blocks: visits.map(({ id }) => ({ type: 'visit', visitId: id })) });
  const loadVisitIds = async id => (await loadBlocks(id)).map(block => block.visit?.id ?? null);

  it('shows the merged visit', async () => {
    const id = await addTravelogueWithVisits([absorbed]);

    await mergeVisits(database, kept.id, absorbed.id);

    expect(await loadVisitIds(id)).toEqual([kept.id]);
  });

  it('does not repeat a visit that the travelogue already has', async () => {
    const id = await addTravelogueWithVisits([kept, absorbed]);

    await mergeVisits(database, kept.id, absorbed.id);

    expect(await loadVisitIds(id)).toEqual([kept.id, null]);
  });

  it('shows its own visit again after Undo', async () => {
    const id = await addTravelogueWithVisits([absorbed]);
    const { edit } = await mergeVisits(database, kept.id, absorbed.id);

    await undoEdit(database, edit);

    expect(await loadVisitIds(id)).toEqual([absorbed.id]);
  });
});
