import { listTrips } from '@/db/repositories/trips';
import { listVisits } from '@/db/repositories/visits';
import { importHistory } from '@/services/history-import/import-history';
import { createTestPhone, openTestDatabase } from './phone';
import { createCoordinate, parseTime } from './samples';

export function formatTime(time) {
  return new Date(typeof time === 'string' ? parseTime(time) : time).toISOString();
}

export function formatLatLng(eastM, northM = 0) {
  const { lat, lon } = createCoordinate(eastM, northM);
  return `${lat.toFixed(7)}°, ${lon.toFixed(7)}°`;
}

/** A segment in Android's shape. `fields` go into its `topCandidate`. */
export function createGoogleVisit(start, end, { eastM = 0, hierarchyLevel = 0, ...fields } = {}) {
  const placeLocation = { latLng: formatLatLng(eastM) };
  return {
    startTime: formatTime(start),
    endTime: formatTime(end),
    visit: { hierarchyLevel, topCandidate: { placeId: `place${eastM}`, placeLocation, ...fields } },
  };
}

export function createGoogleActivity(
  start,
  end,
  { fromM = 0, toM = 1400, type = 'WALKING', ...fields } = {},
) {
  return {
    startTime: formatTime(start),
    endTime: formatTime(end),
    activity: {
      start: { latLng: formatLatLng(fromM) },
      end: { latLng: formatLatLng(toM) },
      topCandidate: { type },
      ...fields,
    },
  };
}

/** `points` are `[time, eastM, northM]`. */
export function createGooglePath(points) {
  return {
    startTime: formatTime(points[0][0]),
    timelinePath: points.map(([time, eastM, northM]) => ({
      point: formatLatLng(eastM, northM),
      time: formatTime(time),
    })),
  };
}

/** Home from 07:00, an office 1.4 km east from 08:20, and home again from 17:20 to 19:00. */
export function createGoogleCommute() {
  return [
    createGoogleVisit('07:00', '08:00'),
    createGoogleActivity('08:00', '08:20'),
    createGoogleVisit('08:20', '17:00', { eastM: 1400 }),
    createGoogleActivity('17:00', '17:20', { fromM: 1400, toM: 0 }),
    createGoogleVisit('17:20', '19:00'),
  ];
}

export function formatAndroidExport(semanticSegments, extras = {}) {
  return JSON.stringify({ semanticSegments, ...extras }, null, 2);
}

/** GPX 1.1 with one `trkseg` for each list of samples. */
export function formatGpx(...segments) {
  const formatPoint = ({ lat, lon, ts }) =>
    `<trkpt lat="${lat}" lon="${lon}">${ts === null ? '' : `<time>${formatTime(ts)}</time>`}</trkpt>`;
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk>',
    ...segments.flatMap(samples => ['<trkseg>', ...samples.map(formatPoint), '</trkseg>']),
    '</trk></gpx>',
  ].join('\n');
}

/** The real importer, by default on a new phone whose clock is ten days after `TEST_DAY`. */
export async function createTestImporter(existingPhone) {
  const phone = existingPhone ?? (await createTestPhone({ time: '240:00' }));
  const database = await openTestDatabase(phone);
  return {
    phone,
    database,
    /** `content` is text or bytes. Resolves with the summary and all stored visits and trips. */
    async importFile(content, options) {
      const path = `${phone.fileSystem.cacheDirectory}/picked-file`;
      await phone.fileSystem.writeBytes(path, Uint8Array.from(Buffer.from(content)));
      const summary = await importHistory(database, phone, path, options);
      return { summary, visits: await listVisits(database), trips: await listTrips(database) };
    },
    /** Every row of every table. */
    dumpDatabase() {
      const [tables] = phone.connection.exec("select name from sqlite_schema where type = 'table'");
      return tables.values.map(([name]) => phone.connection.exec(`select * from ${name}`));
    },
  };
}

export async function importOnNewPhone(content) {
  const importer = await createTestImporter();
  return { ...importer, ...(await importer.importFile(content)) };
}

/** Each record as `HH:MM-HH:MM` in UTC. */
export function listSpans(records) {
  return records.map(({ start, end }) =>
    [start, end].map(time => formatTime(time).slice(11, 16)).join('-'),
  );
}
