import { type Coordinate, offsetCoordinate, unwrapLongitude } from '@/lib/geo/coordinate';
import {
  type Camera,
  getWorldSize,
  type Point,
  projectCoordinate,
  projectToView,
  type Size,
} from '@/lib/geo/mercator';
import type { MapViewProps } from '@/lib/interfaces/map-view';
import type { MapColors } from '@/lib/theme/map-colors';
import { type Basemap, COUNTRY_WORLD_SIZE, STREET_WORLD_SIZE } from './basemap';

/** From this zoom the coastline data is too coarse to show, and streets appear. */
const STREET_ZOOM = 11;
const BUILDING_ZOOM = 15;

export function drawBasemap(
  context: CanvasRenderingContext2D,
  basemap: Basemap,
  colors: MapColors,
  camera: Camera,
  size: Size,
): void {
  const worldSize = getWorldSize(camera.zoom);
  const center = projectCoordinate(camera.center);
  function drawLayer(
    origin: Point,
    layerWorldSize: number,
    draw: (pointSize: number) => void,
  ): void {
    context.save();
    context.translate(
      size.width / 2 + (origin.x - center.x) * worldSize,
      size.height / 2 + (origin.y - center.y) * worldSize,
    );
    context.scale(worldSize / layerWorldSize, worldSize / layerWorldSize);
    draw(layerWorldSize / worldSize);
    context.restore();
  }

  context.fillStyle = camera.zoom < STREET_ZOOM ? colors.water : colors.land;
  context.fillRect(0, 0, size.width, size.height);
  if (camera.zoom < STREET_ZOOM) {
    for (const x of [-1, 0, 1]) {
      drawLayer({ x, y: 0 }, COUNTRY_WORLD_SIZE, pointSize => {
        fillPath(context, basemap.countries, colors.land);
        strokePath(context, basemap.countries, colors.boundary, 0.6 * pointSize);
      });
    }
    return;
  }
  for (const tile of basemap.tiles) {
    drawLayer(tile.origin, STREET_WORLD_SIZE, () => {
      fillPath(context, tile.parks, colors.park);
      fillPath(context, tile.water, colors.water);
      if (camera.zoom >= BUILDING_ZOOM) fillPath(context, tile.buildings, colors.building);
    });
  }
  for (const tile of basemap.tiles) {
    drawLayer(tile.origin, STREET_WORLD_SIZE, pointSize =>
      strokePath(context, tile.roads, colors.road, Math.max(50, pointSize)),
    );
  }
}

export function drawOverlays(
  context: CanvasRenderingContext2D,
  { polygons = [], circles = [], lines = [] }: MapViewProps,
  camera: Camera,
  size: Size,
): void {
  for (const polygon of polygons)
    fillPath(context, createViewPath(polygon.points, camera, size), polygon.fillColor);
  for (const circle of circles) {
    const center = projectToView(circle.center, camera, size);
    const radius =
      center.y - projectToView(offsetCoordinate(circle.center, 0, circle.radiusM), camera, size).y;
    const path = new Path2D();
    path.arc(center.x, center.y, radius, 0, 2 * Math.PI);
    fillPath(context, path, circle.fillColor);
    strokePath(context, path, circle.strokeColor, 1);
  }
  for (const line of lines) {
    context.setLineDash(line.isDashed ? [4, 8] : []);
    strokePath(context, createViewPath(line.points, camera, size), line.color, 3);
  }
}

/** Each point is placed next to the previous one, so a shape is never torn at the view's far side. */
function createViewPath(points: Coordinate[], camera: Camera, size: Size): Path2D {
  const path = new Path2D();
  let lon = camera.center.lon;
  for (const point of points) {
    lon = unwrapLongitude(point.lon, lon);
    const x = size.width / 2 + ((lon - camera.center.lon) / 360) * getWorldSize(camera.zoom);
    path.lineTo(x, projectToView(point, camera, size).y);
  }
  return path;
}

function fillPath(context: CanvasRenderingContext2D, path: Path2D, color: string): void {
  context.fillStyle = color;
  context.fill(path);
}

function strokePath(
  context: CanvasRenderingContext2D,
  path: Path2D,
  color: string,
  lineWidth: number,
): void {
  Object.assign(context, { strokeStyle: color, lineWidth, lineCap: 'round', lineJoin: 'round' });
  context.stroke(path);
}
