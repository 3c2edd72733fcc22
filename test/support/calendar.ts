import { eq } from 'drizzle-orm';
import { createI18n } from '@/locales/create-i18n';
import { createServices } from '@/runtime/services';
import { addPlace, addVisit } from './history';
import { createTestPhone, openTestDatabase } from './phone';
import { parseTime } from './samples';

/** The real services on a phone with calendar permission. Pass an earlier `phone` to restart. */
export async function createTestCalendar(existingPhone) {
  const phone = existingPhone ?? (await createTestPhone({ time: '08:00' }));
  if (!existingPhone) phone.calendarSink.isPermitted = true;
  const database = await openTestDatabase(phone);
  const services = createServices(database, phone, createI18n().t);
  const { calendar } = services;
  return {
    phone,
    database,
    services,
    calendar,
    sink: phone.calendarSink,
    async turnOn({ calendarId = 'personal', includesPastVisits = false } = {}) {
      await calendar.turnOn({ calendarId, includesPastVisits });
      await calendar.syncChanges();
    },
    /** Stores a visit at a new place, without syncing it. */
    async recordVisit({ name = 'Café', ...visit }) {
      return addVisit(database, await addPlace(database, { name }), visit);
    },
    updateRow: (table, id, changes) =>
      database.runTransaction(transaction =>
        transaction.update(table).set(changes).where(eq(table.id, id)),
      ),
    /** Syncs, then lists each event as `title HH:MM-HH:MM`, in order of time. */
    async syncAndListEvents() {
      await calendar.syncChanges();
      const formatTime = time => new Date(time).toISOString().slice(11, 16);
      return [...phone.calendarSink.events]
        .sort((left, right) => left.start - right.start)
        .map(({ title, start, end }) => `${title} ${formatTime(start)}-${formatTime(end)}`);
    },
  };
}

/** Sync is on since 08:00, it is 20:00, and a visit to "Café" from 09:00 to 10:00 has its event. */
export async function createSyncedCalendar() {
  const context = await createTestCalendar();
  await context.turnOn();
  context.phone.clock.setTime(parseTime('20:00'));
  const visit = await context.recordVisit({ start: '09:00', end: '10:00' });
  await context.calendar.syncChanges();
  return { ...context, visit };
}
