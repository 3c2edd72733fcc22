import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePin } from '@/components/route-map/PlacePin';
import { useThemeColors } from '@/components/ui/theme';
import { useFormatter } from '@/hooks/contexts';
import { useCoveredCellIds } from '@/hooks/use-explorer';
import { findClusters, listClusterItems } from '@/lib/explorer/clusters';
import { buildCoverageIndex, findCoverage } from '@/lib/explorer/coverage';
import { buildPinTree } from '@/lib/explorer/pin-tree';
import type { Pin } from '@/lib/explorer/pins';
import type { MapMarker, MapPolygon, MapViewport } from '@/lib/interfaces/map-view';
import { ClusterMarker } from './Markers';

/** From this zoom one cell fills much of the screen, so the overlay fades to keep streets legible. */
const CITY_ZOOM = 9.5;

export function usePinMarkers(
  pins: Pin[],
  viewport: MapViewport | null,
  onPress: (pins: Pin[]) => void,
): MapMarker[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const tree = useMemo(() => buildPinTree(pins), [pins]);
  if (viewport === null) return [];

  return findClusters(tree, viewport).map(cluster => {
    const { center, itemCount, nodes } = cluster;
    const pin = itemCount === 1 ? nodes[0]?.items[0] : undefined;
    const marker = { coordinate: center, onPress: () => onPress(listClusterItems(cluster)) };
    if (pin !== undefined) {
      return {
        ...marker,
        id: `${pin.id}:${pin.symbol}:${pin.color}`,
        accessibilityLabel: formatter.formatPlaceName(pin),
        content: <PlacePin symbol={pin.symbol} color={pin.color} size={38} />,
      };
    }
    return {
      ...marker,
      id: `${center.lat}:${center.lon}:${itemCount}`,
      accessibilityLabel: t('common.placeCount', { count: itemCount }),
      content: <ClusterMarker label={formatter.formatNumber(itemCount)} />,
    };
  });
}

export function useCoveragePolygons(viewport: MapViewport | null): MapPolygon[] {
  const { primary } = useThemeColors();
  const cellIds = useCoveredCellIds().data;
  const index = useMemo(() => buildCoverageIndex(cellIds ?? []), [cellIds]);
  if (viewport === null) return [];

  const fillColor = `${primary}${viewport.zoom < CITY_ZOOM ? '80' : '0F'}`;
  return findCoverage(index, viewport).map(({ south, west, north, east }) => ({
    id: `${south}:${north}:${west}:${east}`,
    fillColor,
    points: [
      { lat: south, lon: west },
      { lat: south, lon: east },
      { lat: north, lon: east },
      { lat: north, lon: west },
    ],
  }));
}
