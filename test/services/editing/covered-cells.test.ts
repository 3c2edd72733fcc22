import { refreshCells } from '@/db/repositories/covered-cells';
import { getCoverage } from '@/db/repositories/explorer';
import { coveredCells, visits } from '@/db/schema';
import { getExplorerScore } from '@/lib/explorer/score';
import { TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import { deleteVisit } from '@/services/editing/restructure-visits';
import { setTripTransport } from '@/services/editing/set-transport';
import { undoEdit } from '@/services/editing/undo';
import { addTrip, runEdit, saveAndConfirm } from '../../support/day';
import { addPlace, addVisit } from '../../support/history';
import { openTestDatabase } from '../../support/phone';
import { parseTime } from '../../support/samples';

async function readCells(database) {
  const rows = await database.select().from(coveredCells);
  return Object.fromEntries(rows.map(cell => [cell.cellId, cell.firstVisit]));
}

/** Two visits 50 km apart, and no trip. */
async function createDistantVisits() {
  const database = await openTestDatabase();
  const [home, coast] = [await addPlace(database), await addPlace(database, { eastM: 50_000 })];
  const first = await addVisit(database, home, { start: '07:00', end: '08:00' });
  const second = await addVisit(database, coast, { start: '09:00', end: '10:00' });
  return { database, home, coast, first, second };
}

it('uncovers the cell of its only visit when that is deleted', async () => {
  const { database, home, second } = await createDistantVisits();

  await runEdit(database, deleteVisit, second.id);

  expect(Object.keys(await readCells(database))).toEqual([home.cellId]);
});

it('lowers the Explorer Score when the only visit to a country is deleted', async () => {
  const { database } = await createDistantVisits();
  const expectedScore = getExplorerScore(await getCoverage(database));
  const paris = await addPlace(database, { lat: 48.86, lon: 2.35 });
  const visit = await addVisit(database, paris, { start: '14:00', end: '15:00' });
  expect(await getCoverage(database)).toEqual({ cellCount: 3, countryCount: 2 });

  await runEdit(database, deleteVisit, visit.id);

  expect(getExplorerScore(await getCoverage(database))).toBe(expectedScore);
});

it('covers the cell again on undo', async () => {
  const { database, second } = await createDistantVisits();
  const expectedCells = await readCells(database);

  await runEdit(database, undoEdit, await runEdit(database, deleteVisit, second.id));

  expect(await readCells(database)).toEqual(expectedCells);
});

it('dates a cell by its next visit when the first is deleted', async () => {
  const { database, home, first } = await createDistantVisits();
  await addVisit(database, home, { start: '11:00', end: '12:00' });

  await runEdit(database, deleteVisit, first.id);

  expect((await readCells(database))[home.cellId]).toBe(parseTime('11:00'));
});

it('moves the cell with a visit that changes place', async () => {
  const { database, home, second } = await createDistantVisits();
  const hills = await addPlace(database, { eastM: -50_000 });

  await saveAndConfirm(database, second.id, { place: hills });

  expect(await readCells(database)).toEqual({
    [home.cellId]: parseTime('07:00'),
    [hills.cellId]: second.start,
  });
});

it('uncovers the route of a trip that changes to Flying', async () => {
  const { database, first, second } = await createDistantVisits();
  const expectedCells = await readCells(database);
  const tripId = await addTrip(database, first, second);

  await runEdit(database, setTripTransport, tripId, TRANSPORT_TAGS.flying.id);

  expect(await readCells(database)).toEqual(expectedCells);
});

it('covers the route of a trip that changes from Flying', async () => {
  const { database, first, second } = await createDistantVisits();
  const tripId = await addTrip(database, first, second, { automaticTransport: 'flying' });

  await runEdit(database, setTripTransport, tripId, TRANSPORT_TAGS.train.id);

  expect(Object.keys(await readCells(database))).toHaveLength(6);
});

it('refreshes a cell from the trips in it when no visit remains', async () => {
  const { database, home, first, second } = await createDistantVisits();
  await addTrip(database, first, second);
  await database.update(visits).set({ deleted: true });

  await runEdit(database, refreshCells, [home.cellId]);

  expect((await readCells(database))[home.cellId]).toBe(first.end);
});
