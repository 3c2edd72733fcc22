import type { Database } from '@/db/database';
import {
  deleteEventRecord,
  findEventRecord,
  findSyncedVisit,
  saveEventRecord,
  type SyncedVisit,
} from '@/db/repositories/calendar';
import type { CalendarEventRecord } from '@/db/schema';
import type { CalendarSink, EventContent, ExistingEvent } from '@/lib/interfaces/calendar';
import { MINUTE_MS } from '@/lib/time/durations';

/** Calendars round times, so a search covers this much more than the visit. */
const SEARCH_MARGIN_MS = MINUTE_MS;
const SILENT = { isSilent: true };

export interface EventTexts {
  /** Stands in for a missing place name. Coordinates are never written to the calendar. */
  unnamedPlace: string;
  /** The first line of an event's notes. */
  notesHeading: string;
}

/**
 * Each step stores its intent before it changes the calendar, so either function can be repeated
 * after a crash at any point.
 */
export interface EventWriter {
  /** Creates, updates, moves or removes the visit's event so that it matches the rows. */
  syncEvent(visitId: string, calendarId: string): Promise<void>;
  removeEvent(record: CalendarEventRecord): Promise<void>;
}

export function createEventWriter(
  database: Database,
  sink: CalendarSink,
  texts: EventTexts,
): EventWriter {
  const saveRecord = (record: CalendarEventRecord): Promise<void> =>
    database.runTransaction(transaction => saveEventRecord(transaction, record), SILENT);

  async function removeEvent(record: CalendarEventRecord): Promise<void> {
    await saveRecord({ ...record, signature: null });
    const event = await findOwnEvent(sink, record);
    if (event !== null) await sink.deleteEvent(event.id);
    await database.runTransaction(
      transaction => deleteEventRecord(transaction, record.visitId),
      SILENT,
    );
  }

  /** Resolves with the id of the event, which is new unless it already was in `calendarId`. */
  async function writeEvent(
    record: CalendarEventRecord,
    calendarId: string,
    content: EventContent,
  ): Promise<string> {
    const { visitId } = record;
    const event = await findOwnEvent(sink, record);
    if (event?.calendarId === calendarId) {
      await saveRecord({ ...record, eventId: event.id, signature: null });
      await sink.updateEvent(event.id, content);
      return event.id;
    }
    if (event !== null) {
      await saveRecord({ ...record, signature: null });
      await sink.deleteEvent(event.id);
    }
    await saveRecord(createUnconfirmedRecord(visitId, content));
    return sink.createEvent(calendarId, content, `${texts.notesHeading}\n${getMarker(visitId)}`);
  }

  async function syncEvent(visitId: string, calendarId: string): Promise<void> {
    const visit = await findSyncedVisit(database, visitId);
    const record = await findEventRecord(database, visitId);
    if (visit === undefined) {
      if (record !== undefined) await removeEvent(record);
      return;
    }
    const content = createEventContent(visit, texts);
    const signature = JSON.stringify([calendarId, content]);
    if (record?.signature === signature) return;

    // A visit without a record can still have an event, from before a restore.
    const nextRecord = createUnconfirmedRecord(visitId, content);
    const eventId = await writeEvent(record ?? nextRecord, calendarId, content);
    await saveRecord({ ...nextRecord, eventId, signature });
  }

  return { syncEvent, removeEvent };
}

function createEventContent(
  { start, end, symbol, placeName, timeZone }: SyncedVisit,
  texts: EventTexts,
): EventContent {
  return { title: `${symbol} ${placeName ?? texts.unnamedPlace}`, start, end, timeZone };
}

function createUnconfirmedRecord(
  visitId: string,
  { start, end }: EventContent,
): CalendarEventRecord {
  return { visitId, eventId: null, start, end, signature: null };
}

function getMarker(visitId: string): string {
  return `[roamleaf:${visitId}]`;
}

/**
 * Only the marker in its notes proves that an event is ours: Android reuses event ids, and iOS
 * replaces them when an account is synchronized again.
 */
async function findOwnEvent(
  sink: CalendarSink,
  { visitId, eventId, start, end }: CalendarEventRecord,
): Promise<ExistingEvent | null> {
  const hasMarker = (event: ExistingEvent): boolean => event.notes.includes(getMarker(visitId));
  const event = eventId === null ? null : await sink.findEvent(eventId);
  if (event !== null && hasMarker(event)) return event;
  const range = { start: start - SEARCH_MARGIN_MS, end: end + SEARCH_MARGIN_MS };
  return (await sink.listEvents(range)).find(hasMarker) ?? null;
}
