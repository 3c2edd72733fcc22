import type { ReactElement } from 'react';
import { PlacePin } from '@/components/route-map/PlacePin';
import { RouteSketch } from '@/components/route-map/RouteSketch';
import { useDependencies, useFormatter } from '@/hooks/contexts';
import type { PlaceChoice } from '@/lib/editing/types';
import { getBounds } from '@/lib/geo/bounds';
import type { MapViewProps } from '@/lib/interfaces/map-view';
import type { ActivityLabel } from '@/lib/timeline/types';

/** The map spans this many radii of the place. */
const SPAN_IN_RADII = 2.2;
const FILL_ALPHA = '2E';
const STROKE_ALPHA = '80';

interface PlaceMapProps extends Pick<MapViewProps, 'insets' | 'attributionInset'> {
  place: PlaceChoice;
  activity: ActivityLabel;
}

/** A place's pin and radius in the colour of an activity. It fills its parent. */
export function PlaceMap({
  place,
  activity: { symbol, color },
  ...layout
}: PlaceMapProps): ReactElement {
  const formatter = useFormatter();
  const MapView = useDependencies().MapView ?? RouteSketch;
  const id = `${place.lat}:${place.lon}:${symbol}:${color}`;
  return (
    <MapView
      {...layout}
      isInteractive={false}
      bounds={getBounds([place], place.radiusM * SPAN_IN_RADII)}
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
