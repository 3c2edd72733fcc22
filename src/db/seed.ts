import { BUILT_IN_TRANSPORTS } from '@/lib/detection/transport';
import {
  DEFAULT_ACTIVITY_ID,
  STARTER_ACTIVITIES,
  TRANSPORT_TAGS,
} from '@/lib/labels/starter-labels';
import { getTagNameKey } from '@/lib/labels/tags';
import type { Queryable } from './database';
import { activities, settings, tags } from './schema';

/** Inserts the rows that an empty database starts with. */
export async function seedDatabase(database: Queryable): Promise<void> {
  await database.insert(settings).values({ id: 1 });
  await database.insert(activities).values(
    Object.values(STARTER_ACTIVITIES).map(activity => ({
      ...activity,
      isDefault: activity.id === DEFAULT_ACTIVITY_ID,
    })),
  );
  await database.insert(tags).values(
    BUILT_IN_TRANSPORTS.map(transport => ({
      ...TRANSPORT_TAGS[transport],
      nameKey: getTagNameKey(TRANSPORT_TAGS[transport].name),
      kind: 'transport' as const,
      builtInTransport: transport,
    })),
  );
}
