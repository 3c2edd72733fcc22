import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { AUTOMATIC_TRANSPORTS } from '@/lib/detection/transport';
import {
  DEFAULT_PLACE_RADIUS_M,
  MAXIMUM_NOTE_LENGTH,
  MAXIMUM_PLACE_RADIUS_M,
} from '@/lib/labels/limits';
import { WEATHER_CONDITIONS } from '@/lib/weather/conditions';
import { hasLengthBetween, isBetween, isOneOf } from './constraints';
import { activities, tags } from './labels';

// Instants are UTC milliseconds. Offsets are minutes east of UTC.

const LOOKUP_STATUSES = ['pending', 'done', 'unavailable'] as const;
const VISIT_SOURCES = ['auto', 'manual'] as const;

export const places = sqliteTable(
  'places',
  {
    id: text('id').primaryKey(),
    /** Null until the geocoder or the user names the place. */
    name: text('name'),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    radiusM: integer('radius_m').notNull().default(DEFAULT_PLACE_RADIUS_M),
    countryCode: text('country_code'),
    region: text('region'),
    city: text('city'),
    geoRef: text('geo_ref'),
    timeZone: text('time_zone').notNull(),
    cellId: text('cell_id').notNull(),
    defaultActivityId: text('default_activity_id').references(() => activities.id, {
      onDelete: 'set null',
    }),
    /** When the user last chose this place for a visit; it decides between overlapping places. */
    lastChosenAt: integer('last_chosen_at'),
    lookupStatus: text('lookup_status', { enum: LOOKUP_STATUSES }).notNull().default('pending'),
    lookupAttemptCount: integer('lookup_attempt_count').notNull().default(0),
    createdAt: integer('created_at').notNull(),
  },
  table => [
    index('places_lat').on(table.lat),
    index('places_cell').on(table.cellId),
    index('places_pending_lookup')
      .on(table.lookupAttemptCount, sql`created_at desc`)
      .where(sql`lookup_status = 'pending'`),
    check('places_lat_range', isBetween(table.lat, -90, 90)),
    check('places_lon_range', isBetween(table.lon, -180, 180)),
    check('places_radius_range', isBetween(table.radiusM, 1, MAXIMUM_PLACE_RADIUS_M)),
  ],
);

export const weather = sqliteTable('weather', {
  id: text('id').primaryKey(),
  condition: text('condition', { enum: WEATHER_CONDITIONS }).notNull(),
  tempC: real('temp_c').notNull(),
  humidityPct: real('humidity_pct').notNull(),
  windKph: real('wind_kph').notNull(),
  fetchedAt: integer('fetched_at').notNull(),
});

export const visits = sqliteTable(
  'visits',
  {
    id: text('id').primaryKey(),
    placeId: text('place_id')
      .notNull()
      .references(() => places.id),
    start: integer('start_at').notNull(),
    /** Null for the open visit. */
    end: integer('end_at'),
    startOffsetMin: integer('start_offset_min').notNull(),
    endOffsetMin: integer('end_offset_min'),
    isEndEstimated: integer('is_end_estimated', { mode: 'boolean' }).notNull().default(false),
    activityId: text('activity_id')
      .notNull()
      .references(() => activities.id),
    /** True once the user has set the activity, so a place's default no longer replaces it. */
    isActivityChosen: integer('is_activity_chosen', { mode: 'boolean' }).notNull().default(false),
    rating: integer('rating'),
    note: text('note').notNull().default(''),
    source: text('source', { enum: VISIT_SOURCES }).notNull(),
    weatherId: text('weather_id').references(() => weather.id),
    weatherStatus: text('weather_status', { enum: LOOKUP_STATUSES }).notNull().default('pending'),
    weatherAttemptCount: integer('weather_attempt_count').notNull().default(0),
    deleted: integer('deleted', { mode: 'boolean' }).notNull().default(false),
  },
  table => [
    index('visits_start').on(table.start),
    index('visits_place').on(table.placeId, table.start, table.end, table.deleted),
    index('visits_activity').on(table.activityId, table.deleted, table.start, table.end),
    index('visits_with_note')
      .on(table.start)
      .where(sql`note <> '' and deleted = 0`),
    uniqueIndex('visits_one_open')
      .on(table.deleted)
      .where(sql`end_at is null and deleted = 0`),
    index('visits_pending_weather')
      .on(table.weatherAttemptCount, sql`start_at desc`)
      .where(sql`weather_status = 'pending' and deleted = 0`),
    check('visits_end_after_start', sql`${table.end} > ${table.start}`),
    check('visits_end_offset', sql`(${table.end} is null) = (${table.endOffsetMin} is null)`),
    check('visits_rating_range', isBetween(table.rating, 1, 5)),
    check('visits_note_length', hasLengthBetween(table.note, 0, MAXIMUM_NOTE_LENGTH)),
    check('visits_source', isOneOf(table.source, VISIT_SOURCES)),
  ],
);

