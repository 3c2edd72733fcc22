import { openDatabase } from '@/db/open-database';
import { addDays, getDayInZone } from '@/lib/time/days';
import { createRecorder } from '@/location/recorder';
import type { FakeDependencies } from '../fakes/dependencies';
import { createFakeLocationSource } from '../fakes/location-source';
import { getLocalTime, simulateItinerary } from './itinerary';
import { labelHistory } from './labels';
import { DEMO_TIME_ZONE, PLACES } from './places';

const EVENING_HOUR = 18.7;

/** The most recent early evening in San Francisco, so that the demo's today is a full day. */
export function getDemoTime(realTime: number): number {
  const today = getDayInZone(realTime, DEMO_TIME_ZONE);
  const evening = getLocalTime(today, EVENING_HOUR, PLACES.home);
  return evening <= realTime
    ? evening
    : getLocalTime(addDays(today, -1), EVENING_HOUR, PLACES.home);
}

/** Feeds four months of simulated samples, which end at the clock's time, to the real recorder. */
export async function createDemoHistory(dependencies: FakeDependencies): Promise<void> {
  const { clock } = dependencies;
  const database = await openDatabase(await dependencies.openSqlDriver());
  const today = getDayInZone(clock.getTime(), DEMO_TIME_ZONE);
  const source = createFakeLocationSource(clock, PLACES.home);
  source.setAccess({ permission: 'always' });
  source.deliver(simulateItinerary(today));
  await createRecorder(database, source, clock).processQueue();
  await database.runTransaction(labelHistory);
}
