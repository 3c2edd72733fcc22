import type { Queryable } from '@/db/database';
import {
  closeSyncPeriod,
  invalidateEventRecords,
  openSyncPeriod,
  rebuildChanges,
} from '@/db/repositories/calendar';
import { updateSettings } from '@/db/repositories/settings';
import { findEarliestVisit, findOpenVisit } from '@/db/repositories/visits';
import type { Settings } from '@/db/schema';

export type CalendarNotice = NonNullable<Settings['calendarNotice']>;

export interface SyncOptions {
  calendarId: string;
  includesPastVisits: boolean;
}

export async function enableSync(
  transaction: Queryable,
  { calendarId, includesPastVisits }: SyncOptions,
  now: number,
): Promise<void> {
  // `includesPastVisits` covers the stored history, not older years that an import adds later.
  // The open visit counts as new, even if its departure turns out to precede `now`.
  const firstVisit = includesPastVisits
    ? await findEarliestVisit(transaction)
    : await findOpenVisit(transaction);
  await openSyncPeriod(transaction, firstVisit?.start ?? now);
  await updateSettings(transaction, { calendarSync: true, calendarNotice: null });
  await setTargetCalendar(transaction, calendarId);
}

export async function setTargetCalendar(transaction: Queryable, calendarId: string): Promise<void> {
  await updateSettings(transaction, { calendarId });
  await rebuildChanges(transaction);
}

/** `notice` is null when the user turned sync off. */
export async function disableSync(
  transaction: Queryable,
  notice: CalendarNotice | null,
  now: number,
): Promise<void> {
  await closeSyncPeriod(transaction, now);
  await updateSettings(transaction, { calendarSync: false, calendarNotice: notice });
  // The calendar may return under the same id, with or without its events.
  if (notice === 'calendarMissing') await invalidateEventRecords(transaction);
}
