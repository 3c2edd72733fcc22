import { readFileSync } from 'node:fs';
import { zipSync } from 'fflate';
import { listTrips } from '@/db/repositories/trips';
import { listVisits } from '@/db/repositories/visits';
import { healthDays, places, travelogueBlocks, visitTags } from '@/db/schema';
import { decodePath } from '@/lib/geo/path';
import { createTestPhone } from '../../support/phone';
import { parseTime } from '../../support/samples';
import { dumpPhotos, importZip, startServices } from '../../support/storage';

// Users' phones hold these formats. If a test here fails, fix the code and keep the fixtures.

const readFixture = name => Uint8Array.from(readFileSync(`test/fixtures/format-v1/${name}`));

async function openAsDatabase() {
  const phone = await createTestPhone({ time: '20:00' });
  await phone.fileSystem.writeBytes('/fixture.sqlite', readFixture('database.sqlite'));
  await phone.databaseFiles.installLiveDatabase('/fixture.sqlite');
  return startServices(phone);
}

async function openAsSnapshot() {
  const phone = await createTestPhone({ time: '20:00' });
  const zip = zipSync({ 'roamleaf.sqlite': readFixture('database.sqlite') });
  await phone.fileSystem.writeBytes(`/backup/snapshot-1-${parseTime('19:00')}.zip`, zip);
  return startServices(phone);
}

async function openAsBundle() {
  const app = await startServices();
  await importZip(app, readFixture('bundle.zip'));
  return app;
}

describe.each([
  ['database', openAsDatabase],
  ['snapshot', openAsSnapshot],
  ['bundle', openAsBundle],
])('a version 1 %s', (_format, openFixture) => {
  let database;

  beforeAll(async () => ({ database } = await openFixture()));

  it('has its places', async () => {
    const expected = [{ name: 'Home' }, { name: 'Café Zoë', countryCode: 'GB' }];
    expect(await database.select().from(places)).toMatchObject(expected);
  });

  it('has its live visits', async () => {
    expect(await listVisits(database)).toMatchObject([
      { start: parseTime('07:00'), end: parseTime('08:00') },
      { start: parseTime('08:20'), note: 'Flat white ☕', rating: 5 },
      { start: parseTime('18:00') },
    ]);
  });

  it('has its tagged visit', async () => {
    const [, visit] = await listVisits(database);

    expect(await database.select().from(visitTags)).toMatchObject([{ visitId: visit.id }]);
  });

  it('has the route of its trip', async () => {
    const [trip] = await listTrips(database);

    expect(decodePath(trip.pathJson)[0].points[1]).toEqual({ lat: 51.5114, lon: -0.1108 });
  });

  it('has the blocks of its travelogue', async () => {
    const expected = [{ text: 'It rained all morning.' }, { type: 'visit' }, { type: 'photo' }];
    expect(await database.select().from(travelogueBlocks)).toMatchObject(expected);
  });

  it('has its health data', async () => {
    expect(await database.select().from(healthDays)).toMatchObject([{ steps: 8421 }]);
  });
});

it('a version 1 bundle has its photo', async () => {
  const { phone } = await openAsBundle();

  expect(Object.keys(dumpPhotos(phone))).toEqual([
    '/data/photos/019bbc00-0000-7000-8000-000000000001.jpg',
  ]);
});
