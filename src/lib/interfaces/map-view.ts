import type { ComponentType, ReactElement } from 'react';
import type { Bounds } from '@/lib/geo/bounds';
import type { Coordinate } from '@/lib/geo/coordinate';

export interface MapMarker {
  /** A marker is drawn once per `id`, so change the id when its content changes. */
  id: string;
  coordinate: Coordinate;
  /** Centred on the coordinate. It must not handle touches itself. */
  content: ReactElement;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapLine {
  id: string;
  /** Consecutive points are joined the short way round, also across the antimeridian. */
  points: Coordinate[];
  color: string;
  isDashed: boolean;
}

export interface MapPolygon {
  id: string;
  /** Must not cross the antimeridian. */
  points: Coordinate[];
  fillColor: string;
}

export interface MapCircle {
  id: string;
  center: Coordinate;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewport {
  center: Coordinate;
  bounds: Bounds;
  /** Web Mercator zoom: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapViewProps {
  /** The map fits these bounds at first, and again whenever their values change. */
  bounds: Bounds;
  /** A new value fits `bounds` again, after the user has moved the map. */
  fitKey?: number;
  /** The margin around `bounds`, in points. */
  insets: MapInsets;
  /** The height covered by controls at the bottom; the map's attribution stays above it. */
  attributionInset?: number;
  isInteractive: boolean;
  markers?: MapMarker[];
  lines?: MapLine[];
  polygons?: MapPolygon[];
  circles?: MapCircle[];
  /** Called when the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
}

/** Fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
