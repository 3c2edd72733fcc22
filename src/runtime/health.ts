import { Mutex } from 'async-mutex';
import { updateSettings } from '@/db/repositories/settings';
import { repeatEvery } from '@/lib/async/timers';
import { MINUTE_MS } from '@/lib/time/durations';
import { syncHealth } from '@/services/health/sync-health';
import type { FeatureContext, FeatureLifecycle } from './feature';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

export type HealthConnection = 'connected' | 'denied' | 'unavailable';

export interface HealthFeature extends FeatureLifecycle {
  /** Asks for permission. If any is granted, switches health sync on and starts a sync. */
  connect(): Promise<HealthConnection>;
}

export function createHealthFeature({ database, dependencies }: FeatureContext): HealthFeature {
  const { healthSource, clock } = dependencies;
  const mutex = new Mutex();

  function startSync(): void {
    // A failed sync changes nothing, and the next one reads the same days.
    mutex.runExclusive(() => syncHealth(database, dependencies)).catch(() => undefined);
  }

  return {
    async connect() {
      if (!(await healthSource.isAvailable())) return 'unavailable';
      await healthSource.requestAccess();
      if ((await healthSource.listReadableMetrics()).length === 0) return 'denied';
      await database.runTransaction(transaction =>
        updateSettings(transaction, { healthSync: true }),
      );
      startSync();
      return 'connected';
    },
    // Both health stores refuse reads in the background.
    startForegroundWork() {
      startSync();
      return repeatEvery(clock, SYNC_INTERVAL_MS, startSync);
    },
  };
}
