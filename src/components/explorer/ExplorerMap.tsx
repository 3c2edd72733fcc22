import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHubInset } from '@/components/hub/HubSwitcher';
import { GlassSurface } from '@/components/ui/GlassSurface';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useThemeColors } from '@/components/ui/theme';
import { useLocateUser } from '@/hooks/use-explorer';
import type { Pin } from '@/lib/explorer/pins';
import { getBounds } from '@/lib/geo/bounds';
import { type Coordinate, getDistanceM } from '@/lib/geo/coordinate';
import type { MapViewComponent, MapViewport } from '@/lib/interfaces/map-view';
import { useMapStore } from '@/stores/map-store';
import { PositionMarker } from './Markers';
import { PinRow } from './PinRow';
import { useCoveragePolygons, usePinMarkers } from './use-map-layers';

const OVERVIEW_SPAN_M = 1500;
/** The closest view of a cluster. Places within `SAME_SPOT_M` would still overlap in it. */
const CLUSTER_SPAN_M = 200;
const SAME_SPOT_M = 50;
const MARKER_MARGIN = 40;

interface ExplorerMapProps {
  MapView: MapViewComponent;
  pins: Pin[];
  /** The map fits `pins` whenever this changes. */
  filterKey: string;
  /** The height that the header covers. */
  topInset: number;
  onOpenPin: (pin: Pin) => void;
}

export function ExplorerMap({
  MapView,
  pins,
  filterKey,
  topInset,
  onOpenPin,
}: ExplorerMapProps): ReactElement {
  const { t } = useTranslation();
  const hubInset = useHubInset();
  const showsCoverage = useMapStore(state => state.showsCoverage);
  const locateUser = useLocateUser();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [listedPins, setListedPins] = useState<Pin[] | null>(null);
  const [camera, setCamera] = useState(() => ({
    bounds: getBounds(pins, OVERVIEW_SPAN_M),
    fitKey: 0,
    filterKey,
  }));
  const fitPoints = (points: Coordinate[], spanM: number): void =>
    setCamera({ bounds: getBounds(points, spanM), fitKey: camera.fitKey + 1, filterKey });
  if (camera.filterKey !== filterKey && pins.length > 0) fitPoints(pins, OVERVIEW_SPAN_M);

  function openMarker(markerPins: Pin[]): void {
    const [first] = markerPins;
    if (first === undefined) return;
    if (markerPins.length === 1) onOpenPin(first);
    else if (markerPins.every(pin => getDistanceM(first, pin) <= SAME_SPOT_M))
      setListedPins(markerPins);
    else fitPoints(markerPins, CLUSTER_SPAN_M);
  }

  function openListedPin(pin: Pin): void {
    setListedPins(null);
    onOpenPin(pin);
  }

  const pinMarkers = usePinMarkers(pins, viewport, openMarker);
  const polygons = useCoveragePolygons(showsCoverage ? viewport : null);
  const positionMarkers = locateUser.data
    ? [
        {
          id: 'position',
          coordinate: locateUser.data,
          accessibilityLabel: t('explorer.myPosition'),
          content: <PositionMarker />,
        },
      ]
    : [];
  return (
    <View className="absolute inset-0">
      <MapView
        isInteractive
        bounds={camera.bounds}
        fitKey={camera.fitKey}
        insets={{
          top: topInset + MARKER_MARGIN,
          bottom: hubInset + MARKER_MARGIN,
          left: MARKER_MARGIN,
          right: MARKER_MARGIN,
        }}
        attributionInset={hubInset}
        markers={[...positionMarkers, ...pinMarkers]}
        polygons={polygons}
        onViewportChange={setViewport}
      />
      <MapButtons
        isLocating={locateUser.isPending}
        onLocate={() =>
          locateUser.mutate(undefined, {
            onSuccess: position => fitPoints([position], OVERVIEW_SPAN_M),
          })
        }
      />
      <Sheet
        isOpen={listedPins !== null}
        title={t('explorer.placesHere')}
        onClose={() => setListedPins(null)}
      >
        <ListGroup>
          {listedPins?.map(pin => (
            <PinRow key={pin.id} pin={pin} onPress={openListedPin} />
          ))}
        </ListGroup>
      </Sheet>
    </View>
  );
}

function MapButtons({
  isLocating,
  onLocate,
}: {
  isLocating: boolean;
  onLocate: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const hubInset = useHubInset();
  const { showsCoverage, toggleCoverage } = useMapStore();
  return (
    <View className="absolute right-5 gap-2.5" style={{ bottom: hubInset }}>
      <GlassSurface>
        <IconButton
          variant="plain"
          role="switch"
          aria-checked={showsCoverage}
          icon={Grid2x2}
          label={t('explorer.coverage')}
          color={showsCoverage ? colors.primary : colors.mutedForeground}
          className={showsCoverage ? 'bg-accent' : ''}
          haptic="selection"
          onPress={toggleCoverage}
        />
      </GlassSurface>
      <GlassSurface>
        <IconButton
          variant="plain"
          icon={LocateFixed}
          label={t('explorer.locate')}
          disabled={isLocating}
          onPress={onLocate}
        />
      </GlassSurface>
    </View>
  );
}
