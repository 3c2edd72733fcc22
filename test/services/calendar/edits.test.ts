import { deleteAllData } from '@/runtime/delete-all-data';
import { deleteVisit, mergeVisits, splitVisit } from '@/services/editing/restructure-visits';
import { undoEdit } from '@/services/editing/undo';
import { mergePlaces } from '@/services/library/merge-places';
import { createSyncedCalendar } from '../../support/calendar';
import { addPlace } from '../../support/history';
import { parseTime } from '../../support/samples';

/** Commits `edit(transaction, ...parameters)`, then syncs. */
async function commitAndSync({ database, calendar }, edit, ...parameters) {
  const result = await database.runTransaction(transaction => edit(transaction, ...parameters));
  await calendar.syncChanges();
  return result;
}

function splitAtHalfPastNine(context) {
  const [time, now] = [parseTime('09:30'), parseTime('20:00')];
  return commitAndSync(context, splitVisit, context.visit.id, time, now);
}

it('removes the event of a deleted visit', async () => {
  const context = await createSyncedCalendar();

  await commitAndSync(context, deleteVisit, context.visit.id);

  expect(await context.syncAndListEvents()).toEqual([]);
});

it('restores the event when the deletion is undone', async () => {
  const context = await createSyncedCalendar();
  const edit = await commitAndSync(context, deleteVisit, context.visit.id);

  await commitAndSync(context, undoEdit, edit);

  expect(await context.syncAndListEvents()).toEqual(['📍 Café 09:00-10:00']);
});

it('gives each part of a split visit its own event', async () => {
  const context = await createSyncedCalendar();

  await splitAtHalfPastNine(context);

  expect(await context.syncAndListEvents()).toEqual(['📍 Café 09:00-09:30', '📍 Café 09:30-10:00']);
});

it('returns to one event when the split is undone', async () => {
  const context = await createSyncedCalendar();
  const edit = await splitAtHalfPastNine(context);

  await commitAndSync(context, undoEdit, edit);

  expect(await context.syncAndListEvents()).toEqual(['📍 Café 09:00-10:00']);
});

it('leaves one event for merged visits', async () => {
  const context = await createSyncedCalendar();
  const neighbor = await context.recordVisit({ name: 'Gym', start: '10:30', end: '12:00' });
  await context.calendar.syncChanges();

  await commitAndSync(context, mergeVisits, context.visit.id, neighbor.id);

  expect(await context.syncAndListEvents()).toEqual(['📍 Café 09:00-12:00']);
});

it('retitles the events of a place that is merged into another', async () => {
  const context = await createSyncedCalendar();
  const place = await addPlace(context.database, { name: 'Bakery', eastM: 30 });

  await commitAndSync(context, mergePlaces, place.id, context.visit.placeId);

  expect(await context.syncAndListEvents()).toEqual(['📍 Bakery 09:00-10:00']);
});

it('keeps the events when all data is deleted without removing them first', async () => {
  const { services, phone, syncAndListEvents } = await createSyncedCalendar();

  await deleteAllData(services, phone);

  expect(await syncAndListEvents()).toEqual(['📍 Café 09:00-10:00']);
});
