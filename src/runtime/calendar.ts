import { repeatEvery } from '@/lib/async/timers';
import {
  type CalendarSync,
  createCalendarSync,
  RETRY_DELAY_MS,
} from '@/services/calendar/calendar-sync';
import type { FeatureContext, FeatureLifecycle } from './feature';

export type CalendarFeature = CalendarSync & Required<FeatureLifecycle>;

export function createCalendarFeature({
  database,
  dependencies,
  t,
}: FeatureContext): CalendarFeature {
  const sync = createCalendarSync(database, dependencies, {
    unnamedPlace: t('common.unnamedPlace'),
    notesHeading: t('calendar.eventNotes'),
  });
  // After a failure the changes are still queued, so the next run repeats them.
  const ignoreFailure = (): void => undefined;
  const startSync = (): void => void sync.syncChanges().catch(ignoreFailure);

  return {
    ...sync,
    startBackgroundWork() {
      startSync();
      return database.subscribe(startSync);
    },
    startForegroundWork() {
      sync.verifyAccess().then(startSync, ignoreFailure);
      return repeatEvery(dependencies.clock, RETRY_DELAY_MS, startSync);
    },
    // A headless task must end soon, so a long queue is left for the app.
    async runHeadlessWork() {
      await sync.syncBatch().catch(ignoreFailure);
    },
  };
}
