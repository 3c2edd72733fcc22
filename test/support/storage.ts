import { sql } from 'drizzle-orm';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createTrip } from '@/db/repositories/trips';
import * as schema from '@/db/schema';
import { createId } from '@/lib/create-id';
import { getPhotoDirectory, getPhotoPath } from '@/lib/journal/photo-paths';
import { getTagNameKey } from '@/lib/labels/tags';
import { createI18n } from '@/locales/create-i18n';
import { createRuntime } from '@/runtime/runtime';
import { importBundle } from '@/services/bundle/import-bundle';
import { readBundle } from '@/services/bundle/read-bundle';
import { addPlace, addVisit } from './history';
import { createTestPhone } from './phone';
import { TEST_DAY } from './samples';

const PICKED_PATH = '/cache/picked/file';

/** The services on `phone`, or on a new one, as the app opens them but without a screen. */
export async function startServices(existingPhone) {
  const phone = existingPhone ?? (await createTestPhone({ time: '20:00' }));
  return { phone, ...(await createRuntime(phone, createI18n()).getServices()) };
}

export async function startServicesWithHistory() {
  const app = await startServices();
  await addSampleHistory(app.database, app.phone);
  return app;
}

/** Home from 07:00 to 08:00, a walk, and a tagged office visit until 17:00; a travelogue; health. */
export async function addSampleHistory(database, phone) {
  const home = await addPlace(database);
  const office = await addPlace(database, { eastM: 1400, name: 'Office' });
  const from = await addVisit(database, home, { start: '07:00', end: '08:00' });
  const to = await addVisit(database, office, { start: '08:20', end: '17:00', note: 'Launch day' });
  await addTrip(database, [home, office], from, to);
  const tagId = await addTag(database, 'Sam');
  await database.insert(schema.visitTags).values({ visitId: to.id, tagId });
  await addTravelogue(database, phone, { title: 'Winter', photos: [strToU8('photo')], visit: to });
  await database.insert(schema.healthDays).values({ date: TEST_DAY, steps: 8000 });
  await database
    .insert(schema.sleepSegments)
    .values({ id: 'night-segment', start: 1, end: 2, stage: 'deep', date: TEST_DAY });
}

export function addTrip(database, points, from, to, fields = {}) {
  return createTrip(database, {
    start: from.end,
    end: to.start,
    startOffsetMin: from.endOffsetMin,
    endOffsetMin: to.startOffsetMin,
    fromVisitId: from.id,
    toVisitId: to.id,
    distanceM: 1400,
    automaticTransport: 'walking',
    path: [{ isRecorded: true, points }],
    ...fields,
  });
}

export async function addTag(database, name, kind = 'person') {
  const tag = { id: createId(), name, nameKey: getTagNameKey(name), kind, color: '#3F7FE0' };
  await database.insert(schema.tags).values(tag);
  return tag.id;
}

/** The first of `photos` (byte arrays) is also the cover. */
export async function addTravelogue(database, { fileSystem }, { title, photos, visit, text = '' }) {
  const travelogueId = createId();
  const photoNames = photos.map(() => `${createId()}.jpg`);
  await database.insert(schema.travelogues).values({
    id: travelogueId,
    title,
    from: TEST_DAY,
    to: TEST_DAY,
    coverUri: photoNames[0],
    updatedAt: 1,
  });
  const blocks = [
    { type: 'text', text },
    { type: 'visit', visitId: visit.id },
    ...photoNames.map(photoUri => ({ type: 'photo', photoUri, photoAspectRatio: 4 / 3 })),
  ];
  await database
    .insert(schema.travelogueBlocks)
    .values(blocks.map((block, order) => ({ id: createId(), travelogueId, order, ...block })));
  for (const [index, name] of photoNames.entries())
    await fileSystem.writeBytes(getPhotoPath(fileSystem, name), photos[index]);
}

export async function exportZip({ storage, phone }) {
  return phone.fileSystem.readBytes(await storage.exportBundle());
}

export async function importZip({ database, phone }, bytes) {
  phone.fileSystem.files.set(PICKED_PATH, bytes);
  return importBundle(database, phone, await readBundle(phone, PICKED_PATH));
}

/** `edit` changes the entries, an object of byte arrays by path, in place. */
export function editZip(bytes, edit) {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries);
}

export function editZipJson(bytes, path, edit) {
  return editZip(bytes, entries => {
    const json = JSON.parse(strFromU8(entries[path]));
    edit(json);
    entries[path] = strToU8(JSON.stringify(json));
  });
}

/** Every row of every table, by table name, in an order that does not depend on insertion. */
export async function dumpTables(database) {
  const names = await database.values(
    sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'`,
  );
  const tables = {};
  for (const [name] of names) {
    const rows = await database.values(sql`select * from ${sql.identifier(name)}`);
    tables[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  return tables;
}

export function dumpPhotos({ fileSystem }) {
  const photos = [...fileSystem.files].filter(([path]) =>
    path.startsWith(getPhotoDirectory(fileSystem)),
  );
  return Object.fromEntries(photos.map(([path, bytes]) => [path, [...bytes]]));
}

/** A new phone on which the platform has restored the backup of `oldPhone`. */
export async function createPhoneFromBackup(oldPhone) {
  const phone = await createTestPhone({ time: '48:00' });
  for (const [path, bytes] of oldPhone.fileSystem.files) {
    if (path.startsWith(phone.fileSystem.backupDirectory)) phone.fileSystem.files.set(path, bytes);
  }
  return phone;
}

/**
 * Wraps `phone` so that a file, zip or SQL call fails on request. In `runFailingAt` one
 * call fails; with `isPermanent` every later one fails too, as if the process had been killed.
 */
export function injectStepFailures(phone) {
  let failure = null;
  const wrapCall =
    call =>
    async (...parameters) => {
      // SQLite rolls back by itself after a crash.
      if (failure !== null && parameters[0] !== 'rollback') {
        const remainingCount = failure.remainingCount--;
        if (remainingCount === 0 || (remainingCount < 0 && failure.isPermanent))
          throw new Error('injected failure');
      }
      return call(...parameters);
    };
  const wrapCalls = object =>
    Object.fromEntries(
      Object.entries(object).map(([name, value]) => [
        name,
        typeof value === 'function' ? wrapCall(value) : value,
      ]),
    );
  const wrapOpener = open => wrapCall(async path => wrapCalls(await open(path)));
  return {
    phone: {
      ...phone,
      openSqlDriver: wrapOpener(phone.openSqlDriver),
      fileSystem: wrapCalls(phone.fileSystem),
      archiver: wrapCalls(phone.archiver),
      databaseFiles: {
        ...wrapCalls(phone.databaseFiles),
        openFile: wrapOpener(phone.databaseFiles.openFile),
      },
    },
    /** Runs `operation` with the failure armed. `hasFailed` says whether that step was reached. */
    async runFailingAt(stepIndex, isPermanent, operation) {
      failure = { remainingCount: stepIndex, isPermanent };
      const isRejected = await operation().then(
        () => false,
        () => true,
      );
      const hasFailed = failure.remainingCount < 0;
      failure = null;
      return { hasFailed, isRejected };
    },
  };
}
