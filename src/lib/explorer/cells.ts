import {
  type Coordinate,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  subdivideLine,
  wrapLongitude,
} from '@/lib/geo/coordinate';
import type { PathSection } from '@/lib/geo/path';

export const CELL_SIZE_M = 10_000;
export const CELL_AREA_KM2 = (CELL_SIZE_M / 1000) ** 2;
const PATH_STEP_M = 1000;

/** The grid has rows of equal height; each row has as many columns as keep its cells square. */
export const CELL_ROW_COUNT = Math.round((180 * METERS_PER_DEGREE) / CELL_SIZE_M);
export const CELL_HEIGHT_DEGREES = 180 / CELL_ROW_COUNT;

export function getCellColumnCount(row: number): number {
  const centerLat = -90 + (row + 0.5) * CELL_HEIGHT_DEGREES;
  return Math.round(2 * CELL_ROW_COUNT * Math.cos(centerLat * RADIANS_PER_DEGREE));
}

/** `row:column`, counted from the south pole and from the antimeridian eastwards. */
export function getCellId({ lat, lon }: Coordinate): string {
  const row = Math.min(CELL_ROW_COUNT - 1, Math.floor((lat + 90) / CELL_HEIGHT_DEGREES));
  const column = Math.floor(((wrapLongitude(lon) + 180) / 360) * getCellColumnCount(row));
  return `${row}:${column}`;
}

export function parseCellId(cellId: string): { row: number; column: number } {
  const separatorIndex = cellId.indexOf(':');
  return {
    row: Number(cellId.slice(0, separatorIndex)),
    column: Number(cellId.slice(separatorIndex + 1)),
  };
}

/** The cells that the recorded sections of `path` pass through. */
export function listPathCells(path: PathSection[]): string[] {
  const points = path
    .filter(section => section.isRecorded)
    .flatMap(section => subdivideLine(section.points, PATH_STEP_M));
  return [...new Set(points.map(getCellId))];
}
