import { strFromU8 } from 'fflate';
import { listVisits } from '@/db/repositories/visits';
import { deleteAllData } from '@/runtime/delete-all-data';
import { createCommute, createSample } from '../../support/samples';
import { dumpTables, startServices, startServicesWithHistory } from '../../support/storage';

let app, phone;

beforeEach(async () => {
  app = await startServicesWithHistory();
  ({ phone } = app);
  phone.locationSource.setAccess({ permission: 'always' });
  await app.recorder.refresh();
  await app.recorder.processQueue();
});

it('leaves the tables of a new install', async () => {
  await deleteAllData(app, phone);

  const newInstall = await startServices();
  expect(await dumpTables(app.database)).toEqual(await dumpTables(newInstall.database));
});

it('leaves no deleted text in the database file', async () => {
  await deleteAllData(app, phone);

  expect(strFromU8(phone.connection.export(), true)).not.toMatch(/Launch day|Office|Winter/);
});

it('removes photos, snapshots and cached exports', async () => {
  await app.storage.snapshots.setMode('cloud');
  await app.storage.exportBundle();
  await phone.fileSystem.writeText('/cache/travelogues/Winter.pdf', 'pdf');

  await deleteAllData(app, phone);

  expect([...phone.fileSystem.files.keys()]).toEqual([]);
});

it('removes the preferences', async () => {
  await phone.preferences.setItem('hasCompletedOnboarding', 'true');

  await deleteAllData(app, phone);

  expect(await phone.preferences.getItem('hasCompletedOnboarding')).toBeNull();
});

it('stops the location source', async () => {
  await deleteAllData(app, phone);

  expect(phone.locationSource.isRunning()).toBe(false);
});

it('empties the location queue', async () => {
  phone.locationSource.deliver([createSample({ time: '19:00' })]);

  await deleteAllData(app, phone);

  expect(await phone.locationSource.readQueue(10)).toEqual([]);
});

it('leaves no visit from a detection that was in progress', async () => {
  phone.locationSource.deliver(createCommute());

  await Promise.all([app.recorder.processQueue(), deleteAllData(app, phone)]);
  await app.recorder.processQueue();

  expect(await listVisits(app.database)).toEqual([]);
});

it('resumes recording after a failure', async () => {
  jest.spyOn(phone.fileSystem, 'remove').mockRejectedValueOnce(new Error('I/O error'));

  await expect(deleteAllData(app, phone)).rejects.toThrow('I/O error');

  expect(phone.locationSource.isRunning()).toBe(true);
});
