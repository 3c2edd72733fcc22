import type { Database } from '@/db/database';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import { createRecorder, type Recorder } from '@/location/recorder';
import { createLookups, type Lookups } from '@/services/lookups/lookups';

/** The long-lived objects that need the open database. */
export interface Services {
  database: Database;
  recorder: Recorder;
  lookups: Lookups;
}

export function createServices(database: Database, dependencies: Dependencies): Services {
  return {
    database,
    recorder: createRecorder(database, dependencies.locationSource, dependencies.clock),
    lookups: createLookups(database, dependencies),
  };
}
