import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import type { Position } from 'geojson';
import { PbfReader } from 'pbf';
import { feature } from 'topojson-client';
import countriesUrl from 'world-atlas/countries-50m.json?url';
import { unwrapLongitude } from '@/lib/geo/coordinate';
import { type Point, projectCoordinate } from '@/lib/geo/mercator';

const TILE_ZOOM = 15;
const TILE_EXTENT = 4096;
const TILE_URLS = import.meta.glob<string>(
  '../../../node_modules/@mapbox/mvt-fixtures/real-world/sanfrancisco/*.mvt',
  {
    eager: true,
    query: '?url',
    import: 'default',
  },
);

/** The world in these units has enough precision for a canvas path. */
export const COUNTRY_WORLD_SIZE = 2 ** 14;
export const STREET_WORLD_SIZE = 2 ** TILE_ZOOM * TILE_EXTENT;

export interface StreetTile {
  /** In the unit square. */
  origin: Point;
  parks: Path2D;
  water: Path2D;
  buildings: Path2D;
  roads: Path2D;
}

export interface Basemap {
  countries: Path2D;
  tiles: StreetTile[];
}

/** Natural Earth countries, and OpenStreetMap streets for a part of San Francisco. */
export async function loadBasemap(): Promise<Basemap> {
  const tiles = Object.entries(TILE_URLS).map(([path, url]) => loadTile(path, url));
  return { countries: await loadCountries(), tiles: await Promise.all(tiles) };
}

async function loadCountries(): Promise<Path2D> {
  const topology = await (await fetch(countriesUrl)).json();
  const collection = feature(
    topology,
    topology.objects.countries,
  ) as unknown as GeoJSON.FeatureCollection<GeoJSON.Polygon | GeoJSON.MultiPolygon>;
  const rings = collection.features.flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
  );
  return createPath(rings.map(projectRing));
}

/** Longitudes continue past ±180, so that a ring across the antimeridian stays in one piece. */
function projectRing(ring: Position[]): Point[] {
  let previousLon = ring[0]?.[0] ?? 0;
  return ring.map(([lon = 0, lat = 0]) => {
    previousLon = unwrapLongitude(lon, previousLon);
    const { x, y } = projectCoordinate({ lat, lon: previousLon });
    return { x: x * COUNTRY_WORLD_SIZE, y: y * COUNTRY_WORLD_SIZE };
  });
}

async function loadTile(path: string, url: string): Promise<StreetTile> {
  const [column = 0, row = 0] =
    path
      .match(/(\d+)-(\d+)\.mvt$/)
      ?.slice(1)
      .map(Number) ?? [];
  const { layers } = new VectorTile(new PbfReader(await (await fetch(url)).arrayBuffer()));
  function createLayerPath(
    name: string,
    isIncluded: (item: VectorTileFeature) => boolean = () => true,
  ): Path2D {
    const layer = layers[name];
    const features = layer
      ? Array.from({ length: layer.length }, (_, index) => layer.feature(index))
      : [];
    return createPath(features.filter(isIncluded).flatMap(item => item.loadGeometry()));
  }
  return {
    origin: { x: column / 2 ** TILE_ZOOM, y: row / 2 ** TILE_ZOOM },
    parks: createLayerPath('landuse', item => item.properties.class === 'park'),
    water: createLayerPath('water'),
    buildings: createLayerPath('building'),
    roads: createLayerPath(
      'road',
      item => !['path', 'service'].includes(String(item.properties.class)),
    ),
  };
}

function createPath(lines: Point[][]): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    line.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
  }
  return path;
}
