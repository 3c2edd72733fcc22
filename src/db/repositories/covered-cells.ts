import { inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { coveredCells } from '../schema';

/** Marks cells as covered at `time`, keeping an earlier first visit. */
export async function coverCells(
  database: Queryable,
  cellIds: string[],
  time: number,
): Promise<void> {
  await database
    .insert(coveredCells)
    .values(cellIds.map(cellId => ({ cellId, firstVisit: time })))
    .onConflictDoUpdate({
      target: coveredCells.cellId,
      set: { firstVisit: sql`min(first_visit, excluded.first_visit)` },
    });
}

/** Recomputes `cellIds` from the visits and trips that remain in them, after an edit. */
export async function refreshCells(database: Queryable, cellIds: string[]): Promise<void> {
  if (cellIds.length === 0) return;
  await database.delete(coveredCells).where(inArray(coveredCells.cellId, cellIds));
  for (const cellId of new Set(cellIds)) {
    await database.run(sql`
      insert into covered_cells (cell_id, first_visit)
      select ${cellId}, min(start_at) from (
        select (
          select start_at from visits where place_id = places.id and deleted = 0 order by start_at limit 1
        ) as start_at from places where cell_id = ${cellId}
        union all
        select start_at from trip_cells join trips on trips.id = trip_id where cell_id = ${cellId}
      ) having min(start_at) is not null`);
  }
}
