import type { Bounds } from '@/lib/geo/bounds';
import type { Coordinate } from '@/lib/geo/coordinate';

/** Pins closer than this (about a metre) are never shown apart. */
const MINIMUM_SPAN_DEGREES = 0.00001;

/** A quadtree node. Its bounds are tight and never cross the antimeridian. */
export interface PinNode<Item> extends Bounds {
  items: Item[];
  /** The mean position of `items`. */
  center: Coordinate;
  children: PinNode<Item>[];
}

/** Built once for each set of pins, so that a pan visits only the nodes on screen. */
export function buildPinTree<Item extends Coordinate>(items: Item[]): PinNode<Item> {
  const center = { lat: 0, lon: 0 };
  const node: PinNode<Item> = {
    items,
    center,
    children: [],
    south: 90,
    north: -90,
    west: 180,
    east: -180,
  };
  items.forEach(({ lat, lon }) => {
    center.lat += lat / items.length;
    center.lon += lon / items.length;
    if (lat < node.south) node.south = lat;
    if (lat > node.north) node.north = lat;
    if (lon < node.west) node.west = lon;
    if (lon > node.east) node.east = lon;
  });
  if (
    node.north - node.south > MINIMUM_SPAN_DEGREES ||
    node.east - node.west > MINIMUM_SPAN_DEGREES
  ) {
    node.children = splitIntoQuadrants(node).map(buildPinTree);
  }
  return node;
}

function splitIntoQuadrants<Item extends Coordinate>(node: PinNode<Item>): Item[][] {
  const middleLat = (node.south + node.north) / 2;
  const middleLon = (node.west + node.east) / 2;
  const quadrants: Item[][] = [[], [], [], []];
  node.items.forEach(item =>
    quadrants[(item.lat > middleLat ? 2 : 0) + (item.lon > middleLon ? 1 : 0)]?.push(item),
  );
  return quadrants.filter(quadrant => quadrant.length > 0);
}
