import type { Database as SqlJsDatabase } from 'sql.js';
import type { FakeClock } from './clock';
import type { FakeConnectivity } from './lookups';

/** What the fakes of each feature are built from. */
export interface FakeContext {
  connection: SqlJsDatabase;
  clock: FakeClock;
  connectivity: FakeConnectivity;
}
