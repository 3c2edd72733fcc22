import type { TimeRange } from '@/lib/time/days';

export interface DeviceCalendar {
  id: string;
  title: string;
  accountName: string;
  /** `#RRGGBB`. */
  color: string;
}

export interface EventContent extends TimeRange {
  title: string;
  /** An IANA zone. */
  timeZone: string;
}

export interface ExistingEvent {
  id: string;
  calendarId: string;
  notes: string;
}

/**
 * The phone's writable calendars; read-only ones and their events are never returned. Without
 * permission, every call but the first two rejects.
 */
export interface CalendarSink {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it, and resolves with the answer. */
  requestPermission(): Promise<boolean>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** Resolves with the id of the new calendar. */
  createCalendar(title: string, color: string): Promise<string>;
  findEvent(eventId: string): Promise<ExistingEvent | null>;
  /** The events that overlap `range`. */
  listEvents(range: TimeRange): Promise<ExistingEvent[]>;
  /** Resolves with the id of the new event. */
  createEvent(calendarId: string, content: EventContent, notes: string): Promise<string>;
  /** The event must exist. Its calendar and notes stay as they are. */
  updateEvent(eventId: string, content: EventContent): Promise<void>;
  /** The event must exist. */
  deleteEvent(eventId: string): Promise<void>;
}

export interface CalendarDependencies {
  calendarSink: CalendarSink;
}
