import { type Bounds, overlapsLongitudes } from '@/lib/geo/bounds';
import { getWorldSize } from '@/lib/geo/mercator';
import type { MapViewport } from '@/lib/interfaces/map-view';
import { CELL_HEIGHT_DEGREES, CELL_ROW_COUNT, getCellColumnCount, parseCellId } from './cells';

const LEVEL_COUNT = 9;
/** A smaller block, in points, would be invisible. */
const MINIMUM_BLOCK_SIZE = 4;
/** Google Maps lags with many more. */
const MAXIMUM_POLYGON_COUNT = 300;
/** A map joins vertices the short way round, so no edge may approach 180 degrees. */
const MAXIMUM_RUN_DEGREES = 90;

/** The covered columns of each row. A block of level n spans 2^n cells each way. */
type BlockRows = Map<number, Set<number>>;

/** For each level, the horizontal runs of covered blocks by row. */
export type CoverageIndex = Map<number, Bounds[]>[];

export function buildCoverageIndex(cellIds: string[]): CoverageIndex {
  let rows: BlockRows = new Map();
  cellIds.map(parseCellId).forEach(({ row, column }) => addBlock(rows, row, column));
  const index: CoverageIndex = [];
  for (let level = 0; level < LEVEL_COUNT; level += 1) {
    index.push(
      new Map([...rows].map(([row, columns]) => [row, mergeColumns(level, row, columns)])),
    );
    rows = coarsenRows(rows, level);
  }
  return index;
}

/** The covered rectangles in view, at the finest level that is visible and within the limit. */
export function findCoverage(index: CoverageIndex, { bounds, zoom }: MapViewport): Bounds[] {
  const cellSize = (getWorldSize(zoom) * CELL_HEIGHT_DEGREES) / 360;
  const visibleLevel = Math.ceil(Math.log2(MINIMUM_BLOCK_SIZE / cellSize));
  let runs: Bounds[] = [];
  for (
    let level = Math.min(Math.max(0, visibleLevel), LEVEL_COUNT - 1);
    level < LEVEL_COUNT;
    level += 1
  ) {
    runs = [];
    const lastRow = getRow(level, bounds.north);
    for (
      let row = getRow(level, bounds.south);
      row <= lastRow && runs.length <= MAXIMUM_POLYGON_COUNT;
      row += 1
    ) {
      runs.push(
        ...(index[level]?.get(row) ?? []).filter(run =>
          overlapsLongitudes(bounds, run.west, run.east),
        ),
      );
    }
    if (runs.length <= MAXIMUM_POLYGON_COUNT) break;
  }
  return runs;
}

function getRow(level: number, lat: number): number {
  return Math.floor((lat + 90) / (CELL_HEIGHT_DEGREES * 2 ** level));
}

function getColumnCount(level: number, row: number): number {
  const middleCellRow = Math.min(CELL_ROW_COUNT - 1, Math.floor((row + 0.5) * 2 ** level));
  return Math.max(3, Math.ceil(getCellColumnCount(middleCellRow) / 2 ** level));
}

function addBlock(rows: BlockRows, row: number, column: number): void {
  rows.set(row, (rows.get(row) ?? new Set<number>()).add(column));
}

function coarsenRows(rows: BlockRows, level: number): BlockRows {
  const coarseRows: BlockRows = new Map();
  rows.forEach((columns, row) => {
    const coarseRow = Math.floor(row / 2);
    const scale = getColumnCount(level + 1, coarseRow) / getColumnCount(level, row);
    columns.forEach(column => addBlock(coarseRows, coarseRow, Math.floor((column + 0.5) * scale)));
  });
  return coarseRows;
}

function mergeColumns(level: number, row: number, columns: Set<number>): Bounds[] {
  const heightDegrees = CELL_HEIGHT_DEGREES * 2 ** level;
  const widthDegrees = 360 / getColumnCount(level, row);
  const south = row * heightDegrees - 90;
  const north = Math.min(90, south + heightDegrees);
  const runs: Bounds[] = [];
  for (const column of [...columns].sort((left, right) => left - right)) {
    const east = (column + 1) * widthDegrees - 180;
    const run = columns.has(column - 1) ? runs[runs.length - 1] : undefined;
    if (run !== undefined && east - run.west <= MAXIMUM_RUN_DEGREES) run.east = east;
    else runs.push({ south, north, west: column * widthDegrees - 180, east });
  }
  return runs;
}
