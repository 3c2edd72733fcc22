import { updateSettings } from '@/db/repositories/settings';
import { parseTime } from './samples';

/** `start` and `end` are `parseTime` strings. */
export function createSleepSample(start, end, stage = 'core', sourceId = 'watch') {
  return { start: parseTime(start), end: parseTime(end), stage, sourceId };
}

/** Grants every health permission and switches health sync on. */
export async function enableHealthSync(database, phone) {
  await phone.healthSource.requestAccess();
  await updateSettings(database, { healthSync: true });
}
