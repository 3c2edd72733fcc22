import type { ReactElement } from 'react';
import { PlacePin } from '@/components/route-map/PlacePin';
import { RouteSketch } from '@/components/route-map/RouteSketch';
import { Card } from '@/components/ui/Card';
import { useDependencies, useFormatter } from '@/hooks/contexts';
import { getBounds } from '@/lib/geo/bounds';
import type { ActivityLabel, PlaceLabel } from '@/lib/timeline/types';

const INSETS = { top: 12, right: 12, bottom: 12, left: 12 };
const MINIMUM_SPAN_M = 300;
/** The alpha channel of the circle's `#RRGGBBAA` fill. */
const FILL_ALPHA = '33';

interface PlaceMapProps {
  place: PlaceLabel;
  activity: ActivityLabel;
  radiusM: number;
}

/** A small map of a place with its radius. */
export function PlaceMap({ place, activity, radiusM }: PlaceMapProps): ReactElement {
  const { formatPlaceName } = useFormatter();
  const MapView = useDependencies().MapView ?? RouteSketch;
  const { symbol, color } = activity;
  const marker = {
    id: `${place.id}:${symbol}:${color}`,
    coordinate: place,
    accessibilityLabel: formatPlaceName(place),
    content: <PlacePin symbol={symbol} color={color} />,
  };
  const circle = {
    id: place.id,
    center: place,
    radiusM,
    strokeColor: color,
    fillColor: color + FILL_ALPHA,
  };
  return (
    <Card className="h-44">
      <MapView
        bounds={getBounds([place], Math.max(MINIMUM_SPAN_M, 2 * radiusM))}
        insets={INSETS}
        isInteractive={false}
        markers={[marker]}
        circles={[circle]}
      />
    </Card>
  );
}
