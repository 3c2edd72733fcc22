import { eq } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { savePlaceAddress, saveVisitWeather } from '@/db/repositories/lookups';
import { listVisits } from '@/db/repositories/visits';
import { type Place, places, tags, type Visit, visits, visitTags } from '@/db/schema';
import { createId } from '@/lib/create-id';
import { type Coordinate, getDistanceM } from '@/lib/geo/coordinate';
import type { WeatherReport } from '@/lib/interfaces/lookups';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import { getTagNameKey } from '@/lib/labels/tags';
import { PALETTE } from '@/lib/theme/colors';
import { DAY_MS, HOUR_MS } from '@/lib/time/durations';
import { createRandom, type Random } from '../random';
import { type DemoPlace, PLACES } from './places';

const TAGS = [
  {
    name: 'Sam',
    kind: 'person',
    color: PALETTE.pink,
    activities: ['food', 'exercise'],
    probability: 0.5,
  },
  {
    name: 'Ines',
    kind: 'person',
    color: PALETTE.blue,
    activities: ['social', 'outdoors'],
    probability: 0.6,
  },
  { name: 'Tomás', kind: 'person', color: PALETTE.green, activities: ['social'], probability: 0.5 },
  { name: 'lunch', kind: 'general', color: PALETTE.red, activities: ['food'], probability: 0.7 },
  {
    name: 'holiday',
    kind: 'general',
    color: PALETTE.orange,
    activities: ['travel'],
    probability: 1,
  },
  {
    name: 'live music',
    kind: 'general',
    color: PALETTE.purple,
    activities: ['social'],
    probability: 0.25,
  },
] as const;

const NOTES: Partial<Record<DemoPlace['activity'], string[]>> = {
  food: [
    'Window seat. Finally tried the spicy one.',
    'Worth the queue.',
    'Ask for extra lime next time.',
  ],
  exercise: ['Topped the yellow overhang at last.', 'Easy session, mostly slabs.'],
  social: ['Stayed much later than planned.', 'Made plans for the summer.'],
  outdoors: ['The fog lifted just as we arrived.', 'Quiet, with golden light through the trees.'],
};

export function findDemoPlace(coordinate: Coordinate): DemoPlace | undefined {
  return Object.values(PLACES).find(place => getDistanceM(place, coordinate) < 150);
}

/** Weather that varies by day and is warmest in the local afternoon. */
export function getDemoWeather({ lon }: Coordinate, time: number): WeatherReport {
  const solarTime = time + (lon / 15) * HOUR_MS;
  const random = createRandom(Math.floor(solarTime / DAY_MS) ** 2);
  const warmth = Math.cos((((solarTime % DAY_MS) / HOUR_MS - 15) / 12) * Math.PI);
  const daytime = random.drawItem([
    'clear',
    'clear',
    'clear',
    'partlyCloudy',
    'partlyCloudy',
    'overcast',
    'rain',
  ] as const);
  return {
    condition: daytime === 'clear' && warmth < 0.5 ? 'partlyCloudy' : daytime,
    tempC: random.drawNumber(12, 17) + 4 * warmth,
    humidityPct: Math.round(66 - 14 * warmth),
    windKph: random.drawNumber(4, 22),
  };
}

/** Adds what look-ups and a diligent user would have added to the recorded history. */
export async function labelHistory(database: Queryable): Promise<void> {
  const random = createRandom(11);
  const tagRows = TAGS.map(tag => ({ ...tag, id: createId(), nameKey: getTagNameKey(tag.name) }));
  await database.insert(tags).values(tagRows);
  const allVisits = await listVisits(database);

  for (const place of await database.select().from(places)) {
    const demoPlace = findDemoPlace(place);
    if (demoPlace === undefined) continue;
    await savePlaceAddress(database, place.id, demoPlace);
    await database
      .update(places)
      .set({ defaultActivityId: STARTER_ACTIVITIES[demoPlace.activity].id })
      .where(eq(places.id, place.id));
    for (const visit of allVisits.filter(({ placeId }) => placeId === place.id)) {
      await labelVisit(database, visit, place, demoPlace, random);
      const links = tagRows
        .filter(
          tag =>
            tag.activities.some(activity => activity === demoPlace.activity) &&
            random.drawBoolean(tag.probability),
        )
        .map(tag => ({ visitId: visit.id, tagId: tag.id }));
      if (links.length > 0) await database.insert(visitTags).values(links);
    }
  }
}

async function labelVisit(
  database: Queryable,
  visit: Visit,
  place: Place,
  { activity }: DemoPlace,
  random: Random,
): Promise<void> {
  const notes = NOTES[activity];
  const changes = {
    activityId: STARTER_ACTIVITIES[activity].id,
    note: notes && random.drawBoolean(0.25) ? random.drawItem(notes) : '',
    rating: notes && random.drawBoolean(0.6) ? random.drawItem([3, 4, 4, 5, 5]) : null,
  };
  await database.update(visits).set(changes).where(eq(visits.id, visit.id));
  await saveVisitWeather(
    database,
    { ...place, ...visit, attemptCount: 0 },
    getDemoWeather(place, visit.start),
    visit.start,
  );
}
