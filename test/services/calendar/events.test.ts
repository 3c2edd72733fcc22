import { eq } from 'drizzle-orm';
import { closeVisit } from '@/db/repositories/visits';
import { activities, places, visits } from '@/db/schema';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import { createSyncedCalendar, createTestCalendar } from '../../support/calendar';
import { flushPromises } from '../../support/phone';
import { parseTime } from '../../support/samples';

describe('a new visit', () => {
  it('gets one event with its emoji, place name, times and time zone', async () => {
    const { sink } = await createSyncedCalendar();

    expect(sink.events).toEqual([
      expect.objectContaining({
        calendarId: 'personal',
        title: '📍 Café',
        start: parseTime('09:00'),
        end: parseTime('10:00'),
        timeZone: 'Europe/London',
      }),
    ]);
  });

  it('gets no event while it is open', async () => {
    const { turnOn, recordVisit, syncAndListEvents } = await createTestCalendar();
    await turnOn();

    await recordVisit({ start: '09:00' });

    expect(await syncAndListEvents()).toEqual([]);
  });

  it('gets no event while sync is off', async () => {
    const { recordVisit, syncAndListEvents } = await createTestCalendar();

    await recordVisit({ start: '09:00', end: '10:00' });

    expect(await syncAndListEvents()).toEqual([]);
  });

  it('is titled without coordinates while its place has no name', async () => {
    const { turnOn, recordVisit, syncAndListEvents } = await createTestCalendar();
    await turnOn();

    await recordVisit({ name: null, start: '09:00', end: '10:00' });

    expect(await syncAndListEvents()).toEqual(['📍 Unnamed place 09:00-10:00']);
  });

  it('is synced after its commit without any call to the service', async () => {
    const { calendar, sink, turnOn, recordVisit } = await createTestCalendar();
    await turnOn();
    calendar.startBackgroundWork();

    await recordVisit({ start: '09:00', end: '10:00' });
    await flushPromises();

    expect(sink.events).toHaveLength(1);
  });

  it('is synced by the headless task', async () => {
    const { calendar, sink, turnOn, recordVisit } = await createTestCalendar();
    await turnOn();
    await recordVisit({ start: '09:00', end: '10:00' });

    await calendar.runHeadlessWork();

    expect(sink.events).toHaveLength(1);
  });

  it('gets one event when several syncs overlap', async () => {
    const { calendar, sink, turnOn, recordVisit } = await createTestCalendar();
    await turnOn();
    await recordVisit({ start: '09:00', end: '10:00' });

    await Promise.all([calendar.syncChanges(), calendar.syncBatch(), calendar.syncChanges()]);

    expect(sink.events).toHaveLength(1);
  });
});

