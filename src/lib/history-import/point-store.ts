import type { Sample } from '@/lib/detection/types';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { TimeRange } from '@/lib/time/days';
import { HOUR_MS } from '@/lib/time/durations';

export interface TrackPoint extends Sample {
  /** Differs on the two sides of a break in recording. */
  segmentIndex: number;
}

/** Takes points in any order and returns them in time order; equal times keep file order. */
export interface PointStore {
  /** An unknown `speedMps` is NaN. */
  addPoint(coordinate: Coordinate, ts: number, speedMps?: number, segmentIndex?: number): void;
  /** The points from `start` to `end`, both included. */
  listPoints(range: TimeRange): TrackPoint[];
  /** All points, an hour at a time. */
  iterateHours(): Iterable<TrackPoint[]>;
  isEmpty(): boolean;
}

type PackedPoint = [ts: number, lat: number, lon: number, speedMps: number, segmentIndex: number];
const PACKED_LENGTH = 5;

/**
 * A year of GPX has two million points. They are packed as plain numbers, which take a fraction
 * of the memory of objects, and grouped by hour, so that no single sort blocks the thread.
 */
export function createPointStore(): PointStore {
  const valuesByHour = new Map<number, number[]>();

  function unpackHour(hour: number): TrackPoint[] {
    const values = valuesByHour.get(hour) ?? [];
    const points: TrackPoint[] = [];
    for (let index = 0; index < values.length; index += PACKED_LENGTH) {
      const packed = values.slice(index, index + PACKED_LENGTH) as PackedPoint;
      const [ts, lat, lon, speed, segmentIndex] = packed;
      const speedMps = Number.isNaN(speed) ? null : speed;
      points.push({ ts, lat, lon, speedMps, segmentIndex, accuracyM: null, event: null });
    }
    return points.sort((left, right) => left.ts - right.ts);
  }

  return {
    addPoint({ lat, lon }, ts, speedMps = NaN, segmentIndex = 0) {
      const values = valuesByHour.get(getHour(ts)) ?? [];
      values.push(ts, lat, lon, speedMps, segmentIndex);
      valuesByHour.set(getHour(ts), values);
    },
    listPoints({ start, end }) {
      const hourCount = getHour(end) - getHour(start) + 1;
      return Array.from({ length: hourCount }, (_, index) => getHour(start) + index)
        .flatMap(unpackHour)
        .filter(point => point.ts >= start && point.ts <= end);
    },
    *iterateHours() {
      for (const hour of Int32Array.from(valuesByHour.keys()).sort()) yield unpackHour(hour);
    },
    isEmpty: () => valuesByHour.size === 0,
  };
}

function getHour(time: number): number {
  return Math.floor(time / HOUR_MS);
}
