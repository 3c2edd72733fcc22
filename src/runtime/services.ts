import type { TFunction } from 'i18next';
import type { Database } from '@/db/database';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import { createRecorder, type Recorder } from '@/location/recorder';
import { createLookups, type Lookups } from '@/services/lookups/lookups';
import { createCalendarFeature, type CalendarFeature } from './calendar';
import { createHealthFeature, type HealthFeature } from './health';
import { createJournalFeature, type JournalFeature } from './journal';
import { createStorageFeature, type StorageFeature } from './storage';
import { createWidgetsFeature, type WidgetsFeature } from './widgets';

/** The long-lived objects that need the open database. */
export interface Services {
  database: Database;
  recorder: Recorder;
  lookups: Lookups;
  health: HealthFeature;
  calendar: CalendarFeature;
  widgets: WidgetsFeature;
  storage: StorageFeature;
  journal: JournalFeature;
}

export function createServices(
  database: Database,
  dependencies: Dependencies,
  t: TFunction,
): Services {
  const recorder = createRecorder(
    database,
    dependencies.locationSource,
    dependencies.clock,
    dependencies.commandQueue,
  );
  const context = { database, recorder, dependencies, t };
  return {
    database,
    recorder,
    lookups: createLookups(database, dependencies),
    health: createHealthFeature(context),
    calendar: createCalendarFeature(context),
    widgets: createWidgetsFeature(context),
    storage: createStorageFeature(context),
    journal: createJournalFeature(context),
  };
}
