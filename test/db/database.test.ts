import { NewerDatabaseError } from '@/db/open-database';
import { getSettings, updateSettings } from '@/db/repositories/settings';
import { visits } from '@/db/schema';
import { addPlace, addVisit } from '../support/history';
import {
  createTestPhone,
  flushPromises,
  injectSqlFailures,
  openTestDatabase,
} from '../support/phone';

async function writeAndFail(transaction) {
  await updateSettings(transaction, { healthSync: true });
  await flushPromises();
  throw new Error('failure after a write');
}

describe('transactions', () => {
  it('rolls back when the callback throws', async () => {
    const database = await openTestDatabase();

    await expect(database.runTransaction(writeAndFail)).rejects.toThrow('failure after a write');

    expect((await getSettings(database)).healthSync).toBe(false);
  });

  it('hides uncommitted writes from concurrent reads', async () => {
    const database = await openTestDatabase();

    const [, read] = await Promise.allSettled([
      database.runTransaction(writeAndFail),
      getSettings(database),
    ]);

    expect(read.value.healthSync).toBe(false);
  });

  it('notifies subscribers of a commit but not of a rollback', async () => {
    const database = await openTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await Promise.allSettled([
      database.runTransaction(writeAndFail),
      database.runTransaction(transaction => updateSettings(transaction, { healthSync: true })),
    ]);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('opening', () => {
  it('leaves a newer database untouched', async () => {
    const phone = await createTestPhone();
    phone.connection.run('create table future (id); pragma user_version = 99');
    const expectedBytes = phone.connection.export();

    await expect(openTestDatabase(phone)).rejects.toThrow(NewerDatabaseError);

    expect(phone.connection.export()).toEqual(expectedBytes);
  });

  it('completes a migration that was interrupted', async () => {
    const phone = await createTestPhone();
    let isFull = true;
    injectSqlFailures(phone, sql => isFull && sql.startsWith('insert'));
    await expect(openTestDatabase(phone)).rejects.toThrow();

    isFull = false;

    expect((await getSettings(await openTestDatabase(phone))).storageMode).toBe('local');
  });
});

describe('constraints', () => {
  it.each([
    ['an end before the start', { start: '10:00', end: '09:00' }],
    ['a rating above 5', { start: '09:00', end: '10:00', rating: 6 }],
    ['a note over 5,000 characters', { start: '09:00', end: '10:00', note: 'x'.repeat(5001) }],
    ['an unknown activity', { start: '09:00', end: '10:00', activityId: 'missing' }],
    ['a second open visit', { start: '09:00' }],
  ])('rejects %s', async (_, visit) => {
    const database = await openTestDatabase();
    const place = await addPlace(database);
    await addVisit(database, place, { start: '12:00' });

    await expect(addVisit(database, place, visit)).rejects.toThrow();

    expect(await database.select().from(visits)).toHaveLength(1);
  });
});
