import { sql } from 'drizzle-orm';
import { createDetectorState } from '@/lib/detection/detect-visits';
import type { DetectorState } from '@/lib/detection/types';
import type { Queryable } from '../database';
import { detectorState } from '../schema';

export interface DetectorProgress {
  state: DetectorState;
  lastSampleId: number;
}

export async function getDetectorProgress(database: Queryable): Promise<DetectorProgress> {
  const { state, lastSampleId } = detectorState;
  const row = await database.select({ state, lastSampleId }).from(detectorState).get();
  return row ?? { state: createDetectorState(), lastSampleId: 0 };
}

export async function saveDetectorProgress(
  database: Queryable,
  progress: DetectorProgress,
): Promise<void> {
  await database
    .insert(detectorState)
    .values({ id: 1, ...progress })
    .onConflictDoUpdate({
      target: detectorState.id,
      set: { lastSampleId: sql`excluded.last_sample_id`, state: sql`excluded.state_json` },
    });
}
