import { eq, getTableColumns, getTableName, is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import fc from 'fast-check';
import { refreshCells } from '@/db/repositories/covered-cells';
import { insertSamples, listSamplesAfter } from '@/db/repositories/samples';
import { updateSettings } from '@/db/repositories/settings';
import * as schema from '@/db/schema';
import { createId } from '@/lib/create-id';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import { RECORD_SCHEMAS } from '@/lib/storage/bundle-records';
import { MINUTE_MS } from '@/lib/time/durations';
import { deleteAllData } from '@/runtime/delete-all-data';
import { addPlace, addVisit } from '../../support/history';
import { createSample, parseTime } from '../../support/samples';
import {
  addTag,
  addTravelogue,
  addTrip,
  dumpPhotos,
  dumpTables,
  exportZip,
  importZip,
  startServices,
  startServicesWithHistory,
} from '../../support/storage';

const text = (maxLength, minLength = 0) =>
  fc.oneof(
    fc.string({ minLength, maxLength }),
    fc.string({ unit: 'grapheme-composite', minLength, maxLength }),
    fc.constantFrom(`'); drop table visits; --`, '"\\\n\t', '👩‍👩‍👧', 'null', '007'),
  );

const histories = fc.record({
  homeName: text(20, 1),
  activityName: text(20, 1).map(name => `My ${name}`),
  tagName: text(20, 1).map(name => `#${name}`),
  distanceUnit: fc.constantFrom(null, 'km', 'mi'),
  weatherLookup: fc.boolean(),
  steps: fc.option(fc.nat(50_000)),
  visits: fc.array(
    fc.record({
      name: fc.option(text(30, 1)),
      eastM: fc.double({ min: -50_000, max: 50_000, noNaN: true }),
      durationMin: fc.integer({ min: 1, max: 60 }),
      note: text(200),
      rating: fc.option(fc.integer({ min: 1, max: 5 })),
      tempC: fc.option(fc.integer({ min: -400, max: 450 }).map(tenths => tenths / 10)),
      deleted: fc.boolean(),
      isLabelled: fc.boolean(),
    }),
    { minLength: 1, maxLength: 12 },
  ),
  travelogues: fc.array(
    fc.record({
      title: text(40, 1),
      text: text(200),
      photos: fc.array(fc.uint8Array({ maxLength: 300 }), { maxLength: 3 }),
    }),
    { maxLength: 3 },
  ),
});

async function storeVisits(database, history, labels) {
  let previous;
  let start = parseTime('00:00');
  for (const { name, eastM, durationMin, tempC, isLabelled, ...fields } of history.visits) {
    const place = await addPlace(database, { name, eastM });
    const weatherId = tempC === null ? null : createId();
    if (weatherId !== null) {
      const reading = { condition: 'rain', tempC, humidityPct: 80, windKph: 9.5, fetchedAt: start };
      await database.insert(schema.weather).values({ id: weatherId, ...reading });
    }
    const end = start + durationMin * MINUTE_MS;
    const activityId = isLabelled ? labels.activityId : STARTER_ACTIVITIES.home.id;
    const visit = await addVisit(database, place, { start, end, weatherId, activityId, ...fields });
    await refreshCells(database, [place.cellId]);
    if (isLabelled)
      await database.insert(schema.visitTags).values({ visitId: visit.id, tagId: labels.tagId });
    if (previous !== undefined && !previous.visit.deleted && !visit.deleted) {
      const { transportTagId } = labels;
      await addTrip(database, [previous.place, place], previous.visit, visit, { transportTagId });
      const [firstPlaceId, secondPlaceId] = [previous.place.id, place.id].sort();
      await database
        .insert(schema.transportRules)
        .values({ firstPlaceId, secondPlaceId, tagId: transportTagId });
    }
    previous = { place, visit };
    start = end + 10 * MINUTE_MS;
  }
  return previous.visit;
}

async function storeHistory({ database, phone }, history) {
  const { activities, widgetConfigs, healthDays, sleepSegments } = schema;
  const { distanceUnit, weatherLookup, steps } = history;
  const activityId = createId();
  await updateSettings(database, { distanceUnit, weatherLookup });
  await database
    .update(activities)
    .set({ name: history.homeName })
    .where(eq(activities.id, STARTER_ACTIVITIES.home.id));
  await database
    .insert(activities)
    .values({ id: activityId, name: history.activityName, symbol: '🧗', color: '#22A57A' });
  const tagId = await addTag(database, history.tagName);
  const transportTagId = await addTag(database, history.tagName, 'transport');
  const visit = await storeVisits(database, history, { activityId, tagId, transportTagId });
  for (const travelogue of history.travelogues)
    await addTravelogue(database, phone, { ...travelogue, visit });
  await database
    .insert(widgetConfigs)
    .values({ id: createId(), metric: 'tag', targetId: tagId, range: 'week' });
  await database.insert(healthDays).values({ date: '2026-01-13', steps, activeKcal: 412.5 });
  await database
    .insert(sleepSegments)
    .values({ id: createId(), start: 1, end: 2, stage: 'rem', date: '2026-01-13' });
}

it('gives back every record and photo after export, delete all and import', async () => {
  const property = fc.asyncProperty(histories, async history => {
    const app = await startServices();
    await storeHistory(app, history);
    const expected = [await dumpTables(app.database), dumpPhotos(app.phone)];

    const zip = await exportZip(app);
    await deleteAllData(app, app.phone);
    await importZip(app, zip);

    expect([await dumpTables(app.database), dumpPhotos(app.phone)]).toEqual(expected);
  });

  await fc.assert(property, { seed: 20270111, numRuns: 40 });
});

it('gives back a table that spans several pages', async () => {
  const source = await startServicesWithHistory();
  const days = Array.from({ length: 1001 }, (_, index) => ({
    date: new Date(Date.UTC(2020, 0, index + 1)).toISOString().slice(0, 10),
    steps: index,
  }));
  await source.database.insert(schema.healthDays).values(days);
  const target = await startServices();

  await importZip(target, await exportZip(source));

  expect(await dumpTables(target.database)).toEqual(await dumpTables(source.database));
});

describe('location samples', () => {
  const sample = { uuid: 'sample-1', ...createSample({ time: '09:00' }) };

  async function importSample() {
    const source = await startServicesWithHistory();
    await insertSamples(source.database, [sample]);
    const target = await startServices();
    await importZip(target, await exportZip(source));
    return target.database;
  }

  it('come back', async () => {
    const database = await importSample();

    expect(await database.select().from(schema.locationSamples)).toMatchObject([sample]);
  });

  it('are not detected again, while later ones are', async () => {
    const database = await importSample();

    await insertSamples(database, [{ uuid: 'sample-2', ...createSample({ time: '19:00' }) }]);

    expect(await listSamplesAfter(database, 0, 10)).toMatchObject([{ ts: parseTime('19:00') }]);
  });
});

it('leaves out only the tables and columns that are derived or belong to one phone', () => {
  const omitted = Object.entries(schema)
    .filter(([, table]) => is(table, SQLiteTable))
    .flatMap(([kind, table]) => {
      if (!(kind in RECORD_SCHEMAS)) return [getTableName(table)];
      const fields = Object.keys(getTableColumns(table));
      return fields
        .filter(field => !(field in RECORD_SCHEMAS[kind].shape))
        .map(field => `${kind}.${field}`);
    });

  expect(omitted.sort()).toEqual([
    'activities.isDefault',
    'calendar_changes',
    'calendar_events',
    'calendar_periods',
    'covered_cells',
    'detector_state',
    'locationSamples.id',
    'places.lookupAttemptCount',
    'settings.calendarId',
    'settings.calendarNotice',
    'settings.calendarSync',
    'settings.healthSync',
    'settings.id',
    'settings.isRecordingPaused',
    'settings.lastScoreTableAt',
    'settings.storageMode',
    'shortcut_commands',
    'tags.builtInTransport',
    'tags.nameKey',
    'visits.weatherAttemptCount',
  ]);
});
