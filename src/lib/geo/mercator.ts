import type { MapInsets } from '@/lib/interfaces/map-view';
import { type Bounds, getLongitudeSpan } from './bounds';
import { type Coordinate, RADIANS_PER_DEGREE, unwrapLongitude, wrapLongitude } from './coordinate';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  center: Coordinate;
  zoom: number;
}

const TILE_SIZE = 256;
const MAXIMUM_LAT = 85.05;

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Web Mercator, with the world as the unit square and y growing southwards. */
export function projectCoordinate({ lat, lon }: Coordinate): Point {
  const radians = Math.max(-MAXIMUM_LAT, Math.min(MAXIMUM_LAT, lat)) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude((x - 0.5) * 360),
  };
}

/** The camera that shows `bounds` as large as possible inside `insets`. */
export function fitCamera(bounds: Bounds, size: Size, insets: MapInsets): Camera {
  const northWest = projectCoordinate({ lat: bounds.north, lon: bounds.west });
  const spanX = getLongitudeSpan(bounds) / 360;
  const spanY = projectCoordinate({ lat: bounds.south, lon: bounds.west }).y - northWest.y;
  const worldSize = Math.min(
    Math.max(1, size.width - insets.left - insets.right) / spanX,
    Math.max(1, size.height - insets.top - insets.bottom) / spanY,
  );
  const center = unprojectPoint({
    x: northWest.x + spanX / 2 + (insets.right - insets.left) / 2 / worldSize,
    y: northWest.y + spanY / 2 + (insets.bottom - insets.top) / 2 / worldSize,
  });
  return { center, zoom: Math.log2(worldSize / TILE_SIZE) };
}

/** The position of `coordinate` in a view of `size`, on the copy of the world nearest the centre. */
export function projectToView(coordinate: Coordinate, camera: Camera, size: Size): Point {
  const lon = unwrapLongitude(coordinate.lon, camera.center.lon);
  const point = projectCoordinate({ lat: coordinate.lat, lon });
  const center = projectCoordinate(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - center.x) * worldSize + size.width / 2,
    y: (point.y - center.y) * worldSize + size.height / 2,
  };
}

export function getVisibleBounds(camera: Camera, size: Size): Bounds {
  const center = projectCoordinate(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const [halfX, halfY] = [size.width / 2 / worldSize, size.height / 2 / worldSize];
  const northWest = unprojectPoint({ x: center.x - halfX, y: center.y - halfY });
  const southEast = unprojectPoint({ x: center.x + halfX, y: center.y + halfY });
  const [west, east] = halfX >= 0.5 ? [-180, 180] : [northWest.lon, southEast.lon];
  return { north: northWest.lat, south: southEast.lat, west, east };
}
