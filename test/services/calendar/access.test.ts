import { getSettings } from '@/db/repositories/settings';
import { visits } from '@/db/schema';
import { createSyncedCalendar } from '../../support/calendar';
import { flushPromises } from '../../support/phone';
import { parseTime } from '../../support/samples';

describe('sync turns off with a notice', () => {
  it('when the app returns after the permission was revoked', async () => {
    const { calendar, database, sink } = await createSyncedCalendar();
    sink.isPermitted = false;

    calendar.startForegroundWork();
    await flushPromises();

    expect(await getSettings(database)).toMatchObject({
      calendarSync: false,
      calendarNotice: 'permissionRevoked',
    });
  });

  it('when a visit closes after the calendar was deleted', async () => {
    const { calendar, database, sink, recordVisit } = await createSyncedCalendar();
    sink.deleteCalendar('personal');

    await recordVisit({ start: '11:00', end: '12:00' });
    await calendar.syncChanges();

    expect(await getSettings(database)).toMatchObject({
      calendarSync: false,
      calendarNotice: 'calendarMissing',
    });
  });
});

it('stays on when the calendars cannot be listed once', async () => {
  const { calendar, database, sink } = await createSyncedCalendar();
  jest.spyOn(sink, 'listCalendars').mockRejectedValueOnce(new Error('Provider is restarting'));

  calendar.startForegroundWork();
  await flushPromises();

  expect((await getSettings(database)).calendarSync).toBe(true);
});

describe('turning sync off', () => {
  it('leaves events as they are, also when their visit is deleted', async () => {
    const { calendar, visit, updateRow, syncAndListEvents } = await createSyncedCalendar();

    await calendar.turnOff();
    await updateRow(visits, visit.id, { deleted: true });

    expect(await syncAndListEvents()).toEqual(['📍 Café 09:00-10:00']);
  });

  it('can remove every event', async () => {
    const { calendar, recordVisit, syncAndListEvents } = await createSyncedCalendar();
    await recordVisit({ start: '11:00', end: '12:00' });

    await calendar.removeAllEvents();

    expect(await syncAndListEvents()).toEqual([]);
  });

  it('reports events that cannot be removed without permission', async () => {
    const { calendar, sink } = await createSyncedCalendar();
    sink.isPermitted = false;

    await expect(calendar.removeAllEvents()).rejects.toThrow('permission');
  });
});

describe('turning sync on again', () => {
  it('clears the notice', async () => {
    const { calendar, database, sink, turnOn } = await createSyncedCalendar();
    sink.deleteCalendar('personal');
    await calendar.verifyAccess();

    await turnOn({ calendarId: 'work' });

    expect((await getSettings(database)).calendarNotice).toBeNull();
  });

  it('restores the events of a calendar that returned empty', async () => {
    const { calendar, sink, turnOn, syncAndListEvents } = await createSyncedCalendar();
    const { calendars } = sink;
    sink.deleteCalendar('personal');
    await calendar.verifyAccess();
    sink.calendars = calendars;

    await turnOn();

    expect(await syncAndListEvents()).toEqual(['📍 Café 09:00-10:00']);
  });

  it('applies the edits that were made meanwhile', async () => {
    const { calendar, visit, turnOn, updateRow, syncAndListEvents } = await createSyncedCalendar();
    await calendar.turnOff();
    await updateRow(visits, visit.id, { end: parseTime('11:00') });

    await turnOn();

    expect(await syncAndListEvents()).toEqual(['📍 Café 09:00-11:00']);
  });

  it('leaves out the visits that were recorded meanwhile', async () => {
    const { calendar, phone, turnOn, recordVisit, syncAndListEvents } =
      await createSyncedCalendar();
    await calendar.turnOff();
    await recordVisit({ name: 'Clinic', start: '21:00', end: '22:00' });
    phone.clock.setTime(parseTime('23:00'));

    await turnOn();

    expect(await syncAndListEvents()).toEqual(['📍 Café 09:00-10:00']);
  });

  it('does not bring back removed events unless past visits are asked for', async () => {
    const { calendar, turnOn, syncAndListEvents } = await createSyncedCalendar();
    await calendar.removeAllEvents();

    await turnOn();

    expect(await syncAndListEvents()).toEqual([]);
  });
});
