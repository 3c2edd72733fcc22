import type {
  CalendarSink,
  DeviceCalendar,
  EventContent,
  ExistingEvent,
} from '@/lib/interfaces/calendar';
import { PALETTE } from '@/lib/theme/colors';

export interface FakeCalendarSink extends CalendarSink {
  isPermitted: boolean;
  /** What the user answers to the next permission prompt. */
  permissionAnswer: boolean;
  calendars: DeviceCalendar[];
  events: (ExistingEvent & EventContent)[];
  /** Removes the calendar and its events, as the user can in the system's calendar app. */
  deleteCalendar(calendarId: string): void;
}

export interface CalendarFakes {
  calendarSink: FakeCalendarSink;
}

export function createCalendarFakes(): CalendarFakes {
  return { calendarSink: createFakeCalendarSink() };
}

/** Ids are row numbers, as on Android, so the same id can mean different events on two phones. */
function createFakeCalendarSink(): FakeCalendarSink {
  let lastId = 0;

  function requirePermission(): void {
    if (!sink.isPermitted) throw new Error('Calendar permission is not granted');
  }

  function getEventIndex(eventId: string): number {
    requirePermission();
    const index = sink.events.findIndex(event => event.id === eventId);
    if (index < 0) throw new Error(`No event has eventId=${eventId}`);
    return index;
  }

  const sink: FakeCalendarSink = {
    isPermitted: false,
    permissionAnswer: true,
    calendars: [
      { id: 'personal', title: 'Personal', accountName: 'iCloud', color: PALETTE.blue },
      { id: 'work', title: 'Work', accountName: 'alex@example.com', color: PALETTE.orange },
    ],
    events: [],
    hasPermission: async () => sink.isPermitted,
    async requestPermission() {
      sink.isPermitted ||= sink.permissionAnswer;
      return sink.isPermitted;
    },
    async listCalendars() {
      requirePermission();
      return [...sink.calendars];
    },
    async createCalendar(title, color) {
      requirePermission();
      const id = String(++lastId);
      sink.calendars.push({ id, title, accountName: 'iCloud', color });
      return id;
    },
    deleteCalendar(calendarId) {
      sink.calendars = sink.calendars.filter(calendar => calendar.id !== calendarId);
      sink.events = sink.events.filter(event => event.calendarId !== calendarId);
    },
    async findEvent(eventId) {
      requirePermission();
      return sink.events.find(event => event.id === eventId) ?? null;
    },
    async listEvents({ start, end }) {
      requirePermission();
      return sink.events.filter(event => event.start < end && event.end > start);
    },
    async createEvent(calendarId, content, notes) {
      if (!(await sink.listCalendars()).some(calendar => calendar.id === calendarId)) {
        throw new Error(`The fake has no calendar with calendarId=${calendarId}`);
      }
      const id = String(++lastId);
      sink.events.push({ id, calendarId, notes, ...content });
      return id;
    },
    async updateEvent(eventId, content) {
      Object.assign(sink.events[getEventIndex(eventId)]!, content);
    },
    async deleteEvent(eventId) {
      sink.events.splice(getEventIndex(eventId), 1);
    },
  };
  return sink;
}
