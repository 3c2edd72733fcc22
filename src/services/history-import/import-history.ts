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

/** Where each stage starts and ends, in proportion to the time that it takes. */
const STAGE_PERCENTS = { reading: [0, 70], analyzing: [70, 80], saving: [80, 100] } as const;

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
  const reportProgress = createProgressReporter(onProgress);
  const reader = await readHistoryFile(fileSystem, path, {
    now: clock.getTime(),
    yieldIfDue,
    onProgress: fraction => reportProgress('reading', fraction),
  });
  reportProgress('analyzing', 0);
  const history = await reader.finish(yieldIfDue);

  return database.runTransaction(async transaction => {
    const { visits, trips, ...conflictCounts } = await fitHistory(transaction, history, yieldIfDue);
    const placeCount = await writeHistory(
      transaction,
      { visits, trips },
      {
        deviceTimeZone: clock.getTimeZone(),
        yieldIfDue,
        onProgress: fraction => reportProgress('saving', fraction),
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

/** Calls `onProgress` only when the whole percentage or the stage changes. */
function createProgressReporter(
  onProgress: ImportOptions['onProgress'],
): (stage: ImportProgress['stage'], fraction: number) => void {
  let previous: ImportProgress | undefined;
  return (stage, fraction) => {
    const [from, to] = STAGE_PERCENTS[stage];
    const percent = Math.floor(from + (to - from) * fraction);
    if (previous?.stage === stage && previous.percent === percent) return;
    previous = { stage, percent };
    onProgress?.(previous);
  };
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
