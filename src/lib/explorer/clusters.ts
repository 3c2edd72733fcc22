import { overlapsLongitudes } from '@/lib/geo/bounds';
import { type Coordinate, RADIANS_PER_DEGREE } from '@/lib/geo/coordinate';
import { getWorldSize, type Point, projectToView } from '@/lib/geo/mercator';
import type { MapViewport } from '@/lib/interfaces/map-view';
import type { PinNode } from './pin-tree';

/** No two markers are closer than this, in points. */
const MARKER_SPACING = 52;
/** Google Maps slows down with more. The spacing keeps a phone's screen below it. */
const MAXIMUM_MARKER_COUNT = 200;
const NO_SIZE = { width: 0, height: 0 };

export interface Cluster<Item> extends Point {
  center: Coordinate;
  itemCount: number;
  nodes: PinNode<Item>[];
}

/** The markers for `viewport`. A cluster with one item is a single pin. */
export function findClusters<Item>(tree: PinNode<Item>, viewport: MapViewport): Cluster<Item>[] {
  const nodes: PinNode<Item>[] = [];
  collectVisibleNodes(tree, viewport, (MARKER_SPACING * 360) / getWorldSize(viewport.zoom), nodes);
  // The largest nodes keep their positions, so clusters stay put while the map is panned.
  nodes.sort((left, right) => right.items.length - left.items.length);

  const clusters: Cluster<Item>[] = [];
  for (const node of nodes) {
    const point = projectToView(node.center, viewport, NO_SIZE);
    const neighbor = findNeighbor(clusters, point);
    if (neighbor === undefined) {
      clusters.push({
        x: point.x,
        y: point.y,
        center: node.center,
        itemCount: node.items.length,
        nodes: [node],
      });
    } else {
      neighbor.itemCount += node.items.length;
      neighbor.nodes.push(node);
    }
  }
  return clusters.slice(0, MAXIMUM_MARKER_COUNT);
}

export function listClusterItems<Item>(cluster: Cluster<Item>): Item[] {
  return cluster.nodes.flatMap(node => node.items);
}

/** Collects the largest nodes in view that span at most `spanDegrees` of longitude, or as much height. */
function collectVisibleNodes<Item>(
  node: PinNode<Item>,
  viewport: MapViewport,
  spanDegrees: number,
  result: PinNode<Item>[],
): void {
  const { bounds } = viewport;
  if (
    node.south > bounds.north ||
    node.north < bounds.south ||
    !overlapsLongitudes(bounds, node.west, node.east)
  )
    return;
  const latSpanDegrees = spanDegrees * Math.cos(node.center.lat * RADIANS_PER_DEGREE);
  const isSmall = node.east - node.west <= spanDegrees && node.north - node.south <= latSpanDegrees;
  if (isSmall || node.children.length === 0) result.push(node);
  else node.children.forEach(child => collectVisibleNodes(child, viewport, spanDegrees, result));
}

function findNeighbor<Item>(clusters: Cluster<Item>[], { x, y }: Point): Cluster<Item> | undefined {
  return clusters.find(
    cluster =>
      (cluster.x - x) * (cluster.x - x) + (cluster.y - y) * (cluster.y - y) <
      MARKER_SPACING * MARKER_SPACING,
  );
}
