import { count, max, min } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { countRows, hasHistory, listPhotoNames } from '@/db/repositories/records';
import { isLiveVisit } from '@/db/repositories/visits';
import { visits } from '@/db/schema';
import type { DataContents } from '@/lib/storage/contents';
import type { Bundle } from './read-bundle';

export async function describeStoredData(database: Queryable): Promise<DataContents> {
  const totals = await database
    .select({ visitCount: count(), start: min(visits.start), end: max(visits.start) })
    .from(visits)
    .where(isLiveVisit)
    .get();
  const { visitCount = 0, start = null, end = null } = totals ?? {};
  const healthRecordCount =
    (await countRows(database, 'healthDays')) + (await countRows(database, 'sleepSegments'));
  return {
    visitCount,
    tripCount: await countRows(database, 'trips'),
    travelogueCount: await countRows(database, 'travelogues'),
    photoCount: (await listPhotoNames(database)).length,
    visitRange: start === null || end === null ? null : { start, end },
    isEmpty: healthRecordCount === 0 && !(await hasHistory(database)),
  };
}

export function describeBundle({ records, photos }: Bundle): DataContents {
  const starts = records.visits
    .filter(visit => !visit.deleted)
    .map(visit => visit.start)
    .sort((left, right) => left - right);
  const [start, end] = [starts[0], starts[starts.length - 1]];
  return {
    visitCount: starts.length,
    tripCount: records.trips.length,
    travelogueCount: records.travelogues.length,
    photoCount: photos.length,
    visitRange: start === undefined || end === undefined ? null : { start, end },
    isEmpty: false,
  };
}
