import type { ReactElement } from 'react';
import { useDependencies, useFormatter } from '@/hooks/contexts';
import { getBounds } from '@/lib/geo/bounds';
import { type PathSection, toDrawablePoints } from '@/lib/geo/path';
import type { MapMarker, MapViewProps } from '@/lib/interfaces/map-view';
import { TRIP_COLOR } from '@/lib/theme/colors';
import type { TimelineVisit } from '@/lib/timeline/types';
import { PlacePin } from './PlacePin';
import { RouteSketch } from './RouteSketch';

const MINIMUM_SPAN_M = 400;

interface RouteMapProps extends Pick<MapViewProps, 'insets' | 'attributionInset' | 'circles'> {
  visits: Pick<TimelineVisit, 'place' | 'activity'>[];
  path: PathSection[];
  isInteractive?: boolean;
}

/** A pin for each visited place and the route between them. It fills its parent. */
export function RouteMap({
  visits,
  path,
  isInteractive = false,
  ...mapProps
}: RouteMapProps): ReactElement {
  const formatter = useFormatter();
  const MapView = useDependencies().MapView ?? RouteSketch;
  const lines = path.map((section, index) => ({
    id: String(index),
    points: toDrawablePoints(section),
    color: TRIP_COLOR,
    isDashed: !section.isRecorded,
  }));
  const visitsByPlace = new Map(visits.map(visit => [visit.place.id, visit]));
  const markers = [...visitsByPlace.values()].map(({ place, activity }): MapMarker => ({
    id: `${place.id}:${activity.symbol}:${activity.color}`,
    coordinate: place,
    accessibilityLabel: formatter.formatPlaceName(place),
    content: <PlacePin symbol={activity.symbol} color={activity.color} />,
  }));
  const points = [
    ...markers.map(marker => marker.coordinate),
    ...lines.flatMap(line => line.points),
  ];
  return (
    <MapView
      bounds={getBounds(points, MINIMUM_SPAN_M)}
      isInteractive={isInteractive}
      markers={markers}
      lines={lines}
      {...mapProps}
    />
  );
}
