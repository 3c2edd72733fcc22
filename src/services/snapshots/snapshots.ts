import type { Mutex } from 'async-mutex';
import type { Database } from '@/db/database';
import { hasHistory } from '@/db/repositories/records';
import { getSettings, updateSettings } from '@/db/repositories/settings';
import { createEmitter, type Unsubscribe } from '@/lib/async/emitter';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import type { Preferences } from '@/lib/interfaces/device';
import type { CloudProblem, SnapshotStatus, StorageMode } from '@/lib/storage/snapshot-status';
import { DAY_MS, HOUR_MS } from '@/lib/time/durations';
import { createSnapshot } from './create-snapshot';
import { getRejectedSnapshotPath, listSnapshots } from './snapshot-files';

const FAILURE_KEY = 'snapshotFailure';
const RETRY_DELAYS_MS = { failed: HOUR_MS, tooLarge: DAY_MS };

/** Stored in the preferences, so that a new process neither forgets it nor retries at once. */
interface SnapshotFailure {
  problem: keyof typeof RETRY_DELAYS_MS;
  time: number;
}

export interface Snapshots {
  getStatus(): Promise<SnapshotStatus>;
  subscribe(listener: () => void): Unsubscribe;
  /** Local mode removes the snapshots before it resolves. Cloud mode starts on the first one. */
  setMode(mode: StorageMode): Promise<void>;
  /** Prepares a snapshot in cloud mode. A failure becomes the status; it never rejects. */
  prepare(): Promise<void>;
  /** The same, if the latest snapshot is a day old or a failed one can be retried. */
  prepareIfDue(): Promise<void>;
}

export function createSnapshots(
  database: Database,
  dependencies: Dependencies,
  mutex: Mutex,
): Snapshots {
  const { fileSystem, preferences } = dependencies;
  const statusChanges = createEmitter();
  let isPreparing = false;

  function prepareIf(isNeeded: () => Promise<boolean>): Promise<void> {
    const prepareSnapshot = async (): Promise<void> => {
      if (!(await canPrepare(database, dependencies)) || !(await isNeeded())) return;
      isPreparing = true;
      statusChanges.emit();
      try {
        await attemptSnapshot(dependencies);
      } finally {
        isPreparing = false;
        statusChanges.emit();
      }
    };
    // If even the failure cannot be stored, the snapshot is still due at the next call.
    return mutex.runExclusive(prepareSnapshot).catch(() => undefined);
  }
  const prepareIfDue = (): Promise<void> => prepareIf(() => isSnapshotDue(dependencies));

  return {
    getStatus: async () => ({ ...(await loadStatus(database, dependencies)), isPreparing }),
    subscribe: statusChanges.subscribe,
    async setMode(storageMode) {
      await mutex.runExclusive(async () => {
        // In this order, the mode never reads local while a snapshot exists.
        if (storageMode === 'local') await fileSystem.remove(fileSystem.backupDirectory);
        await preferences.removeItem(FAILURE_KEY);
        await database.runTransaction(transaction => updateSettings(transaction, { storageMode }));
      });
      void prepareIfDue();
    },
    prepare: () => prepareIf(async () => true),
    prepareIfDue,
  };
}

async function canPrepare(database: Database, { cloudBackup }: Dependencies): Promise<boolean> {
  return (
    (await getSettings(database)).storageMode === 'cloud' &&
    // An empty database must never replace a snapshot.
    (await hasHistory(database)) &&
    (await cloudBackup.isAccountAvailable())
  );
}

async function attemptSnapshot(dependencies: Dependencies): Promise<void> {
  const { preferences, clock } = dependencies;
  const result = await createSnapshot(dependencies).catch(() => 'failed' as const);
  if (result === 'created') return preferences.removeItem(FAILURE_KEY);
  const failure: SnapshotFailure = { problem: result, time: clock.getTime() };
  await preferences.setItem(FAILURE_KEY, JSON.stringify(failure));
}

async function isSnapshotDue({ fileSystem, preferences, clock }: Dependencies): Promise<boolean> {
  // The absolute value covers a clock that was set back.
  const getAgeMs = (time: number): number => Math.abs(clock.getTime() - time);
  const failure = await loadFailure(preferences);
  if (failure !== null) return getAgeMs(failure.time) >= RETRY_DELAYS_MS[failure.problem];
  const [latest] = await listSnapshots(fileSystem);
  return latest === undefined || getAgeMs(latest.preparedAt) >= DAY_MS;
}

async function loadFailure(preferences: Preferences): Promise<SnapshotFailure | null> {
  return JSON.parse((await preferences.getItem(FAILURE_KEY)) ?? 'null');
}

async function findProblem(dependencies: Dependencies): Promise<CloudProblem | null> {
  if (!(await dependencies.cloudBackup.isAccountAvailable())) return 'noAccount';
  return (await loadFailure(dependencies.preferences))?.problem ?? null;
}

async function loadStatus(
  database: Database,
  dependencies: Dependencies,
): Promise<Omit<SnapshotStatus, 'isPreparing'>> {
  const { fileSystem } = dependencies;
  const { storageMode: mode } = await getSettings(database);
  const [latest] = await listSnapshots(fileSystem);
  const rejectedPath = getRejectedSnapshotPath(fileSystem);
  return {
    mode,
    latest: latest
      ? { preparedAt: latest.preparedAt, sizeBytes: await fileSystem.getSize(latest.path) }
      : null,
    problem: mode === 'cloud' ? await findProblem(dependencies) : null,
    rejectedPath: (await fileSystem.exists(rejectedPath)) ? rejectedPath : null,
  };
}
