import type { Database, Queryable } from '@/db/database';
import { listSpansAround } from '@/db/repositories/timeline';
import { createTimeSlicer } from '@/lib/async/time-slicer';
import type { ImportProgress, ImportSummary } from '@/lib/history-import/summary';
import type { ImportedHistory } from '@/lib/history-import/types';
import type { Clock } from '@/lib/interfaces/clock';
import { type DayKey, toDayKey, toWallTime } from '@/lib/time/days';
import { fitHistory } from './fit-history';
import { type FileReader, readHistoryFile } from './read-file';
import { writeHistory } from './write-history';

/** The part of the whole import's time that reading takes. */
const READING_SHARE = 0.7;

export interface ImportOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

/**
 * Imports a Google Timeline export or a GPX file in one transaction. Rejects with `ImportError`
 * for a refused file and with `CancelledError` after `signal` is aborted; nothing is then stored.
 */
export async function importHistory(
  database: Database,
  { fileSystem, clock }: { fileSystem: FileReader; clock: Clock },
  path: string,
  { signal, onProgress }: ImportOptions = {},
): Promise<ImportSummary> {
  const yieldIfDue = createTimeSlicer(signal);
  const reader = await readHistoryFile(fileSystem, path, {
    now: clock.getTime(),
    yieldIfDue,
    onProgress: fraction => onProgress?.({ stage: 'reading', fraction: fraction * READING_SHARE }),
  });
  onProgress?.({ stage: 'analyzing', fraction: READING_SHARE });
  const history = await reader.finish(yieldIfDue);

  return database.runTransaction(async transaction => {
    const { visits, trips, ...conflictCounts } = await fitHistory(transaction, history, yieldIfDue);
    const placeCount = await writeHistory(
      transaction,
      { visits, trips },
      {
        deviceTimeZone: clock.getTimeZone(),
        yieldIfDue,
        onProgress: fraction =>
          onProgress?.({
            stage: 'saving',
            fraction: READING_SHARE + fraction * (1 - READING_SHARE),
          }),
      },
    );
    const days = await findDays(transaction, { visits, trips });
    // The last point at which Cancel still rolls everything back.
    await yieldIfDue();
    return {
      visitCount: visits.length,
      tripCount: trips.length,
      placeCount,
      days,
      skipped: { ...conflictCounts, ...reader.skipped },
    };
  });
}

/** The local days on which the first and the last record of `history` start. It must be stored. */
async function findDays(
  database: Queryable,
  history: ImportedHistory,
): Promise<ImportSummary['days']> {
  const starts = [history.visits, history.trips].flatMap(records =>
    [...records.slice(0, 1), ...records.slice(-1)].map(record => record.start),
  );
  if (starts.length === 0) return null;
  const getDay = async (start: number): Promise<DayKey> => {
    const spans = await listSpansAround(database, { start, end: start });
    const offsetMin = spans.find(span => span.start === start)?.startOffsetMin ?? 0;
    return toDayKey(toWallTime(start, offsetMin));
  };
  return { first: await getDay(Math.min(...starts)), last: await getDay(Math.max(...starts)) };
}
