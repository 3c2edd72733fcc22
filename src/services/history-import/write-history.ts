import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { insertNewRows } from '@/db/repositories/records';
import { coverCells } from '@/db/repositories/covered-cells';
import { calendarChanges, tags, tripCells, trips, visits } from '@/db/schema';
import type { YieldIfDue } from '@/lib/async/time-slicer';
import { createId } from '@/lib/create-id';
import type { BuiltInTransport } from '@/lib/detection/transport';
import { listPathCells } from '@/lib/explorer/cells';
import type { Coordinate } from '@/lib/geo/coordinate';
import { encodePath } from '@/lib/geo/path';
import {
  CUSTOM_TRANSPORT_TAGS,
  type ImportedTransport,
} from '@/lib/history-import/google-transport';
import type { ImportedHistory, ImportedTrip, ImportedVisit } from '@/lib/history-import/types';
import { DEFAULT_ACTIVITY_ID, TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import { getTagNameKey } from '@/lib/labels/tags';
import { getUtcOffsetMin, resolveTimeZone } from '@/lib/time/time-zone';
import { createPlaceResolver } from './resolve-places';

const BATCH_SIZE = 100;

interface WriteOptions {
  deviceTimeZone: string;
  yieldIfDue: YieldIfDue;
  onProgress: (fraction: number) => void;
}

interface WriteContext extends Omit<WriteOptions, 'onProgress'> {
  database: Queryable;
  /** Collects the earliest time in each cell, which is then stored once. */
  markCell: (cellId: string, time: number) => void;
  onBatchWritten: (recordCount: number) => void;
}

/** Stores `history`, which must fit between the stored records. Returns its number of places. */
export async function writeHistory(
  database: Queryable,
  history: ImportedHistory,
  { onProgress, ...options }: WriteOptions,
): Promise<number> {
  const firstTimesByCell = new Map<string, number>();
  let writtenCount = 0;
  const context: WriteContext = {
    ...options,
    database,
    markCell(cellId, time) {
      firstTimesByCell.set(cellId, Math.min(time, firstTimesByCell.get(cellId) ?? time));
    },
    onBatchWritten(recordCount) {
      writtenCount += recordCount;
      onProgress(writtenCount / (history.visits.length + history.trips.length));
    },
  };

  const placeCount = await writeVisits(context, history.visits);
  await writeTrips(context, history.trips);
  for (const [cellId, time] of firstTimesByCell) {
    await options.yieldIfDue();
    await coverCells(database, [cellId], time);
  }
  return placeCount;
}

async function writeVisits(
  context: WriteContext,
  importedVisits: ImportedVisit[],
): Promise<number> {
  const { database, deviceTimeZone, yieldIfDue } = context;
  const resolvePlace = await createPlaceResolver(
    database,
    importedVisits,
    deviceTimeZone,
    yieldIfDue,
  );
  const placeIds = new Set<string>();
  for (const batch of splitIntoBatches(importedVisits)) {
    const rows: (typeof visits.$inferInsert)[] = [];
    for (const visit of batch) {
      await yieldIfDue();
      const { id, start, end, isEndEstimated } = visit;
      const place = await resolvePlace(visit);
      placeIds.add(place.id);
      context.markCell(place.cellId, start);
      rows.push({
        id,
        placeId: place.id,
        start,
        end,
        startOffsetMin: visit.startOffsetMin ?? getUtcOffsetMin(place.timeZone, start),
        endOffsetMin: visit.endOffsetMin ?? getUtcOffsetMin(place.timeZone, end),
        isEndEstimated,
        activityId: place.defaultActivityId ?? DEFAULT_ACTIVITY_ID,
        source: 'auto',
      });
    }
    await insertNewRows(database, visits, rows);
    // With calendar sync on, a trigger has queued an event for each visit. An import adds none.
    const visitIds = batch.map(visit => visit.id);
    await database.delete(calendarChanges).where(inArray(calendarChanges.visitId, visitIds));
    context.onBatchWritten(batch.length);
  }
  return placeIds.size;
}

async function writeTrips(context: WriteContext, importedTrips: ImportedTrip[]): Promise<void> {
  const { database, deviceTimeZone, yieldIfDue } = context;
  const getOffsetMin = (coordinate: Coordinate, time: number): number =>
    getUtcOffsetMin(resolveTimeZone(coordinate, deviceTimeZone, time), time);
  for (const batch of splitIntoBatches(importedTrips)) {
    const rows: (typeof trips.$inferInsert)[] = [];
    const cellRows: (typeof tripCells.$inferInsert)[] = [];
    for (const { origin, destination, transport, path, ...trip } of batch) {
      await yieldIfDue();
      rows.push({
        ...trip,
        startOffsetMin: trip.startOffsetMin ?? getOffsetMin(origin, trip.start),
        endOffsetMin: trip.endOffsetMin ?? getOffsetMin(destination, trip.end),
        transportTagId: await findOrCreateTransportTag(database, transport),
        pathJson: encodePath(path),
      });
      for (const cellId of transport === 'flying' ? [] : listPathCells(path)) {
        cellRows.push({ tripId: trip.id, cellId, start: trip.start });
        context.markCell(cellId, trip.start);
      }
    }
    await insertNewRows(database, trips, rows);
    await yieldIfDue();
    await insertNewRows(database, tripCells, cellRows);
    context.onBatchWritten(batch.length);
  }
}

/** Returns the id of the tag. */
async function findOrCreateTransportTag(
  database: Queryable,
  transport: ImportedTransport,
): Promise<string> {
  if (isBuiltInTransport(transport)) return TRANSPORT_TAGS[transport].id;
  const { name, color } = CUSTOM_TRANSPORT_TAGS[transport];
  const nameKey = getTagNameKey(name);
  const storedTag = await database
    .select({ id: tags.id })
    .from(tags)
    .where(and(eq(tags.kind, 'transport'), eq(tags.nameKey, nameKey)))
    .get();
  if (storedTag !== undefined) return storedTag.id;
  const id = createId();
  await database.insert(tags).values({ id, name, nameKey, color, kind: 'transport' });
  return id;
}

function isBuiltInTransport(transport: ImportedTransport): transport is BuiltInTransport {
  return transport in TRANSPORT_TAGS;
}

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
