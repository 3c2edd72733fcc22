import type { Database as SqlJsDatabase } from 'sql.js';
import type { FakeClock } from './clock';
import type { FakeConnectivity } from './lookups';

/** What fakes that depend on the database, the clock or the network are built from. */
export interface FakeContext {
  connection: SqlJsDatabase;
  clock: FakeClock;
  connectivity: FakeConnectivity;
}
