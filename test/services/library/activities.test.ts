import { listActivities } from '@/db/repositories/labels';
import { getPlace } from '@/db/repositories/places';
import { visits } from '@/db/schema';
import { DEFAULT_ACTIVITY_ID, STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import { deleteActivity, saveActivity } from '@/services/library/activities';
import { addPlace, addVisit } from '../../support/history';
import { openTestDatabase } from '../../support/phone';
import { addActivity } from '../../support/labels';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function listDefaultNames() {
  const activities = await listActivities(database);
  return activities.filter(activity => activity.isDefault).map(activity => activity.name);
}

it('has "Other" as the only default activity', async () => {
  await addActivity(database, 'Climbing');

  expect(await listDefaultNames()).toEqual(['Other']);
});

it('keeps a renamed default activity the default', async () => {
  await saveActivity(database, { ...STARTER_ACTIVITIES.other, name: 'Unsorted' });

  expect(await listDefaultNames()).toEqual(['Unsorted']);
});

it('refuses to delete the default activity', async () => {
  await expect(deleteActivity(database, DEFAULT_ACTIVITY_ID)).rejects.toThrow('cannot be deleted');
});

it('deletes a starter activity like any other', async () => {
  await deleteActivity(database, STARTER_ACTIVITIES.work.id);

  expect((await listActivities(database)).map(activity => activity.name)).not.toContain('Work');
});

it.each([
  ['a visit', false],
  ['a deleted visit', true],
])('moves %s of a deleted activity to the default activity', async (_description, deleted) => {
  const { id: activityId } = await addActivity(database, 'Climbing');
  const place = await addPlace(database);
  await addVisit(database, place, { start: '09:00', end: '10:00', activityId, deleted });

  await deleteActivity(database, activityId);

  expect(await database.select().from(visits)).toMatchObject([{ activityId: DEFAULT_ACTIVITY_ID }]);
});

it('clears the default of a place whose activity is deleted', async () => {
  const activity = await addActivity(database, 'Climbing');
  const place = await addPlace(database, { defaultActivityId: activity.id });

  await deleteActivity(database, activity.id);

  expect((await getPlace(database, place.id)).defaultActivityId).toBeNull();
});

it('rejects the name of another activity, ignoring case', async () => {
  await expect(addActivity(database, 'work ')).rejects.toThrow('duplicate');
});

it('rejects a symbol of several characters', async () => {
  await expect(addActivity(database, 'Yoga', { symbol: 'yo' })).rejects.toThrow('Invalid symbol');
});
