import { getPlace } from '@/db/repositories/places';
import { createTrip, listTrips } from '@/db/repositories/trips';
import { listVisits } from '@/db/repositories/visits';
import { getDistanceM } from '@/lib/geo/coordinate';
import { saveVisit } from '@/services/editing/save-visit';
import { saveTag } from '@/services/library/tags';
import { addPlace, addVisit } from './history';
import { openTestDatabase } from './phone';
import { parseTime } from './samples';

export const NOW = parseTime('20:00');

/** Stores a straight walk between two visits. Returns its id. */
export function addTrip(database, from, to, fields = {}) {
  return database.runTransaction(async transaction => {
    const points = [
      await getPlace(transaction, from.placeId),
      await getPlace(transaction, to.placeId),
    ];
    return createTrip(transaction, {
      start: from.end,
      end: to.start,
      startOffsetMin: 0,
      endOffsetMin: 0,
      fromVisitId: from.id,
      toVisitId: to.id,
      distanceM: Math.round(getDistanceM(points[0], points[1])),
      automaticTransport: 'walking',
      path: [{ isRecorded: true, points }],
      ...fields,
    });
  });
}

export function addTag(database, name) {
  return database.runTransaction(transaction =>
    saveTag(transaction, { name, kind: 'general', color: '#3F7FE0' }),
  );
}

/** Home 07:00–08:00, Cafe 08:15–09:00 and Office 09:15–12:00, 1 km apart, with walks between. */
export async function seedMorning(database, { homeFields = {}, cafeFields = {} } = {}) {
  const places = {
    home: await addPlace(database),
    cafe: await addPlace(database, { name: 'Cafe', eastM: 1000 }),
    office: await addPlace(database, { name: 'Office', eastM: 2000 }),
  };
  const home = await addVisit(database, places.home, {
    start: '07:00',
    end: '08:00',
    ...homeFields,
  });
  const cafe = await addVisit(database, places.cafe, {
    start: '08:15',
    end: '09:00',
    ...cafeFields,
  });
  const office = await addVisit(database, places.office, { start: '09:15', end: '12:00' });
  await addTrip(database, home, cafe);
  await addTrip(database, cafe, office);
  return { database, places, home, cafe, office };
}

export async function createMorning(options) {
  return seedMorning(await openTestDatabase(), options);
}

/** Runs an editing service in a transaction, as the app does. */
export function runEdit(database, service, ...args) {
  return database.runTransaction(transaction => service(transaction, ...args));
}

/** Saves `changes`, confirming the trim prompt if there is one. */
export async function saveAndConfirm(database, visitId, changes, now = NOW) {
  const result = await runEdit(database, saveVisit, { visitId, changes }, now);
  if (result.status !== 'needsConfirmation') return result;
  return runEdit(database, saveVisit, { visitId, changes, confirmedImpact: result.impact }, now);
}

export async function findVisit(database, id) {
  return (await listVisits(database)).find(visit => visit.id === id);
}

/** One line for each visit and trip, such as `Cafe 08:15–09:00` and `Cafe → Office 09:00–09:15`. */
export async function describeHistory(database) {
  const visits = await listVisits(database);
  const names = new Map([[null, '?']]);
  for (const visit of visits)
    names.set(visit.id, (await getPlace(database, visit.placeId)).name ?? 'Unnamed');
  const formatTime = time => (time === null ? '' : new Date(time).toISOString().slice(11, 16));
  return [
    ...visits.map(visit => ({ ...visit, name: names.get(visit.id) })),
    ...(await listTrips(database)).map(trip => ({
      ...trip,
      name: `${names.get(trip.fromVisitId)} → ${names.get(trip.toVisitId)}`,
    })),
  ]
    .sort((left, right) => left.start - right.start)
    .map(({ name, start, end }) => `${name} ${formatTime(start)}–${formatTime(end)}`);
}
