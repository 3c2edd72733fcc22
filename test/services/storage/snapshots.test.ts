import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import initSqlJs from 'sql.js';
import { NewerDatabaseError } from '@/db/open-database';
import { getSettings, updateSettings } from '@/db/repositories/settings';
import { findOpenVisit, listVisits } from '@/db/repositories/visits';
import { calendarEvents, visits } from '@/db/schema';
import { DAY_MS, HOUR_MS } from '@/lib/time/durations';
import { listSnapshots, SNAPSHOT_ENTRY_PATH } from '@/services/snapshots/snapshot-files';
import { addPlace, addVisit } from '../../support/history';
import { parseTime } from '../../support/samples';
import {
  createPhoneFromBackup,
  dumpTables,
  editZip,
  startServices,
  startServicesWithHistory,
} from '../../support/storage';

let app, snapshots, fileSystem;

beforeEach(async () => {
  app = await startServicesWithHistory();
  ({ snapshots } = app.storage);
  ({ fileSystem } = app.phone);
});

const waitUntilIdle = ({ storage } = app) => storage.runExclusive(async () => {});
const listGenerations = async () => (await listSnapshots(fileSystem)).map(file => file.generation);
const restoreOnNewPhone = async () => startServices(await createPhoneFromBackup(app.phone));

async function chooseCloud() {
  await snapshots.setMode('cloud');
  await waitUntilIdle();
}

async function replaceSnapshot(edit) {
  const [{ path }] = await listSnapshots(fileSystem);
  await fileSystem.writeBytes(path, await edit(await fileSystem.readBytes(path)));
}

describe('local mode', () => {
  it('prepares no snapshot', async () => {
    await snapshots.prepare();

    expect(await fileSystem.exists(fileSystem.backupDirectory)).toBe(false);
  });

  it('removes the snapshot of cloud mode', async () => {
    await chooseCloud();

    await snapshots.setMode('local');

    expect(await fileSystem.exists(fileSystem.backupDirectory)).toBe(false);
  });
});

describe('cloud mode', () => {
  beforeEach(chooseCloud);

  it('reports when the snapshot was prepared', async () => {
    expect(await snapshots.getStatus()).toMatchObject({
      latest: { preparedAt: parseTime('20:00') },
      problem: null,
    });
  });

  it('leaves no health data in the bytes of the snapshot', async () => {
    const [{ path }] = await listSnapshots(fileSystem);

    const contents = strFromU8(unzipSync(fileSystem.files.get(path))[SNAPSHOT_ENTRY_PATH], true);

    expect(contents).toContain('Launch day');
    expect(contents).not.toContain('night-segment');
  });

  it('keeps a snapshot that is less than a day old', async () => {
    app.phone.clock.advance(23 * HOUR_MS);

    await snapshots.prepareIfDue();

    expect(await listGenerations()).toEqual([1]);
  });

  it('replaces a snapshot that is a day old', async () => {
    app.phone.clock.advance(DAY_MS);

    await app.storage.runHeadlessWork();

    expect(await listGenerations()).toEqual([2]);
  });

  it('replaces the snapshot when the app leaves the screen after a change', async () => {
    const leaveForeground = app.storage.startForegroundWork();
    await addPlace(app.database);

    leaveForeground();
    await waitUntilIdle();

    expect(await listGenerations()).toEqual([2]);
  });

  it('keeps the snapshot when the app leaves the screen without a change', async () => {
    app.storage.startForegroundWork()();
    await waitUntilIdle();

    expect(await listGenerations()).toEqual([1]);
  });

  it('never replaces the snapshot with an empty database', async () => {
    const empty = await startServices();
    const [{ path }] = await listSnapshots(fileSystem);
    await empty.phone.fileSystem.writeBytes(path, fileSystem.files.get(path));

    await empty.storage.snapshots.setMode('cloud');
    await empty.storage.snapshots.prepare();

    expect(await listSnapshots(empty.phone.fileSystem)).toMatchObject([{ path }]);
  });

  it('reports a missing account', async () => {
    app.phone.cloudBackup.hasAccount = false;

    expect((await snapshots.getStatus()).problem).toBe('noAccount');
  });

  it('keeps the previous snapshot when the new one exceeds the quota', async () => {
    app.phone.cloudBackup.maximumBytes = 100;

    await snapshots.prepare();

    expect((await snapshots.getStatus()).problem).toBe('tooLarge');
    expect(await listGenerations()).toEqual([1]);
  });

  describe('after a failed snapshot', () => {
    beforeEach(async () => {
      jest.spyOn(app.phone.archiver, 'createZip').mockRejectedValueOnce(new Error('disk full'));
      await snapshots.prepare();
    });

    it('still reports the failure after a restart', async () => {
      const { storage } = await startServices(app.phone);

      await storage.snapshots.prepareIfDue();

      expect((await storage.snapshots.getStatus()).problem).toBe('failed');
    });

    it('recovers an hour later', async () => {
      app.phone.clock.advance(HOUR_MS);

      await snapshots.prepareIfDue();

      expect((await snapshots.getStatus()).problem).toBeNull();
    });
  });
});

