import type { ReactElement } from 'react';
import { useDependencies, useFormatter } from '@/hooks/contexts';
import { getBounds } from '@/lib/geo/bounds';
import type { MapViewProps } from '@/lib/interfaces/map-view';
import type { ActivityLabel, PlaceLabel } from '@/lib/timeline/types';
import { PlacePin } from './PlacePin';
import { RouteSketch } from './RouteSketch';

/** The map spans this many radii of the place. */
const SPAN_IN_RADII = 2.2;
const FILL_ALPHA = '2E';
const STROKE_ALPHA = '80';

interface PlaceMapProps extends Pick<MapViewProps, 'insets' | 'attributionInset'> {
  place: Pick<PlaceLabel, 'name' | 'lat' | 'lon'> & { radiusM: number };
  activity: ActivityLabel;
  minimumSpanM?: number;
}

/** A place's pin and radius in the colour of an activity. It fills its parent. */
export function PlaceMap({
  place,
  activity: { symbol, color },
  minimumSpanM = 0,
  ...layout
}: PlaceMapProps): ReactElement {
  const formatter = useFormatter();
  const MapView = useDependencies().MapView ?? RouteSketch;
  const id = `${place.lat}:${place.lon}:${symbol}:${color}`;
  return (
    <MapView
      {...layout}
      isInteractive={false}
      bounds={getBounds([place], Math.max(minimumSpanM, place.radiusM * SPAN_IN_RADII))}
      circles={[
        {
          id,
          center: place,
          radiusM: place.radiusM,
          fillColor: color + FILL_ALPHA,
          strokeColor: color + STROKE_ALPHA,
        },
      ]}
      markers={[
        {
          id,
          coordinate: place,
          accessibilityLabel: formatter.formatPlaceName(place),
          content: <PlacePin symbol={symbol} color={color} size={42} />,
        },
      ]}
    />
  );
}
