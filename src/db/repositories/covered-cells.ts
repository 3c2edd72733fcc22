import { and, eq, inArray, sql } from 'drizzle-orm';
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
        select min(start_at) from trip_cells where cell_id = ${cellId}
      ) having min(start_at) is not null`);
  }
}

/**
 * Updates `cellIds` after a visit or trip that covered them at `time` was removed or moved. A cell
 * with an earlier first visit is unaffected, so most edits recompute nothing.
 */
export async function uncoverCells(
  database: Queryable,
  cellIds: string[],
  time: number,
): Promise<void> {
  if (cellIds.length === 0) return;
  const staleCells = await database
    .select({ cellId: coveredCells.cellId })
    .from(coveredCells)
    .where(and(inArray(coveredCells.cellId, cellIds), eq(coveredCells.firstVisit, time)));
  await refreshCells(
    database,
    staleCells.map(cell => cell.cellId),
  );
}