export const visitTags = sqliteTable(
  'visit_tags',
  {
    visitId: text('visit_id')
      .notNull()
      .references(() => visits.id, { onDelete: 'cascade' }),
    tagId: text('tag_id')
      .notNull()
      .references(() => tags.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.visitId, table.tagId] }),
    index('visit_tags_tag').on(table.tagId),
  ],
);

export const trips = sqliteTable(
  'trips',
  {
    id: text('id').primaryKey(),
    start: integer('start_at').notNull(),
    end: integer('end_at').notNull(),
    startOffsetMin: integer('start_offset_min').notNull(),
    endOffsetMin: integer('end_offset_min').notNull(),
    /** Null only where a recording or an imported file begins or ends on the move. */
    fromVisitId: text('from_visit_id').references(() => visits.id),
    toVisitId: text('to_visit_id').references(() => visits.id),
    distanceM: integer('distance_m').notNull(),
    transportTagId: text('transport_tag_id')
      .notNull()
      .references(() => tags.id),
    /** True once the user has set the transport, so a choice on an earlier trip no longer replaces it. */
    isTransportChosen: integer('is_transport_chosen', { mode: 'boolean' }).notNull().default(false),
    /** What the speed indicated; the trip returns to it when its custom tag is deleted. */
    automaticTransport: text('automatic_transport', { enum: AUTOMATIC_TRANSPORTS }).notNull(),
    /** See `encodePath`. */
    pathJson: text('path_json').notNull(),
  },
  table => [
    index('trips_start').on(table.start),
    index('trips_from_visit').on(table.fromVisitId),
    index('trips_to_visit').on(table.toVisitId),
    index('trips_transport').on(table.transportTagId, table.start, table.end, table.distanceM),
    check('trips_end_after_start', sql`${table.end} > ${table.start}`),
    check('trips_distance', sql`${table.distanceM} >= 0`),
  ],
);

/** The transport that the user chose between two places, in either direction. */
export const transportRules = sqliteTable(
  'transport_rules',
  {
    firstPlaceId: text('first_place_id')
      .notNull()
      .references(() => places.id, { onDelete: 'cascade' }),
    secondPlaceId: text('second_place_id')
      .notNull()
      .references(() => places.id, { onDelete: 'cascade' }),
    tagId: text('tag_id')
      .notNull()
      .references(() => tags.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.firstPlaceId, table.secondPlaceId] }),
    check('transport_rules_order', sql`${table.firstPlaceId} <= ${table.secondPlaceId}`),
  ],
);

export const coveredCells = sqliteTable('covered_cells', {
  cellId: text('cell_id').primaryKey(),
  firstVisit: integer('first_visit').notNull(),
});

/** The cells that each trip covers, from which `coveredCells` is recomputed after an edit. */
export const tripCells = sqliteTable(
  'trip_cells',
  {
    tripId: text('trip_id')
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    cellId: text('cell_id').notNull(),
    /** A copy of the trip's start, so that the first trip in a cell is one index look-up. */
    start: integer('start_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.tripId, table.cellId] }),
    index('trip_cells_cell').on(table.cellId, table.start),
  ],
);

export type Place = typeof places.$inferSelect;
export type Visit = typeof visits.$inferSelect;
export type Trip = typeof trips.$inferSelect;
export type Weather = typeof weather.$inferSelect;
