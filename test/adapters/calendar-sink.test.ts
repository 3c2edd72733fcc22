import CalendarEvents from 'react-native-calendar-events';
import { calendarSink } from '@/adapters/calendar/calendar-sink';

jest.mock('react-native-calendar-events', () => ({
  checkPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  saveCalendar: jest.fn(),
  findEventById: jest.fn(),
  fetchAllEvents: jest.fn(),
  saveEvent: jest.fn(),
  removeEvent: jest.fn(),
}));

const HOME = {
  id: '3',
  title: 'Home',
  source: 'iCloud',
  color: '#1BADF8',
  allowsModifications: true,
};
const HOLIDAYS = { ...HOME, id: '4', title: 'Holidays', allowsModifications: false };
const CONTENT = {
  title: '☕ Café',
  start: Date.parse('2026-01-14T09:00:00Z'),
  end: Date.parse('2026-01-14T10:00:00Z'),
  timeZone: 'Europe/London',
};
const TIMES = {
  startDate: '2026-01-14T09:00:00.000Z',
  endDate: '2026-01-14T10:00:00.000Z',
  timeZone: 'Europe/London',
  endTimeZone: 'Europe/London',
};

beforeEach(() => {
  jest.resetAllMocks();
  CalendarEvents.findCalendars.mockResolvedValue([HOME, HOLIDAYS]);
});

it.each([
  ['authorized', true],
  ['denied', false],
  ['restricted', false],
  ['undetermined', false],
])('reads the status %s as permission=%s', async (status, expected) => {
  CalendarEvents.checkPermissions.mockResolvedValue(status);

  expect(await calendarSink.hasPermission()).toBe(expected);
});

it('resolves with the answer to the permission prompt', async () => {
  CalendarEvents.requestPermissions.mockResolvedValue('denied');

  expect(await calendarSink.requestPermission()).toBe(false);
});

it('lists only writable calendars', async () => {
  expect(await calendarSink.listCalendars()).toEqual([
    { id: '3', title: 'Home', accountName: 'iCloud', color: '#1BADF8' },
  ]);
});

it('creates a calendar with every field that Android requires', async () => {
  await calendarSink.createCalendar('Roamleaf', '#17735A');

  expect(CalendarEvents.saveCalendar).toHaveBeenCalledWith({
    title: 'Roamleaf',
    name: 'Roamleaf',
    color: '#17735A',
    entityType: 'event',
    accessLevel: 'owner',
    ownerAccount: 'Roamleaf',
    source: { name: 'Roamleaf', isLocalAccount: true },
  });
});

it('creates an event without an id key, with the notes for both platforms', async () => {
  await calendarSink.createEvent('3', CONTENT, 'marker');

  expect(CalendarEvents.saveEvent.mock.lastCall).toStrictEqual([
    '☕ Café',
    { ...TIMES, calendarId: '3', notes: 'marker', description: 'marker' },
  ]);
});

it.each(['4', '99'])('refuses to create an event in unusable calendar %s', async calendarId => {
  await expect(calendarSink.createEvent(calendarId, CONTENT, '')).rejects.toThrow('calendarId');
});

it('updates an event without replacing its notes', async () => {
  await calendarSink.updateEvent('17', CONTENT);

  expect(CalendarEvents.saveEvent.mock.lastCall).toStrictEqual(['☕ Café', { ...TIMES, id: '17' }]);
});

it.each([
  ['iOS', { notes: 'marker' }, 'marker'],
  ['Android', { description: 'marker' }, 'marker'],
  ['Android without a description', { description: null }, ''],
])('reads the notes of an event on %s', async (_platform, fields, notes) => {
  CalendarEvents.findEventById.mockResolvedValue({ id: '17', calendar: HOME, ...fields });

  expect(await calendarSink.findEvent('17')).toEqual({ id: '17', calendarId: '3', notes });
});

it('resolves with null for a deleted event', async () => {
  CalendarEvents.findEventById.mockResolvedValue(null);

  expect(await calendarSink.findEvent('17')).toBeNull();
});

it('lists only the events of writable calendars', async () => {
  CalendarEvents.fetchAllEvents.mockResolvedValue([
    { id: '17', calendar: HOME, notes: '' },
    { id: '18', calendar: HOLIDAYS, notes: '' },
  ]);

  expect(await calendarSink.listEvents(CONTENT)).toEqual([
    { id: '17', calendarId: '3', notes: '' },
  ]);
});

it('rejects when Android reports a failed removal as false', async () => {
  CalendarEvents.removeEvent.mockResolvedValue(false);

  await expect(calendarSink.deleteEvent('17')).rejects.toThrow('eventId=17');
});
