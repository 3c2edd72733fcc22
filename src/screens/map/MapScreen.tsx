import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExplorerMap } from '@/components/explorer/ExplorerMap';
import { FilterBar } from '@/components/explorer/FilterBar';
import { NoPinsNotice } from '@/components/explorer/NoPinsNotice';
import { PinList } from '@/components/explorer/PinList';
import { SCORE_CARD_HEIGHT, ScoreCard } from '@/components/explorer/ScoreCard';
import { ErrorState } from '@/components/ui/ErrorState';
import { QueryState } from '@/components/ui/QueryState';
import { useDependencies } from '@/hooks/contexts';
import { useCoverage, usePins } from '@/hooks/use-explorer';
import { filterPinsByRegion, type Pin } from '@/lib/explorer/pins';
import { useMapStore } from '@/stores/map-store';

const FILTER_BAR_HEIGHT = 56;

export function MapScreen(): ReactElement {
  const navigation = useNavigation();
  const topMargin = useSafeAreaInsets().top + 8;
  const { MapView } = useDependencies();
  const filters = useMapStore(state => state.filters);
  const coverage = useCoverage();
  const query = usePins(filters);
  const pins = useMemo(
    () => query.data && filterPinsByRegion(query.data, filters.region),
    [query.data, filters.region],
  );
  const openPin = (pin: Pin): void => navigation.navigate('PlaceDetail', { placeId: pin.id });

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: topMargin }}>
      {MapView && pins && (
        <ExplorerMap
          MapView={MapView}
          pins={pins}
          filterKey={JSON.stringify([filters, query.isPlaceholderData])}
          topInset={topMargin + SCORE_CARD_HEIGHT + FILTER_BAR_HEIGHT}
          onOpenPin={openPin}
        />
      )}
      <View className="px-4">
        <QueryState query={coverage} skeletonHeights={[SCORE_CARD_HEIGHT]}>
          {data => <ScoreCard coverage={data} />}
        </QueryState>
      </View>
      <FilterBar pins={query.data ?? []} />
      {pins === undefined && query.isError && <ErrorState onRetry={query.refetch} />}
      {pins?.length === 0 && <NoPinsNotice />}
      {MapView === null && pins && pins.length > 0 && <PinList pins={pins} onOpenPin={openPin} />}
    </View>
  );
}
