import { listVisits } from '@/db/repositories/visits';
import { deleteAllData } from '@/runtime/delete-all-data';
import { addPlace, addVisit } from '../../support/history';
import { createTestPhone } from '../../support/phone';
import {
  addSampleHistory,
  createPhoneFromBackup,
  dumpPhotos,
  dumpTables,
  exportZip,
  importZip,
  injectStepFailures,
  startServices,
  startServicesWithHistory,
} from '../../support/storage';

/** Calls `runStep` with 0, 1, 2… until it resolves with false, and returns the number of steps. */
async function forEachStep(runStep) {
  let stepIndex = 0;
  while (await runStep(stepIndex)) stepIndex += 1;
  return stepIndex;
}

async function startFailingServices() {
  const { phone, runFailingAt } = injectStepFailures(await createTestPhone({ time: '20:00' }));
  return { ...(await startServices(phone)), runFailingAt };
}

async function chooseCloud({ storage }) {
  await storage.snapshots.setMode('cloud');
  await storage.snapshots.prepareIfDue();
}

describe.each([
  ['one failed call', false],
  ['a killed process', true],
])('%s at each step', (_description, isPermanent) => {
  it('leaves an import either complete or without effect, and a retry completes it', async () => {
    const zip = await exportZip(await startServicesWithHistory());
    const reference = await startServices();
    await importZip(reference, zip);
    const imported = await dumpTables(reference.database);

    const stepCount = await forEachStep(async stepIndex => {
      const app = await startFailingServices();
      const original = await dumpTables(app.database);

      const result = await app.runFailingAt(stepIndex, isPermanent, () => importZip(app, zip));

      expect(await dumpTables(app.database)).toEqual(result.isRejected ? original : imported);
      await importZip(app, zip);
      expect(await dumpTables(app.database)).toEqual(imported);
      expect(dumpPhotos(app.phone)).toEqual(dumpPhotos(reference.phone));
      return result.hasFailed;
    });

    expect(stepCount).toBeGreaterThan(50);
  }, 180_000);

  it('leaves the history intact and a restorable snapshot while preparing one', async () => {
    const app = await startFailingServices();
    await addSampleHistory(app.database, app.phone);
    await chooseCloud(app);
    await addVisit(app.database, await addPlace(app.database), { start: '18:00', end: '19:00' });
    const expected = await dumpTables(app.database);

    const stepCount = await forEachStep(async stepIndex => {
      const result = await app.runFailingAt(stepIndex, isPermanent, app.storage.snapshots.prepare);

      const restored = await startServices(await createPhoneFromBackup(app.phone));
      expect([2, 3]).toContain((await listVisits(restored.database)).length);
      expect(await dumpTables(app.database)).toEqual(expected);
      return result.hasFailed;
    });

    expect(stepCount).toBeGreaterThan(20);
  });

  it('lets the next start-up complete a restore', async () => {
    const source = await startServicesWithHistory();
    await chooseCloud(source);
    const expected = await listVisits(source.database);

    const stepCount = await forEachStep(async stepIndex => {
      const { phone, runFailingAt } = injectStepFailures(await createPhoneFromBackup(source.phone));

      const result = await runFailingAt(stepIndex, isPermanent, () => startServices(phone));

      expect(await listVisits((await startServices(phone)).database)).toEqual(expected);
      return result.hasFailed;
    });

    expect(stepCount).toBeGreaterThan(10);
  });

  it('lets a second attempt complete the deletion of all data', async () => {
    const expected = await dumpTables((await startServices()).database);

    const stepCount = await forEachStep(async stepIndex => {
      const app = await startFailingServices();
      await addSampleHistory(app.database, app.phone);
      const deleteData = () => deleteAllData(app, app.phone);

      const result = await app.runFailingAt(stepIndex, isPermanent, deleteData);
      if (result.isRejected) await deleteData();

      expect(await dumpTables(app.database)).toEqual(expected);
      expect(dumpPhotos(app.phone)).toEqual({});
      return result.hasFailed;
    });

    expect(stepCount).toBeGreaterThan(20);
  });
});
