import { openDatabase } from '@/db/open-database';
import { updateSettings } from '@/db/repositories/settings';
import { listSpansAround } from '@/db/repositories/timeline';
import { getLocalOffsetMin } from '@/lib/health/local-offset';
import { addDays, getDayInZone, getWallMidnight, listDays } from '@/lib/time/days';
import { DAY_MS, MINUTE_MS } from '@/lib/time/durations';
import { addHealthDay } from '../../demo/health';
import { DEMO_DAY_COUNT } from '../../demo/itinerary';
import { createRandom } from '../../random';
import type { PreviewSetup } from './setup';

/** Fills the fake health store. The app's own sync then copies it into the database. */
export async function setUpHealth({ phone, scenario }: PreviewSetup): Promise<void> {
  if (scenario === 'empty') return;
  const { clock, healthSource } = phone;
  const database = await openDatabase(await phone.openSqlDriver());
  const spans = await listSpansAround(database, { start: 0, end: clock.getTime() });
  const today = getDayInZone(clock.getTime(), clock.getTimeZone());
  for (const day of listDays(addDays(today, 1 - DEMO_DAY_COUNT), DEMO_DAY_COUNT)) {
    const wallMidnight = getWallMidnight(day);
    const offsetMin = getLocalOffsetMin(spans, wallMidnight, clock.getTimeZone());
    // Seeded by day, so that a reload produces the same data for the same date. Evenly spaced
    // seeds would produce evenly spaced values, hence the cube.
    const random = createRandom((wallMidnight / DAY_MS) ** 3);
    addHealthDay(healthSource, day, wallMidnight - offsetMin * MINUTE_MS, random);
  }
  await healthSource.requestAccess();
  if (scenario === 'newDemo')
    await database.runTransaction(transaction => updateSettings(transaction, { healthSync: true }));
}
