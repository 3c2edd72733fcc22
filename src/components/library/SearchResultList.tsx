import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/ui/Avatar';
import { ListCell } from '@/components/ui/ListCell';
import { ListGroup, SectionTitle } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { mergeClasses, useThemeColors } from '@/components/ui/theme';
import { useFormatter } from '@/hooks/contexts';
import { useOpenDay } from '@/hooks/use-open-day';
import type { SearchResults } from '@/hooks/use-search';
import { containsEveryTerm } from '@/lib/text/search-terms';
import { getStartDay } from '@/lib/timeline/start-day';
import type { TimelineVisit } from '@/lib/timeline/types';
import { SearchResultRow } from './SearchResultRow';
import { useSpanDescription } from './use-span-description';

const MAXIMUM_PLACE_COUNT = 3;

interface SearchResultListProps {
  results: SearchResults;
  onEndReached: () => void;
}

/** The matching visits in one card for each month, below the places whose name matches. */
export function SearchResultList({ results, onEndReached }: SearchResultListProps): ReactElement {
  const { items: visits, terms, hasMore } = results;
  const { formatDay } = useFormatter();
  const insets = useSafeAreaInsets();
  const describeSpan = useSpanDescription();
  const openDay = useOpenDay();

  function renderVisit({ item, index }: { item: TimelineVisit; index: number }): ReactElement {
    const description = describeSpan(item);
    const isFirstOfMonth = getMonth(visits[index - 1]) !== getMonth(item);
    const isLastOfMonth = getMonth(visits[index + 1]) !== getMonth(item);
    return (
      <View className={mergeClasses('gap-2', isLastOfMonth && 'pb-2.5')}>
        {isFirstOfMonth && <SectionTitle>{formatDay(description.day, 'monthYear')}</SectionTitle>}
        <View
          className={mergeClasses(
            'overflow-hidden border-x border-t border-border bg-card',
            isFirstOfMonth && 'rounded-t-card',
            isLastOfMonth && 'rounded-b-card border-b',
          )}
        >
          <SearchResultRow
            visit={item}
            description={description}
            terms={terms}
            onPress={() => openDay(description.day)}
          />
        </View>
      </View>
    );
  }

  return (
    <FlashList
      key={terms.join(' ')}
      data={visits}
      keyExtractor={visit => visit.id}
      CellRendererComponent={ListCell}
      renderItem={renderVisit}
      ListHeaderComponent={<MatchingPlaces results={results} />}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={hasMore ? onEndReached : undefined}
      onEndReachedThreshold={1}
    />
  );
}

/** The local month of the visit's start, as `YYYY-MM`. */
function getMonth(visit: TimelineVisit | undefined): string | undefined {
  return visit && getStartDay(visit).slice(0, 7);
}

function MatchingPlaces({ results }: { results: SearchResults }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatter();
  const colors = useThemeColors();
  const navigation = useNavigation();
  const placesById = new Map(results.items.map(({ place }) => [place.id, place]));
  const places = [...placesById.values()]
    .filter(place => containsEveryTerm(place.name ?? '', results.terms))
    .slice(0, MAXIMUM_PLACE_COUNT);
  if (places.length === 0) return null;
  return (
    <View className="pb-2.5">
      <ListGroup title={t('library.search.places')}>
        {places.map(place => (
          <ListRow
            key={place.id}
            title={formatPlaceName(place)}
            subtitle={place.city ?? undefined}
            leading={<Avatar icon={MapPin} color={colors.primary} size={40} />}
            onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
          />
        ))}
      </ListGroup>
    </View>
  );
}
