import { calendarEvents, visits } from '@/db/schema';
import { RETRY_DELAY_MS } from '@/services/calendar/calendar-sync';
import { createSyncedCalendar, createTestCalendar } from '../../support/calendar';
import { flushPromises } from '../../support/phone';
import { parseTime } from '../../support/samples';

/** Syncs until the calendar has applied one call of `method`, which never returns, and restarts. */
async function crashAfter(method, { phone, sink, calendar }) {
  const applyCall = sink[method];
  sink[method] = (...parameters) => applyCall(...parameters).then(() => new Promise(() => {}));
  void calendar.syncChanges();
  await flushPromises();
  sink[method] = applyCall;
  return createTestCalendar(phone);
}

async function crashAfterCreatingEvent() {
  const context = await createTestCalendar();
  await context.turnOn();
  const visit = await context.recordVisit({ start: '09:00', end: '10:00' });
  return { ...(await crashAfter('createEvent', context)), visit };
}

describe('a crash between creating an event and storing its id', () => {
  it('makes no duplicate', async () => {
    const { syncAndListEvents } = await crashAfterCreatingEvent();

    expect(await syncAndListEvents()).toEqual(['📍 Café 09:00-10:00']);
  });

  it('makes no duplicate when the visit is moved before the next sync', async () => {
    const { visit, updateRow, syncAndListEvents } = await crashAfterCreatingEvent();

    await updateRow(visits, visit.id, { start: parseTime('14:00'), end: parseTime('15:00') });

    expect(await syncAndListEvents()).toEqual(['📍 Café 14:00-15:00']);
  });

  it('leaves no event when the visit is deleted before the next sync', async () => {
    const { visit, updateRow, syncAndListEvents } = await crashAfterCreatingEvent();

    await updateRow(visits, visit.id, { deleted: true });

    expect(await syncAndListEvents()).toEqual([]);
  });
});

it('restores an event whose visit returns after a crash during its removal', async () => {
  const context = await createSyncedCalendar();
  await context.updateRow(visits, context.visit.id, { deleted: true });
  const { updateRow, syncAndListEvents } = await crashAfter('deleteEvent', context);

  await updateRow(visits, context.visit.id, { deleted: false });

  expect(await syncAndListEvents()).toEqual(['📍 Café 09:00-10:00']);
});

it('finishes a move to another calendar after a crash', async () => {
  const context = await createSyncedCalendar();
  await context.calendar.changeCalendar('work');
  const { calendar, sink } = await crashAfter('deleteEvent', context);

  await calendar.syncChanges();

  expect(sink.events.map(event => event.calendarId)).toEqual(['work']);
});

it('finds an event whose id the system has replaced', async () => {
  const { visit, sink, updateRow, syncAndListEvents } = await createSyncedCalendar();
  sink.events[0].id = 'replaced';

  await updateRow(visits, visit.id, { end: parseTime('11:00') });

  expect(await syncAndListEvents()).toEqual(['📍 Café 09:00-11:00']);
});

it('adopts the existing events after a restore without event records', async () => {
  const { calendar, database, turnOn, syncAndListEvents } = await createSyncedCalendar();
  await calendar.turnOff();
  await database.delete(calendarEvents);

  await turnOn({ includesPastVisits: true });

  expect(await syncAndListEvents()).toEqual(['📍 Café 09:00-10:00']);
});

describe('another event with the stored id, title and times', () => {
  it.each([
    ['edited', ({ visit, updateRow }) => updateRow(visits, visit.id, { end: parseTime('11:00') })],
    ['deleted', ({ visit, updateRow }) => updateRow(visits, visit.id, { deleted: true })],
    ['moved to another calendar', ({ calendar }) => calendar.changeCalendar('work')],
    ['removed with all others', ({ calendar }) => calendar.removeAllEvents()],
  ])('is unchanged when ours is %s', async (_description, applyChange) => {
    const context = await createSyncedCalendar();
    const otherEvent = { ...context.sink.events[0], notes: 'Coffee with Sam' };
    context.sink.events = [{ ...otherEvent }];

    await applyChange(context);
    await context.calendar.syncChanges();

    expect(context.sink.events).toContainEqual(otherEvent);
  });
});

describe('a write that the calendar refuses', () => {
  async function refuseNewestVisit() {
    const context = await createTestCalendar();
    await context.turnOn();
    await context.recordVisit({ name: 'Café', start: '09:00', end: '10:00' });
    await context.recordVisit({ name: 'Gym', start: '11:00', end: '12:00' });
    jest.spyOn(context.sink, 'createEvent').mockRejectedValueOnce(new Error('Unable to save'));
    return context;
  }

  it('does not block other visits', async () => {
    const { syncAndListEvents } = await refuseNewestVisit();

    expect(await syncAndListEvents()).toEqual(['📍 Café 09:00-10:00']);
  });

  it('is repeated after a delay', async () => {
    const { calendar, phone, sink } = await refuseNewestVisit();
    calendar.startForegroundWork();
    await flushPromises();

    phone.clock.advance(RETRY_DELAY_MS);
    await flushPromises();

    expect(sink.events.map(event => event.title)).toEqual(['📍 Café', '📍 Gym']);
  });
});
