import { createPlace } from '@/db/repositories/places';
import { createVisit } from '@/db/repositories/visits';
import { createCoordinate, parseTime, TEST_TIME_ZONE } from './samples';

/** Stores a named place `eastM` from the origin, or at `lat` and `lon`. */
export function addPlace(database, { eastM = 0, ...fields } = {}) {
  const place = {
    ...createCoordinate(eastM),
    name: 'Home',
    lookupStatus: 'done',
    createdAt: parseTime('00:00'),
    ...fields,
  };
  return database.runTransaction(transaction => createPlace(transaction, place, TEST_TIME_ZONE));
}

/** Stores a visit. `start` and `end` are `parseTime` strings or instants; no `end` leaves it open. */
export function addVisit(database, place, { start, end = null, ...fields }) {
  const toInstant = time => (typeof time === 'string' ? parseTime(time) : time);
  const visit = { start: toInstant(start), end: toInstant(end), source: 'auto', ...fields };
  return database.runTransaction(transaction => createVisit(transaction, place, visit));
}
