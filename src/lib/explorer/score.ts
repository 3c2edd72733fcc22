import { z } from 'zod';
import { CELL_AREA_KM2 } from './cells';

export const POINTS_PER_COUNTRY = 50;
const EARTH_AREA_KM2 = 510_072_000;

export interface Coverage {
  cellCount: number;
  countryCount: number;
}

export function getGroundPoints(cellCount: number): number {
  return Math.round(1000 * Math.log10(1 + cellCount));
}

export function getExplorerScore({ cellCount, countryCount }: Coverage): number {
  return getGroundPoints(cellCount) + POINTS_PER_COUNTRY * countryCount;
}

export function getCoveredAreaKm2(cellCount: number): number {
  return cellCount * CELL_AREA_KM2;
}

export function getWorldPercentage(cellCount: number): number {
  return (100 * getCoveredAreaKm2(cellCount)) / EARTH_AREA_KM2;
}

/** `[score, percentile]` pairs in which a higher score never has a lower percentile. */
export const scoreTableSchema = z
  .array(z.tuple([z.number().nonnegative(), z.number().min(0).max(100)]))
  .min(1)
  .max(10_000)
  .transform(pairs => [...pairs].sort(([leftScore], [rightScore]) => leftScore - rightScore))
  .refine(pairs =>
    pairs.every(([, percentile], index) => percentile >= (pairs[index - 1]?.[1] ?? 0)),
  );

export type ScoreTable = z.infer<typeof scoreTableSchema>;

/** The percentile of the highest entry that `score` has reached. */
export function findPercentile(table: ScoreTable, score: number): number {
  return table.filter(([entryScore]) => entryScore <= score).pop()?.[1] ?? 0;
}
