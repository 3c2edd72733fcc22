import { BYTES_PER_MB, MAXIMUM_FILE_MB, MAXIMUM_RECORD_MB } from '@/lib/history-import/limits';
import { HOUR_MS } from '@/lib/time/durations';
import {
  createGoogleCommute,
  createGoogleVisit,
  createTestImporter,
  formatAndroidExport,
  formatGpx,
  importOnNewPhone,
} from '../../support/import-files';
import { createJourney, parseTime } from '../../support/samples';

const WALK = createJourney({ time: '08:00', fromM: 0, toM: 1400 });
const GOOGLE_EXPORT = formatAndroidExport(createGoogleCommute());
const GPX = formatGpx(WALK);

describe('encodings', () => {
  it.each([
    ['a Google export', GOOGLE_EXPORT, 2],
    ['GPX', GPX, 1],
  ])('reads %s with a BOM and CRLF line ends', async (_, text, tripCount) => {
    const { trips } = await importOnNewPhone(`\uFEFF${text}\n`.replaceAll('\n', '\r\n'));

    expect(trips).toHaveLength(tripCount);
  });

  it.each([
    ['an invalid UTF-8 byte', Buffer.from(GOOGLE_EXPORT, 'latin1')],
    ['an escape', GOOGLE_EXPORT.replaceAll('°', '\\u00b0')],
    ['absent', GOOGLE_EXPORT.replaceAll('°', '')],
  ])('reads coordinates whose degree sign is %s', async (_, content) => {
    const { visits } = await importOnNewPhone(content);

    expect(visits).toHaveLength(3);
  });

  it('reads a file of many chunks and batches whole', async () => {
    const segments = Array.from({ length: 450 }, (_, index) => {
      const end = parseTime('00:00') - index * HOUR_MS;
      return createGoogleVisit(end - HOUR_MS, end);
    });

    const { visits } = await importOnNewPhone(formatAndroidExport(segments));

    expect(visits).toHaveLength(450);
  });
});

describe('refusals', () => {
  it.each([
    ['empty', 'no bytes', ''],
    ['empty', 'only white space', '\uFEFF \n'],
    ['unrecognized', 'CSV', 'lat,lon\n1,2'],
    ['unrecognized', 'GeoJSON', '{"type":"FeatureCollection","features":[]}'],
    ['unrecognized', 'a list of other objects', '[{"lat":1}]'],
    ['unrecognized', 'KML', '<kml><Document/></kml>'],
    ['unrecognized', 'deeply nested JSON', '['.repeat(100_000)],
    ['olderTakeout', 'timelineObjects', '{"timelineObjects":[{"placeVisit":{}}]}'],
    ['olderTakeout', 'locations', '{"locations":[]}'],
    ['olderTakeout', 'timelineEdits', '{"timelineEdits":[]}'],
    ['olderTakeout', 'deviceSettings', '{"createdTime":"","deviceSettings":[]}'],
    ['truncated', 'half a Google export', GOOGLE_EXPORT.slice(0, 900)],
    ['truncated', 'a Google export without its last brace', GOOGLE_EXPORT.slice(0, -1)],
    ['truncated', 'half a GPX file', GPX.slice(0, 900)],
    ['malformed', 'a missing comma', GOOGLE_EXPORT.replace('},', '}')],
    ['malformed', 'a mismatched tag', GPX.replace('</trkseg>', '</seg>')],
    ['noRecords', 'an Android export without segments', formatAndroidExport([])],
    ['noRecords', 'an iOS export without segments', '[]'],
    [
      'noTimedPoints',
      'a track without times',
      formatGpx(WALK.map(point => ({ ...point, ts: null }))),
    ],
    ['implausibleDates', 'a track dated 1970', formatGpx(WALK.map(point => ({ ...point, ts: 0 })))],
    ['tooShort', 'a walk of 50 m', formatGpx(WALK.slice(0, 2))],
  ])('refuses as %s: %s', async (reason, _, content) => {
    const importer = await createTestImporter();
    const before = importer.dumpDatabase();

    await expect(importer.importFile(content)).rejects.toMatchObject({ reason });

    expect(importer.dumpDatabase()).toEqual(before);
  });

  it('refuses a file over the size limit after one read', async () => {
    const importer = await createTestImporter();
    const { fileSystem } = importer.phone;
    fileSystem.getSize = async () => MAXIMUM_FILE_MB * BYTES_PER_MB + 1;
    const readBytes = jest.spyOn(fileSystem, 'readBytes');

    await expect(importer.importFile(GPX)).rejects.toMatchObject({ reason: 'tooLarge' });

    expect(readBytes).toHaveBeenCalledTimes(1);
  });

  it('refuses a record over the size limit', async () => {
    const comment = `<!--${'x'.repeat((MAXIMUM_RECORD_MB + 1) * BYTES_PER_MB)}-->`;

    const result = importOnNewPhone(GPX.replace('</trkseg>', `${comment}</trkseg>`));

    await expect(result).rejects.toMatchObject({ reason: 'recordTooLarge' });
  });
});
