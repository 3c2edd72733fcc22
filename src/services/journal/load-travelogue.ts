import { sql } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { listTimelineVisits } from '@/db/repositories/timeline';
import {
  type BlockRow,
  isVisitInTravelogue,
  listBlockRows,
} from '@/db/repositories/travelogue-blocks';
import { findTravelogue } from '@/db/repositories/travelogues';
import { isTripAround } from '@/db/repositories/trips';
import { isLiveVisit, isVisitAround } from '@/db/repositories/visits';
import { trips } from '@/db/schema';
import type { FileSystem } from '@/lib/interfaces/storage';
import { containsDay, getDayOfSpan } from '@/lib/journal/day-range';
import { getPhotoDirectory } from '@/lib/journal/photo-paths';
import type { StorySource } from '@/lib/journal/story';
import type { Block, DayRange, TravelogueContent } from '@/lib/journal/types';
import { getRangeInAnyZone } from '@/lib/time/days';
import type { TimelineVisit } from '@/lib/timeline/types';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Null when the travelogue has been deleted. */
export async function loadTravelogue(
  database: Queryable,
  travelogueId: string,
): Promise<TravelogueContent | null> {
  const travelogue = await findTravelogue(database, travelogueId);
  if (travelogue === undefined) return null;
  const rows = await listBlockRows(database, travelogueId);
  const visits = await listTimelineVisits(
    database,
    sql`${isVisitInTravelogue(database, travelogueId)} and ${isLiveVisit}`,
  );
  const visitsById = new Map<string | null, TimelineVisit>(visits.map(visit => [visit.id, visit]));
  return { ...travelogue, blocks: rows.map(row => toBlock(row, visitsById.get(row.visitId))) };
}

/** The visits that took place on the days of `range`, in local time, in time order. */
export async function loadVisitsInRange(
  database: Queryable,
  range: DayRange,
): Promise<TimelineVisit[]> {
  const condition = isVisitAround(getRangeInAnyZone(range.from, range.to));
  const visits = await listTimelineVisits(database, condition);
  return visits.filter(visit => containsDay(range, getDayOfSpan(visit, range)));
}

/** Null when the travelogue has been deleted. */
export async function loadStorySource(
  database: Queryable,
  fileSystem: FileSystem,
  travelogueId: string,
): Promise<StorySource | null> {
  const content = await loadTravelogue(database, travelogueId);
  if (content === null) return null;
  const storedNames = new Set(await fileSystem.listNames(getPhotoDirectory(fileSystem)));
  const photoUris = content.blocks.flatMap(block => (block.type === 'photo' ? block.photoUri : []));
  if (content.coverUri !== null) photoUris.push(content.coverUri);
  return {
    ...content,
    distanceM: await sumTripDistances(database, content),
    missingPhotoUris: photoUris.filter(photoUri => !storedNames.has(photoUri)),
  };
}

async function sumTripDistances(database: Queryable, range: DayRange): Promise<number> {
  const { start, end, startOffsetMin, endOffsetMin, distanceM } = trips;
  const rows = await database
    .select({ start, end, startOffsetMin, endOffsetMin, distanceM })
    .from(trips)
    .where(isTripAround(getRangeInAnyZone(range.from, range.to)));
  return rows
    .filter(trip => containsDay(range, getDayOfSpan(trip, range)))
    .reduce((sum, trip) => sum + trip.distanceM, 0);
}

function toBlock(row: BlockRow, visit: TimelineVisit | undefined): Block {
  const { id, type } = row;
  const text = row.text ?? '';
  switch (type) {
    case 'text':
      return { id, type, text };
    case 'photo': {
      const photoAspectRatio = row.photoAspectRatio ?? DEFAULT_ASPECT_RATIO;
      return { id, type, text, photoUri: row.photoUri ?? '', photoAspectRatio };
    }
    case 'visit':
      return { id, type, visitId: row.visitId, visit: visit ?? null };
  }
}
