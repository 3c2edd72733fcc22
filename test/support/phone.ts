import initSqlJs from 'sql.js';
import { openDatabase } from '@/db/open-database';
import { createRecorder } from '@/location/recorder';
import { createFakeDependencies } from '../../dev/fakes/dependencies';
import { ORIGIN, parseTime, TEST_TIME_ZONE } from './samples';

/** A fake phone at `ORIGIN` with an empty database file. `time` is a `parseTime` string. */
export async function createTestPhone({ time = '00:00', timeZone = TEST_TIME_ZONE } = {}) {
  const connection = new (await initSqlJs()).Database();
  const dependencies = createFakeDependencies({
    connection,
    time: parseTime(time),
    timeZone,
    position: ORIGIN,
  });
  return { ...dependencies, connection };
}

export async function openTestDatabase(phone) {
  return openDatabase(await (phone ?? (await createTestPhone())).openSqlDriver());
}

/** The real recorder on a phone with "Always". Pass the `phone` of an earlier one to restart it. */
export async function createTestRecorder(existingPhone) {
  const phone = existingPhone ?? (await createTestPhone());
  if (!existingPhone) phone.locationSource.setAccess({ permission: 'always' });
  const database = await openTestDatabase(phone);
  const recorder = createRecorder(database, phone.locationSource, phone.clock, phone.commandQueue);
  return {
    ...recorder,
    phone,
    database,
    /** Delivers `samples`, with the clock at the newest of them. */
    async ingestSamples(samples) {
      phone.clock.setTime(Math.max(phone.clock.getTime(), ...samples.map(sample => sample.ts)));
      phone.locationSource.deliver(samples);
      await recorder.processQueue();
    },
    async advanceTo(time) {
      phone.clock.setTime(parseTime(time));
      await recorder.processQueue();
    },
  };
}

/** Makes the statements for which `shouldFail(sql)` is true fail, as a full disk or a crash would. */
export function injectSqlFailures(phone, shouldFail) {
  const openSqlDriver = phone.openSqlDriver;
  phone.openSqlDriver = async () => {
    const driver = await openSqlDriver();
    return {
      ...driver,
      async executeStatement(sql, params) {
        if (sql !== 'rollback' && shouldFail(sql)) throw new Error('database or disk is full');
        return driver.executeStatement(sql, params);
      },
    };
  };
}

/** Lets pending promise chains finish. */
export function flushPromises() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
