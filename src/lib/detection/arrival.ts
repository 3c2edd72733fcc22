import {
  type Coordinate,
  getDistanceM,
  unwrapLongitude,
  wrapLongitude,
} from '@/lib/geo/coordinate';
import { MINUTE_MS } from '@/lib/time/durations';
import { CORE_RADIUS_M, VISIT_RADIUS_M } from './thresholds';
import type { Center, Sample } from './types';

/** Crossing from the visit radius to the core takes no longer; more time there is dwell. */
const MAXIMUM_APPROACH_MS = 3 * MINUTE_MS;

export interface Dwell {
  center: Center;
  start: number;
  end: number;
}

/** True when `sample` is in the core radius, or too inaccurate to show otherwise. */
export function isInCore(sample: Sample, distanceM: number): boolean {
  return distanceM <= Math.max(CORE_RADIUS_M, (sample.accuracyM ?? 0) / 2);
}

/** True when `first` and `second` cannot both lie within the radius of one visit. */
export function exceedsVisitDiameter(first: Sample, second: Sample): boolean {
  return getDistanceM(first, second) > 2 * VISIT_RADIUS_M + (second.accuracyM ?? 0);
}

/**
 * Measures the stop at the end of `samples`, without its approach and exit.
 * `trailingDwellMs` is the time spent at the last sample after it was taken.
 */
export function measureDwell(samples: Sample[], trailingDwellMs: number): Dwell | null {
  const center = getTimeWeightedCenter(samples, trailingDwellMs);
  let inside: Sample[] = [];
  let core: Sample[] = [];
  for (const sample of samples) {
    const distanceM = getDistanceM(center, sample);
    if (distanceM - (sample.accuracyM ?? 0) > VISIT_RADIUS_M) {
      [inside, core] = [[], []];
      continue;
    }
    inside.push(sample);
    if (isInCore(sample, distanceM)) core.push(sample);
  }
  const [first, last] = [inside[0], inside[inside.length - 1]];
  if (first === undefined || last === undefined) return null;

  const start = Math.min(core[0]?.ts ?? last.ts, first.ts + MAXIMUM_APPROACH_MS);
  const coreEnd = Math.max(core[core.length - 1]?.ts ?? start, last.ts - MAXIMUM_APPROACH_MS);
  const end = trailingDwellMs > 0 ? last.ts + trailingDwellMs : coreEnd;
  const atRest = inside.filter(sample => sample.ts >= start && sample.ts <= end);
  return { center: atRest.reduce(refineCenter, { ...center, weight: 0 }), start, end };
}

/** Adds `sample` to the mean position, which averages out the noise that a median keeps. */
export function refineCenter(center: Center, sample: Sample): Center {
  const sampleWeight = 1 / Math.max(CORE_RADIUS_M, sample.accuracyM ?? 0) ** 2;
  const weight = center.weight + sampleWeight;
  const share = sampleWeight / weight;
  return {
    lat: center.lat + (sample.lat - center.lat) * share,
    lon: wrapLongitude(center.lon + wrapLongitude(sample.lon - center.lon) * share),
    weight,
  };
}

/** Samples are dense on the approach and sparse at rest, so each counts by the time it covers. */
function getTimeWeightedCenter(samples: Sample[], trailingDwellMs: number): Coordinate {
  const referenceLon = samples[0]?.lon ?? 0;
  const weights = samples.map((sample, index) => {
    const before = sample.ts - (samples[index - 1] ?? sample).ts;
    const next = samples[index + 1];
    return before / 2 + (next === undefined ? trailingDwellMs : (next.ts - sample.ts) / 2);
  });
  const lats = samples.map(sample => sample.lat);
  const lons = samples.map(sample => unwrapLongitude(sample.lon, referenceLon));
  return {
    lat: getWeightedMedian(lats, weights),
    lon: wrapLongitude(getWeightedMedian(lons, weights)),
  };
}

function getWeightedMedian(values: number[], weights: number[]): number {
  const entries = values.map((value, index) => ({ value, weight: weights[index] ?? 0 }));
  entries.sort((left, right) => left.value - right.value);
  let remainingWeight = weights.reduce((sum, weight) => sum + weight, 0) / 2;
  for (const { value, weight } of entries) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  throw new RangeError('values must contain at least one number');
}
