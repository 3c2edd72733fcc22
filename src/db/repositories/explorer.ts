import { and, eq, gte, sql } from 'drizzle-orm';
import type { Pin, VisitFilter } from '@/lib/explorer/pins';
import type { Coverage } from '@/lib/explorer/score';
import { type DayKey, toDayKey } from '@/lib/time/days';
import { DAY_MS, MINUTE_MS } from '@/lib/time/durations';
import type { Queryable } from '../database';
import { activities, coveredCells, places, visits } from '../schema';
import { isLiveVisit } from './visits';

export interface CountryStay {
  countryCode: string;
  firstDay: DayKey;
  /** Local days with any time in the country. */
  dayCount: number;
}

/** The places at which one visit passes every filter. */
export function listPins(
  database: Queryable,
  { activityId, minimumRating }: VisitFilter,
): Promise<Pin[]> {
  const isMatch = and(
    eq(visits.placeId, places.id),
    isLiveVisit,
    activityId === null ? undefined : eq(visits.activityId, activityId),
    minimumRating === null ? undefined : gte(visits.rating, minimumRating),
  );
  const latestActivityId = sql`(select activity_id from visits where ${isMatch} order by start_at desc limit 1)`;
  const { id, name, lat, lon, city, region, countryCode } = places;
  return database
    .select({
      id,
      name,
      lat,
      lon,
      city,
      region,
      countryCode,
      symbol: activities.symbol,
      color: activities.color,
    })
    .from(places)
    .crossJoin(activities)
    .where(eq(activities.id, latestActivityId));
}

export async function listCoveredCellIds(database: Queryable): Promise<string[]> {
  return (await database.values<[string]>(sql`select cell_id from ${coveredCells}`)).map(
    ([cellId]) => cellId,
  );
}

export async function getCoverage(database: Queryable): Promise<Coverage> {
  const [row] = await database.values<[number, number]>(sql`
    select (select count(*) from covered_cells), count(distinct country_code) from places
    where exists (select 1 from visits where place_id = places.id and deleted = 0)`);
  return { cellCount: row?.[0] ?? 0, countryCount: row?.[1] ?? 0 };
}

/** In order of first visit. A day that two visits share counts once. */
export async function listCountryStays(database: Queryable, now: number): Promise<CountryStay[]> {
  const rows = await database.values<[string, number, number]>(sql`
    with stays as (
      select country_code, min(start_at) as start_at,
        cast((start_at + start_offset_min * ${MINUTE_MS}) / ${DAY_MS} as integer) as first_day,
        max(cast((coalesce(end_at, ${now}) - 1 + coalesce(end_offset_min, start_offset_min) * ${MINUTE_MS}) / ${DAY_MS} as integer)) as last_day
      from visits join places on places.id = place_id
      where deleted = 0 and country_code is not null
      group by first_day, country_code
    ), new_days as (
      select country_code, start_at, first_day,
        last_day - max(first_day - 1, lag(last_day, 1, 0) over (partition by country_code order by first_day)) as day_count
      from stays
    )
    select country_code, min(first_day), sum(max(0, day_count)) from new_days group by country_code order by min(start_at)`);
  return rows.map(([countryCode, firstDay, dayCount]) => ({
    countryCode,
    firstDay: toDayKey(firstDay * DAY_MS),
    dayCount,
  }));
}