describe('a new install', () => {
  beforeEach(chooseCloud);

  it('restores everything except health data', async () => {
    const { database } = await restoreOnNewPhone();

    const expected = { ...(await dumpTables(app.database)), health_days: [], sleep_segments: [] };
    expect(await dumpTables(database)).toEqual(expected);
  });

  it('has no calendar or health connection', async () => {
    await updateSettings(app.database, { calendarSync: true, calendarId: '7', healthSync: true });
    await app.database.insert(calendarEvents).values({ visitId: 'a', start: 1, end: 2 });
    await snapshots.prepare();

    const { database } = await restoreOnNewPhone();

    const expected = { calendarSync: false, calendarId: null, healthSync: false };
    expect(await getSettings(database)).toMatchObject(expected);
    expect(await database.select().from(calendarEvents)).toEqual([]);
  });

  it('ends the open visit at the time of the snapshot', async () => {
    await addVisit(app.database, await addPlace(app.database), { start: '18:00' });
    await snapshots.prepare();

    const { database } = await restoreOnNewPhone();

    expect(await findOpenVisit(database)).toBeUndefined();
    expect((await listVisits(database))[2].end).toBe(parseTime('20:00'));
  });

  it('uses the previous generation when the newest is incomplete', async () => {
    await fileSystem.writeText(`${fileSystem.backupDirectory}/snapshot-2-0.zip`, 'PK');

    const { database } = await restoreOnNewPhone();

    expect(await listVisits(database)).toHaveLength(2);
  });

  it.each([
    ['truncated', zip => zip.slice(0, 500)],
    ['not a database', () => zipSync({ [SNAPSHOT_ENTRY_PATH]: strToU8('text'.repeat(500)) })],
    ['an empty file', () => zipSync({ [SNAPSHOT_ENTRY_PATH]: new Uint8Array() })],
    ['without a database', () => zipSync({ 'other.txt': strToU8('text') })],
    ['corrupt', zip => editZip(zip, entries => entries[SNAPSHOT_ENTRY_PATH].fill(7, 8192, 20_000))],
  ])('starts empty and keeps a snapshot that is %s', async (_description, damage) => {
    await replaceSnapshot(damage);

    const { database, storage, phone } = await restoreOnNewPhone();

    const { rejectedPath } = await storage.snapshots.getStatus();
    expect(await phone.fileSystem.exists(rejectedPath)).toBe(true);
    expect(await listVisits(database)).toEqual([]);
  });

  it('creates no database while the snapshot is from a newer version', async () => {
    await replaceSnapshot(async zip => {
      const connection = new (await initSqlJs()).Database(unzipSync(zip)[SNAPSHOT_ENTRY_PATH]);
      connection.run('pragma user_version = 999');
      return zipSync({ [SNAPSHOT_ENTRY_PATH]: connection.export() });
    });
    const phone = await createPhoneFromBackup(app.phone);

    await expect(startServices(phone)).rejects.toThrow(NewerDatabaseError);

    expect(await phone.databaseFiles.hasLiveDatabase()).toBe(false);
  });
});

it('never restores over an existing database', async () => {
  await chooseCloud();
  await app.database.update(visits).set({ note: 'Newer' });

  const { database } = await startServices(app.phone);

  expect((await listVisits(database))[0].note).toBe('Newer');
});