describe('an event', () => {
  it('follows a change of times', async () => {
    const { visit, updateRow, syncAndListEvents } = await createSyncedCalendar();

    await updateRow(visits, visit.id, { start: parseTime('14:00'), end: parseTime('15:30') });

    expect(await syncAndListEvents()).toEqual(['📍 Café 14:00-15:30']);
  });

  it('follows a change of activity', async () => {
    const { visit, updateRow, syncAndListEvents } = await createSyncedCalendar();

    await updateRow(visits, visit.id, { activityId: STARTER_ACTIVITIES.home.id });

    expect(await syncAndListEvents()).toEqual(['🏠 Café 09:00-10:00']);
  });

  it('follows a new emoji of its activity', async () => {
    const { visit, updateRow, syncAndListEvents } = await createSyncedCalendar();

    await updateRow(activities, visit.activityId, { symbol: '🌿' });

    expect(await syncAndListEvents()).toEqual(['🌿 Café 09:00-10:00']);
  });

  it('follows a rename of its place', async () => {
    const { visit, updateRow, syncAndListEvents } = await createSyncedCalendar();

    await updateRow(places, visit.placeId, { name: 'Joe’s <b>' });

    expect(await syncAndListEvents()).toEqual(['📍 Joe’s <b> 09:00-10:00']);
  });

  it('follows a rename that commits while the event is being created', async () => {
    const { sink, turnOn, recordVisit, updateRow, syncAndListEvents } = await createTestCalendar();
    await turnOn();
    const visit = await recordVisit({ name: null, start: '09:00', end: '10:00' });
    const { createEvent } = sink;
    sink.createEvent = async (...parameters) => {
      await updateRow(places, visit.placeId, { name: 'Library' });
      return createEvent(...parameters);
    };

    expect(await syncAndListEvents()).toEqual(['📍 Library 09:00-10:00']);
  });

  it('is not written again after an edit that it does not show', async () => {
    const { visit, sink, calendar, updateRow } = await createSyncedCalendar();
    const updateEvent = jest.spyOn(sink, 'updateEvent');

    await updateRow(visits, visit.id, { ...visit, note: 'Private', rating: 5 });
    await calendar.syncChanges();

    expect(updateEvent).not.toHaveBeenCalled();
  });

  it('is removed when the row of its visit is deleted', async () => {
    const { visit, database, syncAndListEvents } = await createSyncedCalendar();

    await database.delete(visits).where(eq(visits.id, visit.id));

    expect(await syncAndListEvents()).toEqual([]);
  });

  it('is removed when its visit is reopened', async () => {
    const { visit, updateRow, syncAndListEvents } = await createSyncedCalendar();

    await updateRow(visits, visit.id, { end: null, endOffsetMin: null });

    expect(await syncAndListEvents()).toEqual([]);
  });

  it('moves to a new target calendar', async () => {
    const { calendar, sink } = await createSyncedCalendar();

    await calendar.changeCalendar('work');
    await calendar.syncChanges();

    expect(sink.events.map(event => event.calendarId)).toEqual(['work']);
  });

  it('is created again at the next edit after the user deleted it', async () => {
    const { visit, sink, updateRow, syncAndListEvents } = await createSyncedCalendar();
    sink.events = [];

    await updateRow(visits, visit.id, { end: parseTime('11:00') });

    expect(await syncAndListEvents()).toEqual(['📍 Café 09:00-11:00']);
  });
});

describe('past visits', () => {
  it('get events when the user asks for them', async () => {
    const { turnOn, recordVisit, syncAndListEvents } = await createTestCalendar();
    await recordVisit({ start: '06:00', end: '07:00' });

    await turnOn({ includesPastVisits: true });

    expect(await syncAndListEvents()).toEqual(['📍 Café 06:00-07:00']);
  });

  it('exclude older history that is imported later, also once its place is named', async () => {
    const { turnOn, recordVisit, updateRow, syncAndListEvents } = await createTestCalendar();
    await recordVisit({ start: '06:00', end: '07:00' });
    await turnOn({ includesPastVisits: true });
    const importedVisit = await recordVisit({ name: null, start: '01:00', end: '02:00' });

    await updateRow(places, importedVisit.placeId, { name: 'Library' });

    expect(await syncAndListEvents()).toEqual(['📍 Café 06:00-07:00']);
  });

  it('get no event otherwise, even after an edit', async () => {
    const { turnOn, recordVisit, updateRow, syncAndListEvents } = await createTestCalendar();
    const visit = await recordVisit({ start: '06:00', end: '07:00' });
    await turnOn();

    await updateRow(places, visit.placeId, { name: 'Library' });

    expect(await syncAndListEvents()).toEqual([]);
  });

  it('get no event when they are imported later', async () => {
    const { turnOn, recordVisit, syncAndListEvents } = await createTestCalendar();
    await turnOn();

    await recordVisit({ start: '06:00', end: '07:00' });

    expect(await syncAndListEvents()).toEqual([]);
  });

  it('do not include the visit that was open when sync was turned on', async () => {
    const { database, turnOn, recordVisit, syncAndListEvents } = await createTestCalendar();
    const visit = await recordVisit({ start: '06:00' });
    await turnOn();

    await closeVisit(database, visit, parseTime('07:58'), false);

    expect(await syncAndListEvents()).toEqual(['📍 Café 06:00-07:58']);
  });

  it('are added newest first, over several batches', async () => {
    const { sink, turnOn, recordVisit } = await createTestCalendar();
    const starts = Array.from({ length: 60 }, (_, minute) => parseTime(`01:${minute}`));
    for (const start of starts) await recordVisit({ start, end: start + 1000 });

    await turnOn({ includesPastVisits: true });

    expect(sink.events.map(event => event.start)).toEqual(starts.reverse());
  });
});
