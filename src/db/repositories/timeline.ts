import { eq, inArray, type SQL } from 'drizzle-orm';
import { decodePath } from '@/lib/geo/path';
import type { TimeRange } from '@/lib/time/days';
import type { Span, TimelineTrip, TimelineVisit } from '@/lib/timeline/types';
import type { Queryable } from '../database';
import { activities, places, tags, trips, visits, visitTags, weather } from '../schema';
import { isTripAround } from './trips';
import { isVisitAround } from './visits';

const VISIT_SPAN = {
  start: visits.start,
  end: visits.end,
  startOffsetMin: visits.startOffsetMin,
  endOffsetMin: visits.endOffsetMin,
};
const TRIP_SPAN = {
  start: trips.start,
  end: trips.end,
  startOffsetMin: trips.startOffsetMin,
  endOffsetMin: trips.endOffsetMin,
};

/** The visits that match `condition`, in time order, with everything that their rows show. */
export async function listTimelineVisits(
  database: Queryable,
  condition: SQL,
): Promise<TimelineVisit[]> {
  const rows = await database
    .select({
      ...VISIT_SPAN,
      id: visits.id,
      isEndEstimated: visits.isEndEstimated,
      rating: visits.rating,
      note: visits.note,
      weatherStatus: visits.weatherStatus,
      place: {
        id: places.id,
        name: places.name,
        lat: places.lat,
        lon: places.lon,
        city: places.city,
        countryCode: places.countryCode,
      },
      activity: activities,
      weather: {
        condition: weather.condition,
        tempC: weather.tempC,
        humidityPct: weather.humidityPct,
        windKph: weather.windKph,
      },
    })
    .from(visits)
    .innerJoin(places, eq(places.id, visits.placeId))
    .innerJoin(activities, eq(activities.id, visits.activityId))
    .leftJoin(weather, eq(weather.id, visits.weatherId))
    .where(condition)
    .orderBy(visits.start);
  const links = await database
    .select({
      visitId: visitTags.visitId,
      tag: { id: tags.id, name: tags.name, kind: tags.kind, color: tags.color },
    })
    .from(visitTags)
    .innerJoin(tags, eq(tags.id, visitTags.tagId))
    .where(
      inArray(
        visitTags.visitId,
        rows.map(row => row.id),
      ),
    )
    .orderBy(tags.nameKey);
  return rows.map(row => ({
    ...row,
    tags: links.filter(link => link.visitId === row.id).map(link => link.tag),
  }));
}

/** The trips that match `condition`, in time order, with their routes and transport. */
export async function listTimelineTrips(
  database: Queryable,
  condition: SQL,
): Promise<TimelineTrip[]> {
  const rows = await database
    .select({
      ...TRIP_SPAN,
      id: trips.id,
      distanceM: trips.distanceM,
      pathJson: trips.pathJson,
      transport: { id: tags.id, name: tags.name, builtInTransport: tags.builtInTransport },
    })
    .from(trips)
    .innerJoin(tags, eq(tags.id, trips.transportTagId))
    .where(condition)
    .orderBy(trips.start);
  return rows.map(({ pathJson, ...trip }) => ({ ...trip, path: decodePath(pathJson) }));
}

/** The times of the visits and trips in and next to `range`. */
export async function listSpansAround(database: Queryable, range: TimeRange): Promise<Span[]> {
  const visitSpans = await database.select(VISIT_SPAN).from(visits).where(isVisitAround(range));
  const tripSpans = await database.select(TRIP_SPAN).from(trips).where(isTripAround(range));
  return [...visitSpans, ...tripSpans];
}
