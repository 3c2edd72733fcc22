import { createTrip } from '@/db/repositories/trips';
import { coveredCells, visitTags } from '@/db/schema';
import { PALETTE } from '@/lib/theme/colors';
import { saveActivity } from '@/services/library/activities';
import { saveTag } from '@/services/library/tags';
import { createCoordinate, parseTime } from './samples';

export function addTag(database, name, fields = {}) {
  const draft = { name, kind: 'general', color: PALETTE.blue, ...fields };
  return database.runTransaction(transaction => saveTag(transaction, draft));
}

export function addActivity(database, name, fields = {}) {
  const draft = { name, symbol: '🧗', color: PALETTE.green, ...fields };
  return database.runTransaction(transaction => saveActivity(transaction, draft));
}

export async function tagVisit(database, visit, tag) {
  await database.insert(visitTags).values({ visitId: visit.id, tagId: tag.id });
}

/** Stores a recorded trip eastwards from the origin. */
export function addTrip(database, { start = '08:00', end = '09:00', distanceM = 2000, ...fields }) {
  return createTrip(database, {
    start: parseTime(start),
    end: parseTime(end),
    startOffsetMin: 0,
    endOffsetMin: 0,
    fromVisitId: null,
    toVisitId: null,
    distanceM,
    automaticTransport: 'cycling',
    path: [{ isRecorded: true, points: [createCoordinate(0), createCoordinate(distanceM)] }],
    ...fields,
  });
}

export function listCoveredCells(database) {
  return database.select().from(coveredCells).orderBy(coveredCells.cellId);
}
