import CalendarEvents, { type CalendarEventReadable } from 'react-native-calendar-events';
import type {
  CalendarSink,
  DeviceCalendar,
  EventContent,
  ExistingEvent,
} from '@/lib/interfaces/calendar';

export const calendarSink: CalendarSink = {
  hasPermission: async () => (await CalendarEvents.checkPermissions()) === 'authorized',
  requestPermission: async () => (await CalendarEvents.requestPermissions()) === 'authorized',
  listCalendars,

  // iOS reads `title`, `color` and `entityType`. Android requires the others too.
  createCalendar: (title, color) =>
    CalendarEvents.saveCalendar({
      title,
      color,
      entityType: 'event',
      name: title,
      accessLevel: 'owner',
      ownerAccount: title,
      source: { name: title, isLocalAccount: true },
    }),

  async findEvent(eventId) {
    return parseWritableEvent(await CalendarEvents.findEventById(eventId));
  },

  async listEvents({ start, end }) {
    const events = await CalendarEvents.fetchAllEvents(formatInstant(start), formatInstant(end));
    return events.flatMap(event => parseWritableEvent(event) ?? []);
  },

  async createEvent(calendarId, content, notes) {
    // For an unknown id, the library would silently write to the phone's default calendar.
    if (!(await listCalendars()).some(calendar => calendar.id === calendarId)) {
      throw new Error(`No writable calendar has calendarId=${calendarId}`);
    }
    // iOS stores `notes`, and Android `description`.
    const details = { ...formatTimes(content), calendarId, notes, description: notes };
    return CalendarEvents.saveEvent(content.title, details);
  },

  async updateEvent(eventId, content) {
    await CalendarEvents.saveEvent(content.title, { ...formatTimes(content), id: eventId });
  },

  async deleteEvent(eventId) {
    // Android reports every error as false.
    const isRemoved = await CalendarEvents.removeEvent(eventId);
    if (!isRemoved) throw new Error(`removeEvent returned false for eventId=${eventId}`);
  },
};

async function listCalendars(): Promise<DeviceCalendar[]> {
  const calendars = await CalendarEvents.findCalendars();
  return calendars
    .filter(calendar => calendar.allowsModifications)
    .map(({ id, title, source, color }) => ({
      id,
      // Android allows a calendar without a display name.
      title: title || source,
      accountName: source,
      color,
    }));
}

function parseWritableEvent(event: CalendarEventReadable | null): ExistingEvent | null {
  if (!event?.calendar?.allowsModifications) return null;
  const notes = event.notes ?? event.description ?? '';
  return { id: event.id, calendarId: event.calendar.id, notes };
}

function formatTimes({
  start,
  end,
  timeZone,
}: EventContent): Record<'startDate' | 'endDate' | 'timeZone' | 'endTimeZone', string> {
  return {
    startDate: formatInstant(start),
    endDate: formatInstant(end),
    timeZone,
    endTimeZone: timeZone,
  };
}

function formatInstant(time: number): string {
  return new Date(time).toISOString();
}
