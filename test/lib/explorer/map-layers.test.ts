import {
  CELL_HEIGHT_DEGREES,
  CELL_ROW_COUNT,
  getCellColumnCount,
  getCellId,
  parseCellId,
} from '@/lib/explorer/cells';
import { findClusters } from '@/lib/explorer/clusters';
import { buildCoverageIndex, findCoverage } from '@/lib/explorer/coverage';
import { buildPinTree } from '@/lib/explorer/pin-tree';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@/lib/geo/coordinate';
import { getVisibleBounds, getWorldSize } from '@/lib/geo/mercator';
import { createCoordinate, ORIGIN } from '../../support/samples';

function createViewport(center, zoom) {
  return { center, zoom, bounds: getVisibleBounds({ center, zoom }, { width: 390, height: 844 }) };
}

const countItems = (items, viewport) =>
  findClusters(buildPinTree(items), viewport).map(cluster => cluster.itemCount);

describe('cells', () => {
  it.each([0, 30, 60, 80, 89])('have an area of about 100 km² at latitude %d', lat => {
    const { row } = parseCellId(getCellId({ lat, lon: 10 }));
    const heightKm = (CELL_HEIGHT_DEGREES * METERS_PER_DEGREE) / 1000;
    const widthKm =
      (360 * METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) /
      1000 /
      getCellColumnCount(row);

    expect(Math.abs(heightKm * widthKm - 100)).toBeLessThan(5);
  });

  it('are the same at longitudes 180 and -180', () => {
    expect(getCellId({ lat: 10, lon: 180 })).toBe(getCellId({ lat: 10, lon: -180 }));
  });

  it('include both poles', () => {
    expect([getCellId({ lat: -90, lon: 0 }), getCellId({ lat: 90, lon: 0 })]).toEqual([
      '0:1',
      `${CELL_ROW_COUNT - 1}:1`,
    ]);
  });
});

describe('clusters', () => {
  const neighbors = [createCoordinate(0), createCoordinate(300)];

  it('join pins that would overlap', () => {
    expect(countItems(neighbors, createViewport(ORIGIN, 10))).toEqual([2]);
  });

  it('separate when the map is zoomed in', () => {
    expect(countItems(neighbors, createViewport(ORIGIN, 15))).toEqual([1, 1]);
  });

  it('keep pins at one spot together at any zoom', () => {
    expect(countItems([ORIGIN, ORIGIN], createViewport(ORIGIN, 21))).toEqual([2]);
  });

  it('leave out pins that are off screen', () => {
    expect(countItems([ORIGIN, createCoordinate(50_000)], createViewport(ORIGIN, 15))).toEqual([1]);
  });

  it('join pins on both sides of the antimeridian', () => {
    const pins = [
      { lat: -16.8, lon: 179.99 },
      { lat: -16.8, lon: -179.99 },
    ];

    expect(countItems(pins, createViewport(pins[0], 8))).toEqual([2]);
  });

  it('are empty without pins', () => {
    expect(countItems([], createViewport(ORIGIN, 0))).toEqual([]);
  });
});

describe('coverage', () => {
  const findRuns = (points, viewport) =>
    findCoverage(buildCoverageIndex(points.map(getCellId)), viewport);

  it('merges adjacent cells of a row', () => {
    expect(
      findRuns(
        [0, 10_000, 20_000].map(eastM => createCoordinate(eastM)),
        createViewport(ORIGIN, 8),
      ),
    ).toHaveLength(1);
  });

  it('splits at the antimeridian', () => {
    const points = [
      { lat: -16.8, lon: 179.99 },
      { lat: -16.8, lon: -179.99 },
    ];

    expect(findRuns(points, createViewport(points[0], 8))).toMatchObject([
      { west: -180 },
      { east: expect.closeTo(180) },
    ]);
  });

  it('keeps one cell visible at world zoom', () => {
    const [run] = findRuns([ORIGIN], createViewport(ORIGIN, 1));

    expect(((run.east - run.west) / 360) * getWorldSize(1)).toBeGreaterThanOrEqual(4);
  });

  it('becomes coarser to stay within 300 polygons', () => {
    const checkerboard = Array.from({ length: 1600 }, (_, index) =>
      createCoordinate((index % 40) * 20_000 - 400_000, Math.floor(index / 40) * 20_000 - 400_000),
    );

    const runCount = findRuns(checkerboard, createViewport(ORIGIN, 6)).length;

    expect(runCount).toBeGreaterThan(0);
    expect(runCount).toBeLessThanOrEqual(300);
  });
});
