import type { Database } from '@/db/database';
import { getSettings, updateSettings } from '@/db/repositories/settings';
import { type ScoreTable, scoreTableSchema } from '@/lib/explorer/score';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import { DAY_MS } from '@/lib/time/durations';

const SCORE_TABLE_KEY = 'scoreTable';
const REFRESH_INTERVAL_MS = 7 * DAY_MS;

type ScoreTableDependencies = Pick<Dependencies, 'clock' | 'preferences' | 'scoreTableSource'>;

export async function loadScoreTable({
  preferences,
}: Pick<Dependencies, 'preferences'>): Promise<ScoreTable | null> {
  return JSON.parse((await preferences.getItem(SCORE_TABLE_KEY)) ?? 'null') as ScoreTable | null;
}

/** Downloads the table unless the last copy is under a week old. Rejects, keeping that copy, on failure. */
export async function refreshScoreTable(
  database: Database,
  dependencies: ScoreTableDependencies,
): Promise<void> {
  const { clock, preferences, scoreTableSource } = dependencies;
  const { lastScoreTableAt } = await getSettings(database);
  const isRecent = Math.abs(clock.getTime() - (lastScoreTableAt ?? 0)) < REFRESH_INTERVAL_MS;
  if (scoreTableSource === null || (isRecent && (await loadScoreTable(dependencies)) !== null))
    return;

  const table = scoreTableSchema.parse(await scoreTableSource.downloadTable());
  await preferences.setItem(SCORE_TABLE_KEY, JSON.stringify(table));
  await database.runTransaction(transaction =>
    updateSettings(transaction, { lastScoreTableAt: clock.getTime() }),
  );
}
